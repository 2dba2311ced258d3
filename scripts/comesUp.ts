import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

/** Waits until a server that was just spawned answers at `url`. False if it exits first. */
export async function comesUp(server: ChildProcess, url: string): Promise<boolean> {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(url).catch(() => Response.error());
    if (response.ok) return true;
    await sleep(200);
  }
  return false;
}
