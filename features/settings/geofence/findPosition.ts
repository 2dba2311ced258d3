import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Finer than a meter. */
const DECIMALS = 6;
const PATIENCE_MS = 30_000;

export type Finding = { coordinates: string; accuracyM: number } | 'denied' | 'unavailable';

async function askDevice(): Promise<Finding> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) return 'denied';
  // On the web the library would otherwise take a remembered position of any age.
  const options = { accuracy: Accuracy.High, maximumAge: 0 };
  const { latitude, longitude, accuracy } = (await getCurrentPositionAsync(options)).coords;
  return {
    coordinates: [latitude, longitude].map((axis) => Number(axis.toFixed(DECIMALS))).join(', '),
    accuracyM: Math.round(accuracy ?? 0),
  };
}

/** Where this device is. Indoors it may never find out, so the wait has an end. */
export function findPosition(): Promise<Finding> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve('unavailable');
    const timer = setTimeout(giveUp, PATIENCE_MS);
    void askDevice()
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}
