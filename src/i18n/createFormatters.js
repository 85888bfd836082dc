import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

import { formatAxisMoney, formatCurrency, formatMoney, formatNumber, formatSignedMoney } from '@/lib/numberFormat';

const AMOUNT_MASK = '••••';
const MAX_CELL_TEXT_LENGTH = 40;

function truncateCellText(cellText) {
  return cellText.length > MAX_CELL_TEXT_LENGTH ? `${cellText.slice(0, MAX_CELL_TEXT_LENGTH)}…` : cellText;
}

/** Returns the formatters that depend on the language of `i18n` or on `isAmountMasked`. */
export function createFormatters(i18n, isAmountMasked) {
  const { t, language } = i18n;
  const applyMask = (formatValue) => (isAmountMasked ? () => AMOUNT_MASK : formatValue);
  const createDateFormatter = (patternName) => (instant) => format(new Date(instant), t(`datePatterns.${patternName}`));
  const formatQty = applyMask(formatNumber);
  const formatTime = createDateFormatter('time');
  const formatDateTime = createDateFormatter('dateTime');
  const formatShortDateTime = createDateFormatter('shortDateTime');

  function formatRecentDateTime(date) {
    if (isToday(date)) return t('common.todayAt', { time: formatTime(date) });
    return isThisYear(date) ? formatShortDateTime(date) : formatDateTime(date);
  }

  function formatErrorValue(name, value) {
    if (name === 'tradedAt') return formatDateTime(value);
    if (name === 'sellableQty') return formatQty(value);
    return typeof value === 'number' ? formatNumber(value) : value;
  }

  /** Translates a `{ code, values }` error. */
  function formatError({ code, values = {} }) {
    const entries = Object.entries(values).map(([name, value]) => [name, formatErrorValue(name, value)]);
    const reason = t(`errors.${code}`, { replace: Object.fromEntries(entries) });
    if (!values.cellText) return reason;
    const isAmount = values.kind === 'money' || values.kind === 'quantity';
    const formatCell = isAmount ? applyMask(truncateCellText) : truncateCellText;
    return t('backup.reasonWithValue', { reason, value: formatCell(values.cellText) });
  }

  return {
    formatMoney: applyMask(formatMoney),
    formatSignedMoney: applyMask(formatSignedMoney),
    formatCurrency: applyMask(formatCurrency),
    formatAxisMoney: applyMask((cents) => formatAxisMoney(cents, language)),
    formatQty,
    formatTime,
    formatDateTime,
    formatDate: createDateFormatter('date'),
    formatShortDate: createDateFormatter('shortDate'),
    formatMonth: createDateFormatter('month'),
    formatShortMonth: createDateFormatter('shortMonth'),
    formatYear: createDateFormatter('year'),
    formatRecentDateTime,
    formatLevel: (levelIndex) =>
      levelIndex === 0
        ? t('level.start')
        : t(levelIndex > 0 ? 'level.sell' : 'level.buy', { number: Math.abs(levelIndex) }),
    formatRecordCounts: ({ securityCount, tradeCount }) =>
      t('counts.records', {
        securities: t('counts.securities', { count: securityCount }),
        trades: t('counts.trades', { count: tradeCount }),
      }),
    formatError,
  };
}
