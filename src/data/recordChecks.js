// Structural checks on parsed storage values. They run on every record at launch, so they are plain comparisons.

const TIMESTAMP_LENGTH = '2026-01-01T00:00:00.000Z'.length;
const SECURITY_TEXT_FIELDS = ['id', 'generationId', 'code', 'name'];
const SECURITY_NUMBER_FIELDS = ['startPrice', 'stepPct', 'sharesPerLevel', 'levels', 'capital', 'feeRate', 'minFee'];

function isTimestamp(value) {
  return value?.length === TIMESTAMP_LENGTH && Date.parse(value) > 0;
}

export function isSettingsRecord(record) {
  return Number.isInteger(record?.schemaVersion);
}

export function isSecurityRecord(record) {
  return (
    SECURITY_TEXT_FIELDS.every((fieldName) => typeof record?.[fieldName] === 'string') &&
    SECURITY_NUMBER_FIELDS.every((fieldName) => typeof record[fieldName] === 'number' && record[fieldName] >= 0) &&
    record.startPrice > 0 &&
    (record.lastPrice === null || (typeof record.lastPrice === 'number' && isTimestamp(record.lastPriceAt)))
  );
}

export function isTradeRecord(record) {
  return (
    typeof record?.id === 'string' &&
    typeof record.securityId === 'string' &&
    (record.side === 'buy' || record.side === 'sell') &&
    typeof record.price === 'number' &&
    typeof record.qty === 'number' &&
    typeof record.fee === 'number' &&
    typeof record.levelIndex === 'number' &&
    typeof record.note === 'string' &&
    isTimestamp(record.tradedAt)
  );
}
