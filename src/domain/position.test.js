import { MAX_SECURITY_COUNT, MAX_TRADE_COUNT } from './limits';
import { findCapacityError, getSecurityTitle } from './position';

test('uses the code as the title of a security with no name', () => {
  expect(getSecurityTitle({ code: '510300', name: '' })).toBe('510300');
});

test.each([
  [MAX_SECURITY_COUNT, MAX_TRADE_COUNT / MAX_SECURITY_COUNT, undefined],
  [MAX_SECURITY_COUNT + 1, 0, 'tooManySecurities'],
  [1, MAX_TRADE_COUNT + 1, 'tooManyTrades'],
])('%i securities of %i trades have the capacity error %s', (securityCount, tradeCount, expectedCode) => {
  const positions = Array(securityCount).fill({ trades: Array(tradeCount) });

  expect(findCapacityError(positions)?.code).toBe(expectedCode);
});
