import type { Href } from 'expo-router';
import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

interface Move {
  services: Services;
  /** The screen to open once the app has started on the new server. */
  landing?: Href;
}

export const ServerMoveContext = createContext<{ landing?: Href; move(to: Move): void } | null>(
  null,
);

/** Starts everything inside it afresh when the server changes, so nothing in memory carries over. */
export function ServerProvider({ children }: PropsWithChildren): ReactElement {
  const given = useServices();
  const [{ services, landing }, move] = useState<Move>(() => ({
    services: given.serverChoice?.lastChosen() ?? given,
  }));
  return (
    <ServerMoveContext value={{ landing, move }}>
      <ServicesContext key={services.serverChoice?.url} value={services}>
        {children}
      </ServicesContext>
    </ServerMoveContext>
  );
}
