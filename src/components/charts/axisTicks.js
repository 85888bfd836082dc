import { getDayNumber, getMonthNumber, getMonthStart } from '@/domain/calendar';

const VALUE_INTERVAL_COUNT = 4;
const VALUE_STEP_MULTIPLES = [1, 2, 2.5, 5, 10];
const MIN_VALUE_STEP_CENTS = 10;
const MAX_DATE_TICK_COUNT = 4;
const MAX_DAY_TICK_SPAN = 62;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60, 120, 240];

/** Returns the multiples of `step` from `min` to `max`, inclusive. */
function listMultiples(step, min, max) {
  const multiples = [];
  // Adding 0 turns the -0 that Math.ceil can return into 0.
  for (let value = Math.ceil(min / step) * step + 0; value <= max; value += step) multiples.push(value);
  return multiples;
}

/** Returns at least two round values in cents, ascending, that include 0 and enclose the extent. */
export function buildValueTicks({ minCents, maxCents }) {
  const minStep = Math.max((maxCents - minCents) / VALUE_INTERVAL_COUNT, MIN_VALUE_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = VALUE_STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep) * magnitude;
  if (minCents === maxCents) return [-step, 0, step];
  return listMultiples(step, Math.floor(minCents / step) * step, Math.ceil(maxCents / step) * step);
}

/** Returns `{ dayNumber, unit }` ticks within the range. `unit` is "day", "month" or "year". */
export function buildDateTicks(firstDayNumber, lastDayNumber) {
  const dayCount = lastDayNumber - firstDayNumber + 1;
  if (dayCount <= MAX_DAY_TICK_SPAN) {
    const offsets = listMultiples(Math.ceil(dayCount / MAX_DATE_TICK_COUNT), 0, dayCount - 1);
    return offsets.map((offset) => ({ dayNumber: firstDayNumber + offset, unit: 'day' }));
  }

  const firstMonthNumber = getMonthNumber(firstDayNumber - 1) + 1;
  const lastMonthNumber = getMonthNumber(lastDayNumber);
  const monthStep = MONTH_STEPS.find((step) => step * MAX_DATE_TICK_COUNT > lastMonthNumber - firstMonthNumber);
  return listMultiples(monthStep, firstMonthNumber, lastMonthNumber).map((monthNumber) => ({
    dayNumber: getDayNumber(getMonthStart(monthNumber)),
    unit: monthNumber % 12 === 0 ? 'year' : 'month',
  }));
}
