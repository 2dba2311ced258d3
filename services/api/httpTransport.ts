import { routes } from '@turnlark/rules/routes/table';
import axios from 'axios';
import { NO_ANSWER } from './ApiError';
import type { Transport } from './types';

const SLOW_CALL_MS = 10_000;

export function createHttpTransport(serverUrl: string): Transport {
  return async ({ route, id = '', input, idempotencyKey, token }) => {
    const { method, path } = routes[route];
    try {
      const { status, data } = await axios<unknown>({
        method,
        baseURL: serverUrl,
        url: path.replace(':id', encodeURIComponent(id)),
        ...(method === 'GET' ? { params: input } : { data: input ?? {} }),
        headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': idempotencyKey },
        timeout: SLOW_CALL_MS,
        validateStatus: null,
      });
      // A Wi-Fi sign-in page can answer anything, even 200, for a write that never arrived.
      const isFromServer = status === 204 || typeof data === 'object';
      return isFromServer ? { status, body: data } : { status: NO_ANSWER };
    } catch {
      return { status: NO_ANSWER };
    }
  };
}
