import {
  reportUnexpectedError,
  SessionEndedError,
  type ApiClient,
} from '@core/api';
import type {Device, PushService} from '@core/device';
import type {Session} from '@porchnote/contracts';
import type {Store, UnknownAction} from '@reduxjs/toolkit';
import {
  createCoalescer,
  createMutex,
  type Coalescer,
  type Mutex,
} from '@shared/utils/concurrency';
import type {QueryClient} from '@tanstack/react-query';
import type {SyncSocket} from './connection/socket';
import {createUserStorage, type UserStorage} from './storage/userStorage';
import type {SyncState} from './syncState';

/** What lives as long as the JavaScript runtime. */
export interface SyncServices {
  api: ApiClient;
  device: Device;
  queryClient: QueryClient;
  store: Store<SyncState>;
  storageMutex: Mutex;
  createSocket: (serverUrl: string, sessionToken: string) => SyncSocket;
  createPushService: (socket: SyncSocket) => PushService;
}

/**
 * What lives as long as one login session. After it ends, its access to the store, the disk and
 * the API throws SessionEndedError, so unfinished work can never touch the next user's data.
 */
export interface SyncContext {
  userId: string;
  api: ApiClient;
  device: Device;
  queryClient: QueryClient;
  socket: SyncSocket;
  pushService: PushService;
  storage: UserStorage;
  /** Aborted when the login session ends. */
  signal: AbortSignal;
  /** By queue entry id. */
  runningUploads: Map<string, AbortController>;
  queueMutex: Mutex;
  draftMutex: Mutex;
  trayMutex: Mutex;
  runCoalesced: Coalescer;
  assertActive: () => void;
  getState: () => SyncState;
  dispatch: (action: UnknownAction) => void;
  /** Reports `error` unless it is an expected failure, such as being offline. */
  reportError: (error: unknown) => void;
}

export function createSyncContext(
  services: SyncServices,
  {user, sessionToken}: Session,
  signal: AbortSignal,
): SyncContext {
  const {api, device, queryClient, store} = services;
  const socket = services.createSocket(api.serverUrl, sessionToken);
  const coalescer = createCoalescer();

  function assertActive(): void {
    if (signal.aborted) {
      throw new SessionEndedError();
    }
  }

  function guardCall<Parameters extends unknown[], Result>(
    operation: (...parameters: Parameters) => Result,
  ): (...parameters: Parameters) => Result {
    return (...parameters) => {
      assertActive();
      return operation(...parameters);
    };
  }

  return {
    userId: user.id,
    api: {
      ...api,
      callEndpoint: guardCall(api.callEndpoint),
      uploadMedia: guardCall(api.uploadMedia),
      downloadMedia: guardCall(api.downloadMedia),
    },
    device,
    queryClient,
    socket,
    pushService: services.createPushService(socket),
    storage: createUserStorage(
      {device, storageMutex: guardCall(services.storageMutex)},
      user.id,
    ),
    signal,
    runningUploads: new Map(),
    queueMutex: createMutex(),
    draftMutex: createMutex(),
    trayMutex: createMutex(),
    runCoalesced: (key, task) => coalescer(key, guardCall(task)),
    assertActive,
    getState: guardCall(store.getState),
    dispatch: guardCall(store.dispatch),
    reportError: error => reportUnexpectedError(device.crashReporter, error),
  };
}
