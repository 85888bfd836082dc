const STORAGE_METHODS = ['getItem', 'setItem', 'removeItem', 'getAllKeys'];

/**
 * Wraps `storage`. After `injectFault(callIndex, mode)`, the call with that index, counted from then, is faulty:
 * "reject" rejects it, "applyThenReject" rejects it after it takes effect, and "kill" never settles it.
 * `injectFault` returns `{ isReached, whenKilled }`.
 */
export function createFaultyStorage(storage) {
  let fault = null;

  async function callStorage(method, args) {
    const isFaulty = fault?.remainingCallCount === 0;
    if (fault) fault.remainingCallCount -= 1;
    if (!isFaulty) return storage[method](...args);

    fault.isReached = true;
    if (fault.mode === 'kill') {
      fault.onKilled();
      return new Promise(() => {});
    }
    if (fault.mode === 'applyThenReject') await storage[method](...args);
    throw new Error(`Injected fault: method=${method}, key=${args[0]}`);
  }

  return {
    ...Object.fromEntries(STORAGE_METHODS.map((method) => [method, (...args) => callStorage(method, args)])),
    injectFault(callIndex, mode) {
      fault = { remainingCallCount: callIndex, mode, isReached: false };
      fault.whenKilled = new Promise((resolve) => {
        fault.onKilled = resolve;
      });
      return fault;
    },
    clearFault() {
      fault = null;
    },
  };
}
