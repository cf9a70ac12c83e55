import { useEffect, useState } from 'react';

const TYPING_DELAY_MILLISECONDS = 200;

/** Follows `value` once it has not changed for `delayMilliseconds`. The default suits typing. */
export function useDebouncedValue<Value>(value: Value, delayMilliseconds = TYPING_DELAY_MILLISECONDS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timeoutId);
  }, [value, delayMilliseconds]);
  return debouncedValue;
}
