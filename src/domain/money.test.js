import * as fc from 'fast-check';

import { computeAmountCents, computeDefaultFeeCents, multiplyDivide } from './money';

describe('multiplyDivide', () => {
  test.each([
    [5, 1],
    [4, 0],
    [-5, -1],
    [-4, 0],
    [25, 3],
  ])('rounds %i ÷ 10 half away from zero to %i', (dividend, expectedQuotient) => {
    expect(multiplyDivide(dividend, 1, 10)).toBe(expectedQuotient);
  });

  test('is within half a unit of the exact quotient, for products on either side of 2^53', () => {
    const operands = [fc.bigInt(0n, 10n ** 10n), fc.bigInt(0n, 10n ** 7n), fc.bigInt(100n, 10n ** 9n)];
    fc.assert(
      fc.property(...operands, (multiplicand, multiplier, divisor) => {
        const quotient = BigInt(multiplyDivide(Number(multiplicand), Number(multiplier), Number(divisor)));

        const doubledError = 2n * (quotient * divisor - multiplicand * multiplier);
        expect(doubledError > -divisor && doubledError <= divisor).toBe(true);
      }),
      { numRuns: 5000 },
    );
  });
});

test('rounds an amount to cents once', () => {
  expect(computeAmountCents(1005, 101)).toBe(10_151);
});

describe('computeDefaultFeeCents', () => {
  test('applies the fee rate as a percentage', () => {
    expect(computeDefaultFeeCents({ feeRate: 0.01, minFee: 0.2 }, 1339, 8000)).toBe(107);
  });

  test('is at least the minimum fee', () => {
    expect(computeDefaultFeeCents({ feeRate: 0.00854, minFee: 5 }, 1000, 100)).toBe(500);
  });

  test('uses the unrounded amount', () => {
    expect(computeDefaultFeeCents({ feeRate: 1, minFee: 0 }, 495, 1)).toBe(0);
  });
});
