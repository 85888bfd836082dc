import { startOfMinute } from 'date-fns/startOfMinute';
import { useLocalSearchParams } from 'expo-router';

import { computeDefaultFeeCents, toCents, toMilli } from '@/domain/money';
import { formatPriceInput } from '@/lib/numberFormat';
import { usePosition } from '@/store/hooks';

import { NotFoundScreen } from '../../common/NotFoundScreen';
import { useRouteTrade } from '../useRouteTrade';
import { TradeForm } from './TradeForm';

export function NewTradeScreen() {
  const { securityId, side, priceMilli } = useLocalSearchParams();
  const position = usePosition(securityId);
  if (!position) return <NotFoundScreen subject="security" />;

  const initialValues = {
    side: side === 'sell' ? 'sell' : 'buy',
    price: /^\d+$/.test(priceMilli) ? formatPriceInput(Number(priceMilli)) : '',
    qty: String(position.security.sharesPerLevel),
    fee: '',
    tradedAt: startOfMinute(new Date()).toISOString(),
    note: '',
  };
  return <TradeForm position={position} initialValues={initialValues} />;
}

export function EditTradeScreen() {
  const { position, trade } = useRouteTrade();
  if (!trade) return <NotFoundScreen subject="trade" />;

  const priceMilli = toMilli(trade.price);
  const hasDefaultFee = toCents(trade.fee) === computeDefaultFeeCents(position.security, priceMilli, trade.qty);
  const initialValues = {
    side: trade.side,
    price: formatPriceInput(priceMilli),
    qty: String(trade.qty),
    fee: hasDefaultFee ? '' : trade.fee.toFixed(2),
    tradedAt: trade.tradedAt,
    note: trade.note,
  };
  return <TradeForm position={position} editedTrade={trade} initialValues={initialValues} />;
}
