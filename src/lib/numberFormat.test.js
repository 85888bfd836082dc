import { formatAxisMoney, formatCurrency, formatPrice, formatSignedMoney, formatSignedPercent } from './numberFormat';

test.each([
  [1040, '+10.40'],
  [-5, '-0.05'],
  [0, '0.00'],
  [-0, '0.00'],
  [123_456_789_012, '+1,234,567,890.12'],
])('formats a profit of %i cents as %s', (cents, expectedText) => {
  expect(formatSignedMoney(cents)).toBe(expectedText);
});

test('puts the minus sign before the currency sign', () => {
  expect(formatCurrency(-150)).toBe('-¥1.50');
});

test('groups only the integer digits of a price', () => {
  expect(formatPrice(1_800_000)).toBe('1,800.000');
});

test('formats an undefined return as a dash', () => {
  expect(formatSignedPercent(null)).toBe('—');
});

test.each([
  [2_500_000, 'en', '25k'],
  [2_500_000, 'zh', '2.5万'],
  [-150_000_000_000, 'en', '-1.5B'],
  [-150_000_000_000, 'zh', '-15亿'],
  [250, 'en', '2.5'],
])('abbreviates %i cents on an axis in %s as %s', (cents, language, expectedText) => {
  expect(formatAxisMoney(cents, language)).toBe(expectedText);
});
