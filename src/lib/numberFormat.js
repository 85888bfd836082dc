export const MISSING_VALUE = '—';

/** Formats the integer `scaledValue` ÷ 10^`decimals` exactly, with no thousands separators. `decimals` must be > 0. */
export function formatScaled(scaledValue, decimals) {
  const digits = String(Math.abs(scaledValue)).padStart(decimals + 1, '0');
  return `${scaledValue < 0 ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

function groupThousands(numberText) {
  return numberText.replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
}

function getPlusSign(value) {
  return value > 0 ? '+' : '';
}

export function formatNumber(value) {
  return groupThousands(String(value));
}

export function formatMoney(cents) {
  return groupThousands(formatScaled(cents, 2));
}

export function formatSignedMoney(cents) {
  return getPlusSign(cents) + formatMoney(cents);
}

export function formatCurrency(cents) {
  return `${cents < 0 ? '-' : ''}¥${formatMoney(Math.abs(cents))}`;
}

export function formatPrice(priceMilli) {
  return priceMilli === null ? MISSING_VALUE : groupThousands(formatScaled(priceMilli, 3));
}

/** Returns the text of a price field: no thousands separators, and empty for null. */
export function formatPriceInput(priceMilli) {
  return priceMilli === null ? '' : formatScaled(priceMilli, 3);
}

export function formatSignedPercent(basisPoints) {
  if (basisPoints === null) return MISSING_VALUE;
  return `${getPlusSign(basisPoints)}${groupThousands(formatScaled(basisPoints, 2))}%`;
}

export function formatShare(sharePermille) {
  return `${formatScaled(sharePermille, 1)}%`;
}

const AXIS_UNITS = {
  en: [
    { size: 1e12, suffix: 'T' },
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'k' },
  ],
  zh: [
    { size: 1e12, suffix: '万亿' },
    { size: 1e8, suffix: '亿' },
    { size: 1e4, suffix: '万' },
  ],
};

/** Abbreviates an axis label. Hermes on iOS does not implement the compact notation of `Intl.NumberFormat`. */
export function formatAxisMoney(cents, language) {
  const amount = cents / 100;
  const unit = AXIS_UNITS[language].find(({ size }) => Math.abs(amount) >= size);
  return unit ? `${Number((amount / unit.size).toFixed(3))}${unit.suffix}` : String(amount);
}
