/** Caches `compute(input)` for as long as the immutable object `input` is reachable. */
export function memoizeByReference(compute) {
  const cache = new WeakMap();
  return (input) => {
    if (!cache.has(input)) cache.set(input, compute(input));
    return cache.get(input);
  };
}
