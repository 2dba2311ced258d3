import type { Services } from '../types';

export function pageServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin;
}

/** A browser has no choice to make: it talks to the server that served the page. */
export function findServer(connect: (serverUrl: string) => Services): Services {
  return connect(pageServerUrl());
}
