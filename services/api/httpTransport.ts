import { takesQuery, type FileContent, type RouteDefinition } from '@turnlark/rules/routes/define';
import { routes } from '@turnlark/rules/routes/table';
import axios, { type AxiosResponse } from 'axios';
import { NO_ANSWER } from './ApiError';
import type { Transport } from './types';

const SLOW_CALL_MS = 10_000;
const SLOW_FILE_MS = 180_000;

/** The file, or the refusal that came in its place. Throws if it is neither. */
function readDownload({ data, headers }: AxiosResponse<unknown>): unknown {
  const bytes = new Uint8Array(data as ArrayBuffer);
  if (!headers['content-disposition']) return JSON.parse(new TextDecoder().decode(bytes));
  const [contentType = ''] = String(headers['content-type']).split(';');
  return { bytes, contentType } satisfies FileContent;
}

export function createHttpTransport(serverUrl: string): Transport {
  return async ({ route: name, id = '', input, file, onProgress, idempotencyKey, token }) => {
    const route: RouteDefinition = routes[name];
    const { isFile } = route.answer;
    try {
      const response = await axios<unknown>({
        method: route.method,
        baseURL: serverUrl,
        url: route.path.replace(':id', encodeURIComponent(id)),
        ...(takesQuery(route)
          ? { params: input, data: file && new Uint8Array(file.bytes).buffer }
          : { data: input ?? {} }),
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': idempotencyKey,
          ...(file && { 'Content-Type': file.contentType || 'application/octet-stream' }),
        },
        responseType: isFile ? 'arraybuffer' : undefined,
        onDownloadProgress: onProgress && (({ loaded }): void => onProgress(loaded)),
        timeout: file || isFile || route.isSlow ? SLOW_FILE_MS : SLOW_CALL_MS,
        validateStatus: null,
      });
      const { status } = response;
      const body = isFile ? readDownload(response) : response.data;
      // A Wi-Fi sign-in page can answer anything, even 200, for a write that never arrived.
      const isFromServer = status === 204 || typeof body === 'object';
      return isFromServer ? { status, body } : { status: NO_ANSWER };
    } catch {
      return { status: NO_ANSWER };
    }
  };
}
