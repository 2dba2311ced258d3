import { setTimeout as sleep } from 'node:timers/promises';

type Falsy = false | 0 | '' | null | undefined;

/** Polls until `check` gives something truthy, and returns that. */
export async function waitUntil<Value>(
  check: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = 20_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await check();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${check.toString()}`);
    await sleep(20);
  }
}
