import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/**
 * Holds a value for the length of a double tap. A tap changes what is under the finger, and the
 * second tap must not act on that.
 */
export function useSettling<Value>(): [Value | undefined, (value: Value) => void] {
  const [held, setHeld] = useState<{ value: Value }>();
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [held]);
  return [held?.value, (value) => setHeld({ value })];
}
