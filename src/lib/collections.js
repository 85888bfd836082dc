export function sumBy(items, getValue) {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

/** Returns an object with the sum over `items` of each field in `fieldNames`. */
export function sumFields(items, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, sumBy(items, (item) => item[fieldName])]));
}

/** Returns a Map from each key to its items, in input order. Hermes has no built-in equivalent. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function hasEqualFields(left, right, fieldNames) {
  return fieldNames.every((fieldName) => left[fieldName] === right[fieldName]);
}
