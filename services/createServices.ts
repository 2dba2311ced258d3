import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { createApi } from './api/createApi';
import { createHttpTransport } from './api/httpTransport';
import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import { createFiles } from './files/createFiles';
import { createSocketRealtime } from './realtime/socketRealtime';
import { cacheStorage } from './storage/cacheStorage';
import { hashSecret, secrets } from './storage/secrets';
import { createTabs } from './tabs/createTabs';
import type { Services } from './types';

function configuredServerUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to your server's address and build the app again.");
}

/** Browsers offer `randomUUID` only over HTTPS. */
function newId(): string {
  return uuid({ random: getRandomValues(new Uint8Array(16)) });
}

export function createServices(serverUrl = configuredServerUrl()): Services {
  return {
    api: createApi(createHttpTransport(serverUrl), newId),
    realtime: createSocketRealtime(serverUrl),
    connectivity: createDeviceConnectivity(),
    tabs: createTabs(),
    files: createFiles(),
    secrets,
    hashSecret,
    storage: AsyncStorage,
    cacheStorage,
    newId,
  };
}
