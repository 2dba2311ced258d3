import type { Api } from './api/types';
import type { Connectivity } from './connectivity/types';
import type { Files } from './files/types';
import type { Realtime } from './realtime/types';
import type { ServerChoice } from './server/types';
import type { HashSecret, KeyValueStorage, ListableStorage } from './storage/types';
import type { Tabs } from './tabs/types';

/** Everything outside the app. An entry point hands these in. */
export interface Services {
  api: Api;
  realtime: Realtime;
  connectivity: Connectivity;
  tabs: Tabs;
  files: Files;
  secrets: KeyValueStorage;
  /** Absent where `secrets` is no keychain: the hash of a short PIN is safe only in one. */
  hashSecret?: HashSecret;
  /** Small things that must last: queued edits and choices. */
  storage: ListableStorage;
  /** Large things that can be fetched again. */
  cacheStorage: KeyValueStorage;
  /** Absent where the server is a given, as in a browser. */
  serverChoice?: ServerChoice<Services>;
  newId(): string;
}
