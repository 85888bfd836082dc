import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import { FittedText } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';

/** States where the valuation price comes from, and its date. */
export function PriceSourceCaption({ summary: { security, latestTrade } }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();

  function formatSource() {
    const timestamp = security.lastPriceAt ?? latestTrade?.tradedAt;
    if (!timestamp) return t('priceSource.none');
    const date = isToday(new Date(timestamp))
      ? t('priceSource.todayAt', { time: formatTime(timestamp) })
      : formatDate(timestamp);
    return t(security.lastPriceAt ? 'priceSource.typed' : 'priceSource.trade', { date });
  }

  return (
    <FittedText variant="caption" tone="secondary">
      {formatSource()}
    </FittedText>
  );
}
