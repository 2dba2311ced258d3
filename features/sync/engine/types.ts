import type { QueryClient } from '@tanstack/react-query';
import type { Problem } from '@turnlark/rules/refusal';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Services } from '@/services/types';
import type { PersistedStore } from '@/store/createStore';
import type { LineCache } from './lineCache';
import type { ServerClock } from './serverClock';

/** What the engine has to tell the person using the app. */
export interface Notices {
  editRefused(entry: Entry, problem: Problem): void;
  editNotStored(): void;
}

export interface EngineParts extends PersistedStore {
  services: Services;
  queryClient: QueryClient;
  clock: ServerClock;
  notices: Notices;
  lineOf(locationId: string): LineCache;
}
