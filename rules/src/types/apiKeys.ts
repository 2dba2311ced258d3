import type { Instant } from './entry';

export interface ApiKey {
  id: string;
  name: string;
  /** The secret's last characters, to tell which key a tool holds. */
  ending: string;
  createdAt: Instant;
  /** Right to within a minute. */
  lastUsedAt: Instant | null;
}

/** The only answer that holds the secret. */
export interface NewApiKey extends ApiKey {
  key: string;
}

export interface ApiAddresses {
  entriesUrl: string;
  openApiUrl: string;
}

export interface ApiKeyList extends ApiAddresses {
  keys: ApiKey[];
}
