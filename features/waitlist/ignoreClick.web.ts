/** Call as a swipe or drag ends: letting go of the mouse also clicks whatever it went down on. */
export function ignoreClick(): void {
  const stop = (event: MouseEvent): void => event.stopPropagation();
  window.addEventListener('click', stop, true);
  // A timer alone can run late enough to swallow the next, real click.
  const restore = (): void => window.removeEventListener('click', stop, true);
  window.addEventListener('pointerdown', restore, { capture: true, once: true });
  setTimeout(restore);
}
