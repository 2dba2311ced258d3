import axios from 'axios';
import type { ServerHealth } from './types';

const PATIENCE_MS = 8_000;

export async function checkHealth(url: string): Promise<ServerHealth> {
  try {
    const { status, data } = await axios.get<{ status?: unknown } | null>(`${url}/health`, {
      timeout: PATIENCE_MS,
      validateStatus: null,
    });
    if (status >= 500) return 'unwell';
    return status === 200 && data?.status === 'ok' ? 'ok' : 'notTurnlark';
  } catch {
    return 'unreachable';
  }
}
