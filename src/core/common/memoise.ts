/** Returns `compute` with a cache of every result, which lives as long as the returned function. */
export function memoise<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    values.set(key, value);
    return value;
  };
}
