import * as fc from 'fast-check';

import { gridArbitrary, tradeValuesArbitrary } from '../arbitraries';
import { createFaultyStorage } from '../faultInjection';
import { buildPosition, SECURITY_VALUES } from '../ledgerBuilders';
import { createSeededStorage, loadStore } from '../storeHelpers';

// The model is one array of trade values per security, in entry order.

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    ...Array(8).fill('addTrade'),
    ...Array(3).fill('updateTrade'),
    'deleteTrade',
    'changeGrid',
    'addSecurity',
    'deleteSecurity',
    'restart',
  ),
  securitySeed: fc.nat(),
  tradeSeed: fc.nat(),
  values: tradeValuesArbitrary,
  grid: gridArbitrary,
  hasWriteFailure: fc.nat(5).map((value) => value === 0),
});

const sortByTime = (trades) => trades.toSorted((left, right) => left.tradedAt.localeCompare(right.tradedAt));

function hasNegativeHolding(trades) {
  let holdingQty = 0;
  return sortByTime(trades).some(({ side, qty }) => {
    holdingQty += side === 'buy' ? qty : -qty;
    return holdingQty < 0;
  });
}

/** Returns the store call for `command` and the model after it, or null if the command has no target. */
function planCommand({ type, securitySeed, tradeSeed, values, grid }, model, { actions, getState }) {
  if (type === 'addSecurity' || model.length === 0) {
    return { runAction: () => actions.addSecurity(SECURITY_VALUES), nextModel: [...model, []] };
  }
  const index = securitySeed % model.length;
  const {
    security: { id },
    enteredTrades,
  } = getState().positions[index];
  const trades = model[index];
  if (type === 'addTrade')
    return { runAction: () => actions.addTrade(id, values), nextModel: model.with(index, [...trades, values]) };
  if (type === 'changeGrid') return { runAction: () => actions.updateSecurity(id, grid), nextModel: model };
  if (type === 'deleteSecurity')
    return { runAction: () => actions.deleteSecurity(id), nextModel: model.toSpliced(index, 1) };
  if (trades.length === 0) return null;

  const tradeIndex = tradeSeed % trades.length;
  const tradeId = enteredTrades[tradeIndex].id;
  return type === 'updateTrade'
    ? {
        runAction: () => actions.updateTrade(id, tradeId, values),
        nextModel: model.with(index, trades.with(tradeIndex, values)),
      }
    : {
        runAction: () => actions.deleteTrade(id, tradeId),
        nextModel: model.with(index, trades.toSpliced(tradeIndex, 1)),
      };
}

test('memory and storage follow a model that refuses negative holdings, under random actions and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 50, size: 'max' }), async (commands) => {
      const storage = createFaultyStorage(await createSeededStorage([buildPosition()]));
      let store = await loadStore(storage);
      let model = [[]];

      for (const command of commands) {
        if (command.type === 'restart') store = await loadStore(storage);
        const plan = command.type !== 'restart' && planCommand(command, model, store);
        if (!plan) continue;

        if (command.hasWriteFailure) storage.injectFault(0, 'reject');
        const [outcome] = await Promise.allSettled([plan.runAction()]);
        storage.clearFault();

        const isAccepted = !command.hasWriteFailure && !plan.nextModel.some(hasNegativeHolding);
        if (isAccepted) model = plan.nextModel;
        const { positions } = store.getState();
        expect(outcome.status).toBe(isAccepted ? 'fulfilled' : 'rejected');
        expect(positions.map((position) => position.trades)).toMatchObject(model.map(sortByTime));
        expect((await loadStore(storage)).getState().positions).toEqual(positions);
      }
    }),
  );
});
