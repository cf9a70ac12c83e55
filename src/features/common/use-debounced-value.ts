import { useEffect, useState } from 'react';

const DELAY_MILLISECONDS = 200;

/** Follows `value` once it has stopped changing, so that typing does not queue one query for each key. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
}
