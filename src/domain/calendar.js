// A timestamp is a `Date#toISOString` string, so string order is time order.
// A day number counts local calendar days from 1970-01-01. A month number is year × 12 + zero-based month.

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
const UTC_DATE_LENGTH = 'yyyy-mm-dd'.length;

/** Returns the number of the local calendar day that contains `instant`, a Date or a timestamp. */
export function getDayNumber(instant) {
  const date = new Date(instant);
  return Math.floor((date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE) / MS_PER_DAY);
}

/** Returns the Date at which local day `dayNumber` starts. */
export function getDayStart(dayNumber) {
  return new Date(1970, 0, 1 + dayNumber);
}

/** The local midnight within each UTC date. There is one Map per UTC offset, so a change of time zone starts a new one. */
const dayBoundaryCaches = {};

/** Returns the equivalent of `getDayNumber` for passes over many timestamps. It constructs Dates once per UTC date. */
export function createDayNumberLookup() {
  const dayBoundaries = (dayBoundaryCaches[new Date().getTimezoneOffset()] ??= new Map());
  return (timestamp) => {
    const utcDate = timestamp.slice(0, UTC_DATE_LENGTH);
    let boundary = dayBoundaries.get(utcDate);
    if (!boundary) {
      const dayNumber = getDayNumber(`${utcDate}T00:00:00.000Z`) + 1;
      boundary = { dayNumber, startTimestamp: getDayStart(dayNumber).toISOString() };
      dayBoundaries.set(utcDate, boundary);
    }
    return timestamp < boundary.startTimestamp ? boundary.dayNumber - 1 : boundary.dayNumber;
  };
}

export function getMonthNumber(dayNumber) {
  const date = new Date(dayNumber * MS_PER_DAY);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Returns the Date at which local month `monthNumber` starts. */
export function getMonthStart(monthNumber) {
  return new Date(Math.floor(monthNumber / 12), monthNumber % 12, 1);
}
