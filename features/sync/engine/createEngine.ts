import { weakMapMemoize } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@turnlark/rules/time';
import type { Location } from '@turnlark/rules/types/location';
import { createSession, type Session } from '@/features/session/createSession';
import type { Services } from '@/services/types';
import { createStore } from '@/store/createStore';
import { createEditMaker } from './editMaker';
import { createEditQueue } from './editQueue';
import { forgetLostLocations } from './erasures';
import { followLine } from './followLine';
import { createLineActions, type LineActions } from './lineActions';
import { createLineCache } from './lineCache';
import { createRefusals, type Refusals } from './refusals';
import { createSender } from './sender';
import { createServerClock } from './serverClock';
import type { EngineParts, Notices } from './types';
import { watchConnection } from './watchConnection';

/** The app's data, with no screen attached. */
export interface Engine extends EngineParts {
  session: Session;
  refusals: Refusals;
  start(): () => void;
  follow(locationId: string, onJoinLimited?: () => void): () => void;
  actionsAt(location: Location): LineActions;
}

export function createEngine(services: Services, notices: Notices): Engine {
  const persisted = createStore(services.storage, notices.editNotStored);
  const queryClient = new QueryClient({
    // The API retries by itself, and only trying tells whether the server can be reached.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: MINUTE_MS },
      mutations: { networkMode: 'always' },
    },
  });
  const clock = createServerClock(persisted.store);
  const lineOf = weakMapMemoize((locationId: string) =>
    createLineCache(locationId, services.api, queryClient, clock),
  );
  const parts: EngineParts = { ...persisted, services, queryClient, clock, notices, lineOf };
  const session = createSession(services, persisted, queryClient);
  const queue = createEditQueue(parts);
  const sender = createSender(parts, queue);
  const maker = createEditMaker(parts, queue, sender);
  const refusals = createRefusals(parts, maker.send);

  return {
    ...parts,
    session,
    refusals,
    start: () => {
      void persisted.restored.then(clock.tick);
      const stops = [
        clock.start(),
        services.connectivity.onWake(clock.tick),
        watchConnection(parts),
        forgetLostLocations(parts),
        sender.start(),
        refusals.start(),
        session.start(),
      ];
      return () => stops.forEach((stop) => stop());
    },
    follow: (locationId, onJoinLimited) => {
      const token = session.token();
      return token ? followLine(parts, { token, locationId }, onJoinLimited) : () => {};
    },
    actionsAt: (location) => createLineActions(parts, maker, sender, location),
  };
}
