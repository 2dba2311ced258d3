import { createHash, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { NO_ANSWER } from '@/services/api/ApiError';
import { createApi } from '@/services/api/createApi';
import { createHttpTransport } from '@/services/api/httpTransport';
import type { ApiRequest, ApiResponse, Transport } from '@/services/api/types';
import type { Connectivity } from '@/services/connectivity/types';
import { createSocketRealtime } from '@/services/realtime/socketRealtime';
import type { Realtime, StaffEvent } from '@/services/realtime/types';
import type { Tabs } from '@/services/tabs/types';
import type { Services } from '@/services/types';
import { memoryStorage } from '../../dev/standIns/memoryStorage';

export interface Backend {
  transport: Transport;
  realtime: Realtime;
}

/** The real HTTP and socket clients. */
export function overHttp(url: string): Backend {
  return { transport: createHttpTransport(url), realtime: createSocketRealtime(url) };
}

/** A server's address or a stand-in for it, behind a network that a test can spoil. */
export class Network {
  isUp = true;
  requests: ApiRequest[] = [];
  /** What the server answered, whether or not the app got to hear it. */
  answers: { request: ApiRequest; response: ApiResponse }[] = [];
  private isCut = false;
  carryCall = (_request: ApiRequest, send: () => Promise<ApiResponse>) => send();
  carryEvent = (_event: StaffEvent, deliver: () => void): unknown => deliver();
  private signals = new EventEmitter();
  private backend: Backend;

  constructor(server: string | Backend) {
    this.backend = typeof server === 'string' ? overHttp(server) : server;
  }

  transport: Transport = async (request) => {
    if (!this.isUp) return { status: NO_ANSWER };
    this.requests.push(request);
    const heard = await this.carryCall(request, async () => {
      const response = await this.backend.transport(request);
      this.answers.push({ request, response });
      return response;
    });
    return this.isCut ? new Promise<never>(() => {}) : heard;
  };

  realtime: Realtime = {
    join: (auth, listener) =>
      this.backend.realtime.join(auth, {
        ...listener,
        onEvent: (event) => {
          if (this.isUp) this.carryEvent(event, () => listener.onEvent(event));
          this.signals.emit('event');
        },
      }),
  };

  connectivity: Connectivity = {
    onNetworkChange: (listener) => this.on('change', () => listener(this.isUp)),
    onWake: (listener) => this.on('wake', listener),
  };

  on(signal: 'change' | 'wake' | 'event', listener: () => void) {
    this.signals.on(signal, listener);
    return () => void this.signals.off(signal, listener);
  }

  setUp(isUp: boolean) {
    this.isUp = isUp;
    this.signals.emit('change');
  }

  /** As when the app is killed: calls under way still arrive, but nothing hears their answers. */
  cut() {
    this.isCut = true;
  }

  wake() {
    this.signals.emit('wake');
  }

  mend() {
    this.carryCall = (_request, send) => send();
    this.carryEvent = (_event, deliver) => deliver();
    this.setUp(true);
  }
}

/** What outlasts the app. Apps opened on one disk are restarts, or tabs if open at once. */
export function newDisk() {
  const rows = () => new Map<string, string>();
  return { id: randomUUID(), storage: rows(), cache: rows(), secrets: rows() };
}

/** What the engine needs of a device. It never touches files. */
export function deviceServices(network: Network, disk: ReturnType<typeof newDisk>, tabs: Tabs) {
  const services: Omit<Services, 'files'> = {
    api: createApi(network.transport, randomUUID),
    realtime: network.realtime,
    connectivity: network.connectivity,
    tabs,
    storage: memoryStorage(disk.storage),
    cacheStorage: memoryStorage(disk.cache),
    secrets: memoryStorage(disk.secrets),
    hashSecret: async (secret) => createHash('sha256').update(secret).digest('hex'),
    newId: randomUUID,
  };
  return services as Services;
}

/** A promise that a test opens when it chooses. */
export function gate() {
  let open!: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}
