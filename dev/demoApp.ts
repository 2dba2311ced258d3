// The entry point of `npm run demo`: the staff app, handed an API that lives in the page.
import '@expo/metro-runtime';
import './standIns/bufferInBrowser';
import { wordProblem } from '@/i18n/wordProblem';
import { createApi } from '@/services/api/createApi';
import { createServices } from '@/services/createServices';
import { registerApp } from '@/services/registerApp';
import { loadIntoMemory } from './demo/loadIntoMemory';
import { createMemoryApi } from './memoryApi/createMemoryApi';
import { memoryStorage } from './standIns/memoryStorage';

const { origin } = window.location;
const device = createServices(origin);
const { newId } = device;
const publicUrl = `${origin}/no-server.html#`;
const { store, transport, realtime, replyAsGuest } = createMemoryApi({
  publicUrl,
  newId,
  wordProblem,
});
loadIntoMemory(store, new Intl.DateTimeFormat().resolvedOptions().timeZone);
Object.assign(window, { replyAsGuest });

registerApp({
  ...device,
  api: createApi(transport, newId),
  realtime,
  // The API ends with the page, so nothing may outlast it or reach another tab.
  secrets: memoryStorage(),
  storage: memoryStorage(),
  cacheStorage: memoryStorage(),
  tabs: { ...device.tabs, tell: () => {}, takeTurn: () => true },
});
