import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { computeSellableQty } from '@/domain/holding';
import { createTradeSchema } from '@/domain/input/schemas';
import { appendTrade, replaceTrade } from '@/domain/position';

import { useDecimalMark } from '../../common/useDecimalMark';

/** Returns a function from a timestamp to the quantity that can be sold then. It is cached, so typing costs no pass. */
function createSellableQtyLookup(position, editedTrade) {
  const sellableQtyByTime = new Map();
  return (tradedAt) => {
    if (!sellableQtyByTime.has(tradedAt)) {
      const draftTrade = { id: editedTrade?.id, tradedAt };
      const { trades } = editedTrade ? replaceTrade(position, draftTrade) : appendTrade(position, draftTrade);
      sellableQtyByTime.set(tradedAt, computeSellableQty(trades, draftTrade));
    }
    return sellableQtyByTime.get(tradedAt);
  };
}

/** Returns the form for a trade of `position`, whose validation includes the holding check for a sell. */
export function useTradeForm(position, editedTrade, initialValues) {
  const decimalMark = useDecimalMark();
  const getSellableQty = useMemo(() => createSellableQtyLookup(position, editedTrade), [position, editedTrade]);
  const schema = useMemo(
    () =>
      createTradeSchema(decimalMark).refine(
        ({ side, qty, tradedAt }) => side === 'buy' || qty <= getSellableQty(tradedAt),
        {
          path: ['qty'],
          message: 'sellExceedsHolding',
        },
      ),
    [decimalMark, getSellableQty],
  );
  return { form: useForm({ resolver: zodResolver(schema), defaultValues: initialValues }), getSellableQty };
}
