import type { GatewayStatus } from '@turnlark/rules/schemas/gateway';

type Scalar = string | number | boolean;

/** Keys joined by dots. Of a list of paths, the first that finds something counts. */
export type Path = string | string[];

/** What each path must hold. `"*"` stands for anything, and null for nothing. */
export type Conditions = Record<string, Scalar | null | (Scalar | null)[]>;

export function isScalar(value: unknown): value is Scalar {
  return typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean';
}

function own(holder: unknown, key: string): unknown {
  return typeof holder === 'object' && holder !== null && Object.hasOwn(holder, key)
    ? (holder as Record<string, unknown>)[key]
    : undefined;
}

/** Everything at a path. A number picks one of a list's items; any other key walks them all. */
export function valuesAt(payload: unknown, path: string): unknown[] {
  // In a query or form, `hub.challenge` is one key.
  const keys = own(payload, path) === undefined ? (path.match(/[^.[\]*]+/g) ?? []) : [path];
  let found = [payload];
  for (const key of keys)
    found = (/^\d+$/.test(key) ? found : found.flat()).map((holder) => own(holder, key));
  return found.flat().filter((value) => value !== undefined && value !== null);
}

export function textAt(payload: unknown, path: Path = []): string | undefined {
  const values = [path].flat().flatMap((each) => valuesAt(payload, each));
  return values.find(isScalar)?.toString();
}

/** A form has only strings, so 1 and "1" are the same. */
function isSameWord(first: Scalar, second: Scalar): boolean {
  return String(first).trim().toLowerCase() === String(second).trim().toLowerCase();
}

export function meets(payload: unknown, conditions: Conditions = {}): boolean {
  return Object.entries(conditions).every(([path, allowed]) => {
    const [value] = valuesAt(payload, path);
    return [allowed].flat().some((expected) => {
      if (expected === null) return value === undefined;
      if (expected === '*') return value !== undefined;
      return isScalar(value) && isSameWord(value, expected);
    });
  });
}

export function statusFor(
  word: string,
  map: Record<string, GatewayStatus>,
): GatewayStatus | undefined {
  return Object.entries(map).find(([known]) => isSameWord(known, word))?.[1];
}
