import { toHalfWidth } from './toHalfWidth';

// The fields are parsed explicitly: Hermes's `Date` rejects "2026/3/2" and accepts month 13.
const DATE = /(\d{4})(?:\s?[-/.年]\s?(\d\d?)\s?[-/.月]\s?(\d\d?)(?!\d)(?:\s?日)?|(\d\d)(\d\d))/;
const TIME = /(?:(\d\d?)[:时](\d\d?)(?:[:分](\d\d?))?|(\d\d)(\d\d)(\d\d)?)(\.\d+)?[分秒]?/;
const OFFSET = /(?:(Z|UTC)|([+-])([01]\d):?([0-5]\d)?)/;
const DATE_TIME = new RegExp(
  `^${DATE.source}(?:[T\\s]*(上午|下午)?\\s*${TIME.source}\\s*(AM|PM)?\\s*${OFFSET.source}?)?$`,
);

function countDaysInMonth(year, month) {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / 86_400_000;
}

/** Returns `hour` on the 24-hour clock, or NaN if it contradicts `meridiem`. */
function convertTo24Hour(hour, meridiem) {
  if (!meridiem) return hour;
  if (meridiem === 'PM' || meridiem === '下午') return hour < 12 ? hour + 12 : hour;
  return hour > 12 ? NaN : hour % 12;
}

/**
 * Parses a year-first date with an optional time and UTC offset. A missing time is 00:00, and a missing offset is
 * the device's. Returns a Date, or null if `text` has another form or names an impossible date.
 */
export function parseDateTime(text) {
  const match = DATE_TIME.exec(text) ?? DATE_TIME.exec(toHalfWidth(text).trim().toUpperCase());
  if (!match) return null;

  const year = Number(match[1]);
  const month = Number(match[2] ?? match[4]);
  const day = Number(match[3] ?? match[5]);
  const hour = convertTo24Hour(Number(match[7] ?? match[10] ?? 0), match[6] ?? match[14]);
  const minute = Number(match[8] ?? match[11] ?? 0);
  const second = Number(match[9] ?? match[12] ?? 0);
  const millisecond = match[13] ? Number(match[13].slice(1, 4).padEnd(3, '0')) : 0;
  const isUtc = match[15] !== undefined;
  const offsetSign = match[16];
  const offsetMinutes = Number(match[17] ?? 0) * 60 + Number(match[18] ?? 0);

  const isValidDate = month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
  const isValidTime = hour <= 23 && minute <= 59 && second <= 59;
  // `Date` maps the years 0 to 99 to 1900 to 1999.
  if (year < 100 || !isValidDate || !isValidTime) return null;

  if (!isUtc && !offsetSign) return new Date(year, month - 1, day, hour, minute, second, millisecond);
  const utcMinute = offsetSign === '-' ? minute + offsetMinutes : minute - offsetMinutes;
  return new Date(Date.UTC(year, month - 1, day, hour, utcMinute, second, millisecond));
}
