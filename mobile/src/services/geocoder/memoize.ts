/** Defers `create` until the first call and then reuses its result. */
export function createLazyGetter<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

/** Caches `compute` by key and evicts the oldest key beyond `maxSize`. */
export function memoizeByKey<Key, Value>(
  compute: (key: Key) => Value,
  maxSize = Infinity,
): (key: Key) => Value {
  const cache = new Map<Key, { value: Value }>();
  return (key) => {
    const cached = cache.get(key);
    if (cached) return cached.value;

    if (cache.size >= maxSize) {
      const oldestKey = cache.keys().next();
      if (!oldestKey.done) cache.delete(oldestKey.value);
    }
    const value = compute(key);
    cache.set(key, { value });
    return value;
  };
}
