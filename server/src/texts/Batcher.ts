/** Runs a task that never rejects, one run at a time. Requests made before a run starts share it. */
export class Batcher {
  private readonly task: () => Promise<void>;
  private running?: Promise<void>;
  private timer?: NodeJS.Timeout;
  private due = false;

  constructor(task: () => Promise<void>) {
    this.task = task;
  }

  runAfter(delayMs: number): void {
    if (delayMs <= 0) void this.runNow();
    else this.timer ??= setTimeout(() => void this.runNow(), delayMs);
  }

  /** Resolves when no run is due any more. */
  runNow(): Promise<void> {
    this.due = true;
    return (this.running ??= this.drain());
  }

  private async drain(): Promise<void> {
    while (this.due) {
      this.due = false;
      clearTimeout(this.timer);
      this.timer = undefined;
      await this.task();
    }
    this.running = undefined;
  }
}
