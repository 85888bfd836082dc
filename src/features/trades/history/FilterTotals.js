import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureCells, RowGroup } from '@/components/ui';
import { sumAmountsBySide } from '@/domain/tradeFilter';
import { useFormatters } from '@/i18n/useFormatters';
import { formatNumber } from '@/lib/numberFormat';

export const FilterTotals = memo(function FilterTotals({ trades }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amountCentsBySide = sumAmountsBySide(trades);
  const cells = [
    { label: t('trades.matchCount'), value: formatNumber(trades.length) },
    { label: t('trades.bought'), value: formatMoney(amountCentsBySide.buy) },
    { label: t('trades.sold'), value: formatMoney(amountCentsBySide.sell) },
  ];
  return (
    <RowGroup>
      <FigureCells cells={cells} />
    </RowGroup>
  );
});
