import * as fc from 'fast-check';

import { createDayNumberLookup, getDayNumber, getDayStart } from './calendar';

// Shanghai had daylight saving time in these years.
const dateArbitrary = fc.date({ min: new Date('1990-01-01'), max: new Date('1991-12-31'), noInvalidDate: true });

test("a day starts at midnight on the instant's local date", () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(getDayStart(getDayNumber(date))).toEqual(new Date(date.getFullYear(), date.getMonth(), date.getDate()));
    }),
  );
});

test('the cached lookup agrees with getDayNumber', () => {
  const lookUpDayNumber = createDayNumberLookup();
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(lookUpDayNumber(date.toISOString())).toBe(getDayNumber(date));
    }),
    { numRuns: 5000 },
  );
});
