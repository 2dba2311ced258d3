import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { deferred } from '@/features/shell/deferred';
import { useServices } from '@/services/ServicesContext';

const OtherServerScreen = deferred('OtherServerScreen');

function LinkGate({ children }: { children: ReactElement }): ReactElement {
  const { serverChoice } = useServices();
  const { server } = useLocalSearchParams();
  if (!serverChoice) return children;
  const address = String(server ?? serverChoice.url ?? '');
  if (address === serverChoice.url) return children;
  if (!address && !serverChoice.url) return <Redirect href="/server" />;
  return <OtherServerScreen key={address} address={address} />;
}

/** Holds a link's screen, and so its token, back until the app is on the server that made it. */
export function onLinkedServer(Screen: ComponentType<object>): ComponentType {
  return function LinkedScreen(): ReactElement {
    return (
      <LinkGate>
        <Screen />
      </LinkGate>
    );
  };
}
