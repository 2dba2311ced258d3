import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { LoadingState } from '@/components/ui/LoadingState';
import { useSession } from '@/features/session/useSession';
import { nextTask } from '@/services/nextTask';
import { useFontsSettled } from '@/theme/useFontsSettled';
import { preloadDeferred } from './deferred';

export function SessionGate(): ReactElement {
  const { status } = useSession();
  const ready = useFontsSettled() && status !== 'loading';

  useEffect(() => {
    if (!ready) return;
    hideSplash();
    void nextTask().then(preloadDeferred);
  }, [ready]);

  if (!ready) return <LoadingState />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(staff)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'kiosk'}>
        <Stack.Screen name="kiosk" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/sign-up" />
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
