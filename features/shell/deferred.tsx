import type { ComponentProps, ComponentType } from 'react';
import * as parts from './deferredParts';

export type Parts = typeof parts;
export type Deferred<Name extends keyof Parts> = ComponentType<ComponentProps<Parts[Name]>>;

/** A phone holds the whole app, so nothing waits. Only a browser fetches these parts. */
export function preloadDeferred(): void {}

export function useDeferred(): Parts | undefined {
  return parts;
}

export function deferred<Name extends keyof Parts>(name: Name): Deferred<Name> {
  return parts[name] as Deferred<Name>;
}
