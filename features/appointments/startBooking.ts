import { router } from 'expo-router';

/** Opens the guest form on an appointment at a local time. */
export function startBooking(at: string): void {
  router.navigate({ pathname: '/guests/new', params: { at } });
}
