import { FIELD_RULES } from '../limits';
import { parseNumber } from './parseNumber';

describe('where the decimal mark is a point', () => {
  test.each([
    ['price', ' 1.395 ', 1.395],
    ['price', '１。３９５', 1.395],
    ['price', '１．５', 1.5],
    ['price', '¥1.395', 1.395],
    ['price', '￥ 1,395.50', 1395.5],
    ['price', '.5', 0.5],
    ['price', '1.39500', 1.395],
    ['qty', '100.00', 100],
    ['qty', '12,000', 12_000],
    ['qty', '12，000', 12_000],
    ['capital', '1 250 000', 1_250_000],
    ['feeRate', '0.00854', 0.00854],
    ['fee', '-0.00', 0],
    ['levels', '', 10],
    ['sharesPerLevel', ' ', 100],
    ['capital', '', 0],
    ['fee', '', null],
  ])('reads the %s %j as %s', (fieldName, text, expectedValue) => {
    expect(parseNumber(text, FIELD_RULES[fieldName], '.')).toEqual({ value: expectedValue });
  });

  test.each([
    ['price', '', 'required'],
    ['price', '0', 'notPositive'],
    ['price', '-1', 'notPositive'],
    ['price', '100000', 'tooLarge'],
    ['price', '1.3951', 'tooManyDecimals'],
    ['price', '1,395', 'ambiguousNumber'],
    ['price', '0,948', 'decimalComma'],
    ['price', '1.2.3', 'notNumber'],
    ['price', '1e3', 'notNumber'],
    ['price', '¥', 'notNumber'],
    ['qty', '100股', 'notNumber'],
    ['qty', '10²', 'notNumber'],
    ['qty', '1,00,000', 'notNumber'],
    ['qty', '1.5', 'notInteger'],
    ['fee', '-0.01', 'outOfRange'],
    ['stepPct', '0.09', 'outOfRange'],
    ['levels', '31', 'outOfRange'],
  ])('refuses the %s %j as %s', (fieldName, text, expectedCode) => {
    expect(parseNumber(text, FIELD_RULES[fieldName], '.')).toEqual({ errorCode: expectedCode });
  });
});

describe('where the decimal mark is a comma', () => {
  test.each([
    ['price', '4,012', 4.012],
    ['price', '4.012', 4.012],
    ['capital', '1.234,56', 1234.56],
    ['capital', '1,234.56', 1234.56],
    ['qty', '1.200.000', 1_200_000],
    ['fee', '0,200', 0.2],
  ])('reads the %s %j as %s', (fieldName, text, expectedValue) => {
    expect(parseNumber(text, FIELD_RULES[fieldName], ',')).toEqual({ value: expectedValue });
  });

  test.each([
    ['qty', '2,000'],
    ['qty', '2.000'],
    ['capital', '100.000'],
  ])('refuses the %s %j as ambiguous', (fieldName, text) => {
    expect(parseNumber(text, FIELD_RULES[fieldName], ',')).toEqual({ errorCode: 'ambiguousNumber' });
  });
});
