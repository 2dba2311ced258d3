import type { BrowserContext } from '@playwright/test';

/** Collects console errors and uncaught exceptions from every page of a test. */
export class BrowserErrors {
  private seen: string[] = [];
  private allowed: RegExp[] = [];

  /** Chromium logs every 4xx answer and failed request, so a test that causes one says so here. */
  allow(...patterns: RegExp[]) {
    this.allowed.push(...patterns);
  }

  watch(context: BrowserContext) {
    context.on('weberror', (webError) => this.seen.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} ${message.location().url}`);
    });
  }

  unexpected() {
    return this.seen.filter((error) => !this.allowed.some((pattern) => pattern.test(error)));
  }
}
