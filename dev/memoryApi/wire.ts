/** A copy as JSON would carry it: it shares nothing with the original, and has no `undefined`. */
export function overTheWire<Value>(value: Value): Value {
  return value === undefined ? value : (JSON.parse(JSON.stringify(value)) as Value);
}
