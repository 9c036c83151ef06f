const MAX_KEYS_PER_CALL = 900;
const MAX_VALUE_BYTES = 1_000_000;

/**
 * An in-memory named AsyncStorage with Android's limits. `calls` lists the method
 * names used, and a call rejects while `shouldFail(methodName, callIndex)` is true.
 */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));

  function assertKeyCount(keys) {
    if (keys.length > MAX_KEYS_PER_CALL) {
      throw new Error(
        `${keys.length} keys exceed ${MAX_KEYS_PER_CALL} per call`,
      );
    }
    return keys;
  }

  function writeEntries(entries) {
    if (
      assertKeyCount(entries).some(
        ([, value]) => Buffer.byteLength(value) > MAX_VALUE_BYTES,
      )
    ) {
      throw new Error(`A value exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    entries.forEach(([key, value]) => values.set(key, value));
  }

  const readValue = key => values.get(key) ?? null;
  const methods = {
    // Reversed, because the real key order is unspecified.
    getAllKeys: () => [...values.keys()].reverse(),
    getItem: readValue,
    getMany: keys =>
      Object.fromEntries(
        assertKeyCount(keys).map(key => [key, readValue(key)]),
      ),
    setItem: (key, value) => writeEntries([[key, value]]),
    setMany: valuesByKey => writeEntries(Object.entries(valuesByKey)),
    removeMany: keys => assertKeyCount(keys).forEach(key => values.delete(key)),
  };

  const storage = {
    calls: [],
    shouldFail: () => false,
    getSnapshot: () => Object.fromEntries(values),
  };
  for (const [methodName, method] of Object.entries(methods)) {
    storage[methodName] = async (...args) => {
      const callIndex = storage.calls.push(methodName) - 1;
      if (storage.shouldFail(methodName, callIndex)) {
        throw new Error(`Injected failure of ${methodName}, call ${callIndex}`);
      }
      return method(...args);
    };
  }
  return storage;
}

export function isWriteMethod(methodName) {
  return !methodName.startsWith('get');
}
