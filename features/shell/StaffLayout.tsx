import { Stack } from 'expo-router';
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
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasLocation}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="guests/new" />
          <Stack.Screen name="guests/[id]/index" />
          <Stack.Screen name="guests/[id]/edit" />
          <Stack.Screen name="locations/new" />
          <Stack.Screen name="locations/edit" />
        </Stack.Protected>
        <Stack.Protected guard={!hasLocation}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
    </BannerContext>
  );
}
