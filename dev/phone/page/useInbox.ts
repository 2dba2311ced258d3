import { useEffect, useState } from 'preact/hooks';
import { PHONE_PATH, type Inbox } from '../types';

const POLL_MS = 500;

/** Keeps asking, so the page also outlives a restart of the server. */
export function useInbox(): { inbox?: Inbox; connected: boolean } {
  const [inbox, setInbox] = useState<Inbox>();
  const [connected, setConnected] = useState(true);

  useEffect(() => {
    let timer: number;
    async function poll(): Promise<void> {
      try {
        const response = await fetch(`${PHONE_PATH}/inbox`);
        if (response.ok) setInbox((await response.json()) as Inbox);
        setConnected(response.ok);
      } catch {
        setConnected(false);
      }
      timer = window.setTimeout(poll, POLL_MS);
    }
    void poll();
    return () => clearTimeout(timer);
  }, []);

  return { inbox, connected };
}
