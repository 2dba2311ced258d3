import type { Logger } from 'pino';

/**
 * Runs `task` now, and again `everyMs` after each pass ends. The function returned stops it, and
 * resolves once the running pass is over.
 */
export function repeat(
  log: Logger,
  everyMs: number,
  task: () => Promise<unknown>,
): () => Promise<void> {
  let stopped = false;
  let running = Promise.resolve();
  let timer = setTimeout(begin, 0);

  function begin(): void {
    running = pass();
  }

  async function pass(): Promise<void> {
    try {
      await task();
    } catch (err) {
      log.error({ err }, 'A repeated task failed');
    }
    if (!stopped) timer = setTimeout(begin, everyMs);
  }

  return () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
}
