import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BannerContext } from '@/components/layout/BannerContext';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { useLocations } from '@/features/session/useLocations';
import { LineSync } from '@/features/sync/LineSync';
import { OfflineBanner } from '@/features/sync/OfflineBanner';
import { problemOf } from '@/services/api/ApiError';

/** Everything behind sign-in. All of it but `setup` needs a location to work on. */
export function StaffLayout(): ReactElement {
  const { data: locations, error, refetch } = useLocations();
  if (!locations) {
    return error ? (
      <ErrorState problem={problemOf(error)} onRetry={() => void refetch()}>
        <SignOutButton />
      </ErrorState>
    ) : (
      <LoadingState />
    );
  }

  const hasLocation = locations.length > 0;
  return (
    <BannerContext value={hasLocation && <OfflineBanner />}>
      {hasLocation && <LineSync />}
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          hasLocation || route.name === 'setup' ? children : <Redirect href="/setup" />
        }
      >
        {/* First, so that it is where setup leads. Other screens need no listing. */}
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={!hasLocation}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
    </BannerContext>
  );
}
