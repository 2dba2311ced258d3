import { HOUR_MS } from '@turnlark/rules/time';

/** Keeps the app's files in the browser, so that it opens offline, and looks for new builds. */
export function keepInstalled(onNewBuild: (restart: () => void) => void): void {
  // Only an exported app has a service worker, and browsers run one only over HTTPS or on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  let isInstalled = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (isInstalled) onNewBuild(() => window.location.reload());
    isInstalled = true;
  });

  function fetchLatest(): void {
    serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      // It fails whenever the app is offline, and the next look tries again.
      .catch(() => undefined);
  }
  window.addEventListener('load', fetchLatest);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) fetchLatest();
  });
  setInterval(fetchLatest, HOUR_MS);
}
