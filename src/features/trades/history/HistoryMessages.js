import { useTranslation } from 'react-i18next';

import { Button, Card, MessageView } from '@/components/ui';
import { EMPTY_TRADE_FILTER } from '@/domain/tradeFilter';

import { openTradeEntry } from '../../common/navigation';

export function NoTradesView({ securityId }) {
  const { t } = useTranslation();
  return (
    <Card>
      <MessageView icon="swap-vertical-outline" title={t('trades.emptyTitle')} message={t('trades.emptyMessage')}>
        <Button label={t('tradeEntry.newTitle')} onPress={() => openTradeEntry(securityId, { side: 'buy' })} />
      </MessageView>
    </Card>
  );
}

export function NoMatchView({ onChangeFilter }) {
  const { t } = useTranslation();
  return (
    <Card>
      <MessageView icon="funnel-outline" title={t('trades.noMatchTitle')} message={t('trades.noMatchMessage')}>
        <Button label={t('trades.clearFilters')} onPress={() => onChangeFilter(EMPTY_TRADE_FILTER)} />
      </MessageView>
    </Card>
  );
}
