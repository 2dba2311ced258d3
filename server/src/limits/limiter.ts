import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';

interface Limit {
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
  /** Counts several tries in one statement, and answers each as if they had come in turn. */
  takeEach(key: string, tries: number): Promise<Usage[]>;
  /** Uncounts tries that came to nothing. */
  giveBack(key: string, tries?: number): Promise<void>;
  reset(key: string): Promise<void>;
}

function limiterOver(store: RateLimiterAbstract, storedKey: (key: string) => string): Limiter {
  function consume(key: string, tries: number): Promise<RateLimiterRes> {
    return store.consume(storedKey(key), tries).catch((refused: unknown) => {
      if (refused instanceof RateLimiterRes) return refused;
      throw refused;
    });
  }

  function usageOf(count: RateLimiterRes, laterTries: number): Usage {
    const used = count.consumedPoints - laterTries;
    return { allowed: used <= store.points, used, retryInMs: count.msBeforeNext };
  }

  return {
    take: async (key) => usageOf(await consume(key, 1), 0),
    takeEach: async (key, tries) => {
      const count = await consume(key, tries);
      return Array.from({ length: tries }, (_, index) => usageOf(count, tries - 1 - index));
    },
    giveBack: async (key, tries = 1) => {
      await store.reward(storedKey(key), tries);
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
