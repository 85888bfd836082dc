import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Badge,
  Button,
  Card,
  FittedText,
  RowFrame,
  RowGroup,
  Screen,
  ScrollColumn,
  Text,
  TitleBar,
  ValueRow,
} from '@/components/ui';
import { computeHoldingAfter } from '@/domain/holding';
import { toCents, toMilli } from '@/domain/money';
import { computeTradeAmountCents } from '@/domain/trades';
import { useFormatters } from '@/i18n/useFormatters';
import { formatPrice, MISSING_VALUE } from '@/lib/numberFormat';
import { selectSummary } from '@/store/selectors';

import { DeleteButton } from '../../common/DeleteButton';
import { closeScreen, openTradeEditor } from '../../common/navigation';
import { NotFoundScreen } from '../../common/NotFoundScreen';
import { formatSecurityIdentity } from '../formatSecurityIdentity';
import { LevelValueRow } from '../LevelValueRow';
import { useRouteTrade } from '../useRouteTrade';
import { TradePairs } from './TradePairs';
import { useTradeDeletion } from './useTradeDeletion';

function TradeValues({ position, trade }) {
  const { t } = useTranslation();
  const { formatLevel, formatMoney, formatQty } = useFormatters();
  return (
    <RowGroup>
      <ValueRow label={t('fields.price')} value={formatPrice(toMilli(trade.price))} />
      <ValueRow label={t('fields.qty')} value={formatQty(trade.qty)} />
      <ValueRow label={t('fields.fee')} value={formatMoney(toCents(trade.fee))} />
      <LevelValueRow trade={trade} gridLevels={selectSummary(position).gridLevels}>
        <FittedText>{formatLevel(trade.levelIndex)}</FittedText>
      </LevelValueRow>
      <ValueRow label={t('trade.holdingAfter')} value={formatQty(computeHoldingAfter(position.trades, trade))} />
      {trade.note === '' ? (
        <ValueRow label={t('fields.note')} value={MISSING_VALUE} />
      ) : (
        <RowFrame style={styles.note}>
          <Text tone="secondary">{t('fields.note')}</Text>
          <Text selectable>{trade.note}</Text>
        </RowFrame>
      )}
    </RowGroup>
  );
}

export function TradeDetailScreen() {
  const { t } = useTranslation();
  const { formatCurrency, formatDateTime } = useFormatters();
  const { position, trade } = useRouteTrade();
  const deleteTrade = useTradeDeletion(position, trade);
  if (!trade) return <NotFoundScreen subject="trade" />;

  return (
    <Screen>
      <TitleBar title={t('trade.title')} subtitle={formatSecurityIdentity(position.security)} onExit={closeScreen} />
      <ScrollColumn>
        <Card style={styles.headline}>
          <Badge tone={trade.side} label={t(`side.${trade.side}`)} />
          <FittedText variant="display">{formatCurrency(computeTradeAmountCents(trade))}</FittedText>
          <Text tone="secondary">{formatDateTime(trade.tradedAt)}</Text>
        </Card>
        <TradeValues position={position} trade={trade} />
        <TradePairs position={position} trade={trade} />
      </ScrollColumn>
      <ActionBar>
        <DeleteButton onPress={deleteTrade} />
        <Button label={t('common.edit')} isStretched onPress={() => openTradeEditor(trade)} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingVertical: 20, gap: 5 },
  note: { flexDirection: 'column', alignItems: 'stretch', gap: 2, paddingVertical: 12 },
});
