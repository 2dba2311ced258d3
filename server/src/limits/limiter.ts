import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';

export interface Limit {
  /** Limiters of one name share their counts. */
  name: string;
  max: number;
  windowMin: number;
}

export interface Usage {
  allowed: boolean;
  /** Tries in this window, refused ones included. */
  used: number;
  retryInMs: number;
}

export interface Limiter {
  /** Counts one try. */
  take(key: string): Promise<Usage>;
  /** Uncounts a try that came to nothing. */
  giveBack(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

function limiterOver(store: RateLimiterAbstract, storedKey: (key: string) => string): Limiter {
  return {
    take: async (key) => {
      const count = await store.consume(storedKey(key)).catch((refused: unknown) => {
        if (refused instanceof RateLimiterRes) return refused;
        throw refused;
      });
      const used = count.consumedPoints;
      return { allowed: used <= store.points, used, retryInMs: count.msBeforeNext };
    },
    giveBack: async (key) => {
      await store.reward(storedKey(key));
    },
    reset: async (key) => {
      await store.delete(storedKey(key));
    },
  };
}

/**
 * Counts across servers. Keys are stored hashed, so they may hold a phone, email or address. It
 * keeps nothing in memory, so one may be made per request.
 */
export function sharedLimiter(
  { pool, settings }: Pick<ServerContext, 'pool' | 'settings'>,
  { name, max, windowMin }: Limit,
): Limiter {
  const store = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: max,
    duration: windowMin * 60,
  });
  return limiterOver(store, (key) => keyedHash(settings, key));
}

/** Counts on this server only, for limits too hot to cost a statement. */
export function localLimiter({ name, max, windowMin }: Limit): Limiter {
  const store = new RateLimiterMemory({ keyPrefix: name, points: max, duration: windowMin * 60 });
  return limiterOver(store, (key) => key);
}
