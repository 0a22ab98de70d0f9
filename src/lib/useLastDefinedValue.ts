import { useState } from 'react';

/** `value`, or its last defined value. A query's `keepPreviousData` lasts only until the next request fails. */
export function useLastDefinedValue<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
