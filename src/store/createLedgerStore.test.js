import { buildBuy, buildPosition, buildSell, SECURITY_VALUES } from '../../test/ledgerBuilders';
import { createSeededStore } from '../../test/storeHelpers';
import { selectMatching, selectSummary } from './selectors';

const NEW_BUY = buildBuy(0.9, 100, { at: '2026-03-09' });

function createStore() {
  return createSeededStore([buildPosition({ trades: [buildBuy(0.9, 100)] }), buildPosition({ id: 'beta' })]);
}

test('accepts only one of two concurrent sells of the whole holding', async () => {
  const { actions } = await createStore();
  const sellValues = buildSell(1, 100, { at: '2026-03-09' });

  const outcomes = await Promise.allSettled([
    actions.addTrade('alpha', sellValues),
    actions.addTrade('alpha', sellValues),
  ]);

  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'sellExceedsHolding' } }]);
});

test('saves a trade with one write', async () => {
  const { actions, storage } = await createStore();
  jest.spyOn(storage, 'setItem');

  await actions.addTrade('alpha', NEW_BUY);

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test('saving a trade does not recompute another security', async () => {
  const { actions, getState } = await createStore();
  const previousSummary = selectSummary(getState().positions[1]);

  await actions.addTrade('alpha', NEW_BUY);

  expect(selectSummary(getState().positions[1])).toBe(previousSummary);
});

test('typing a last price does not repeat the pairing of trades', async () => {
  const { actions, getState } = await createStore();
  const previousMatching = selectMatching(getState().positions[0]);

  await actions.updateSecurity('alpha', { lastPrice: 1.2 });

  expect(selectMatching(getState().positions[0])).toBe(previousMatching);
});

test('refuses a trade for a deleted security', async () => {
  const { actions } = await createStore();
  await actions.deleteSecurity('alpha');

  await expect(actions.addTrade('alpha', NEW_BUY)).rejects.toMatchObject({ code: 'recordNotFound' });
});

test('refuses a 501st security', async () => {
  const { actions } = await createSeededStore(
    Array.from({ length: 500 }, (_, index) => buildPosition({ id: `s${index}` })),
  );

  await expect(actions.addSecurity(SECURITY_VALUES)).rejects.toMatchObject({ code: 'tooManySecurities' });
});
