import { router, Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { use, useEffect, type ReactElement } from 'react';
import { LoadingState } from '@/components/ui/LoadingState';
import { ServerMoveContext } from '@/features/server/ServerProvider';
import { useNeedsServer } from '@/features/server/useNeedsServer';
import { useSession } from '@/features/session/useSession';
import { nextTask } from '@/services/nextTask';
import { useServices } from '@/services/ServicesContext';
import { useFontsSettled } from '@/theme/useFontsSettled';
import { preloadDeferred } from './deferred';

export function SessionGate(): ReactElement {
  const { status } = useSession();
  const { serverChoice } = useServices();
  const needsServer = useNeedsServer();
  const landing = use(ServerMoveContext)?.landing;
  const ready = useFontsSettled() && status !== 'loading';

  useEffect(() => {
    if (!ready) return;
    hideSplash();
    void nextTask().then(preloadDeferred);
  }, [ready]);

  useEffect(() => {
    if (ready && landing) router.dismissTo(landing);
  }, [ready, landing]);

  if (!ready) return <LoadingState />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(staff)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'kiosk'}>
        <Stack.Screen name="kiosk" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut' && !needsServer}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut' && serverChoice !== undefined}>
        <Stack.Screen name="(auth)/server" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'kiosk'}>
        <Stack.Screen name="(auth)/email-link" />
        <Stack.Screen name="(auth)/forgot-password" />
        <Stack.Screen name="(auth)/link/[token]" />
        <Stack.Screen name="(auth)/reset/[token]" />
        <Stack.Screen name="invite/[token]" />
      </Stack.Protected>
    </Stack>
  );
}
