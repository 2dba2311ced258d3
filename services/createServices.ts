import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { createApi } from './api/createApi';
import { createHttpTransport } from './api/httpTransport';
import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import { createFiles } from './files/createFiles';
import { createSocketRealtime } from './realtime/socketRealtime';
import { findServer } from './server/findServer';
import { cacheStorage } from './storage/cacheStorage';
import { hashSecret, secrets } from './storage/secrets';
import { createTabs } from './tabs/createTabs';
import type { Services } from './types';

/** Browsers offer `randomUUID` only over HTTPS. */
function newId(): string {
  return uuid({ random: getRandomValues(new Uint8Array(16)) });
}

/** Given `fixedUrl`, the app talks to that server and offers no other. */
export function createServices(fixedUrl?: string): Services {
  const device = {
    connectivity: createDeviceConnectivity(),
    tabs: createTabs(),
    files: createFiles(),
    secrets,
    hashSecret,
    storage: AsyncStorage,
    cacheStorage,
    newId,
  };
  const connect = (serverUrl: string): Services => ({
    ...device,
    api: createApi(createHttpTransport(serverUrl), newId),
    realtime: createSocketRealtime(serverUrl),
  });
  return fixedUrl === undefined ? findServer(connect) : connect(fixedUrl);
}
