import * as fc from 'fast-check';

import { buildDateTicks, buildValueTicks } from './axisTicks';

test('encloses a loss far larger than the gain in round steps', () => {
  expect(buildValueTicks({ minCents: -85_000, maxCents: 1000 })).toEqual([
    -100_000, -75_000, -50_000, -25_000, 0, 25_000,
  ]);
});

test('gives a series of zeros an axis with a height', () => {
  expect(buildValueTicks({ minCents: 0, maxCents: 0 })).toEqual([-10, 0, 10]);
});

test('puts one to four date ticks inside any range', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 7305, max: 21_000 }),
      fc.integer({ min: 1, max: 15_000 }),
      (firstDayNumber, daySpan) => {
        const offsets = buildDateTicks(firstDayNumber, firstDayNumber + daySpan).map(
          (tick) => tick.dayNumber - firstDayNumber,
        );

        expect([1, 2, 3, 4]).toContain(offsets.length);
        expect(offsets.filter((offset) => offset < 0 || offset > daySpan)).toEqual([]);
      },
    ),
  );
});
