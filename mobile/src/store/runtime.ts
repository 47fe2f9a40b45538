import {
  createApiClient,
  createQueryClient,
  watchSignedOutSessions,
} from '@core/api';
import {observeDeviceState, type Device} from '@core/device';
import {persistCredentials} from '@core/session';
import {
  createSyncSocket,
  selectIsHydrated,
  watchLoginSessions,
  type SyncContext,
  type SyncServices,
} from '@core/sync';
import {configureStore, Tuple} from '@reduxjs/toolkit';
import {createMutex} from '@shared/utils/concurrency';
import type {AxiosAdapter} from 'axios';
import createSagaMiddleware from 'redux-saga';
import {reduceRootState} from './rootReducer';

export interface RuntimeOptions {
  serverUrl: string;
  device: Device;
  createPushService: SyncServices['createPushService'];
  /** Defaults to Socket.IO. */
  createSocket?: SyncServices['createSocket'];
  /** Defaults to the platform's HTTP stack. */
  httpAdapter?: AxiosAdapter;
}

/** Everything that works without a screen. The React tree and the background task share one. */
export interface Runtime extends SyncServices {
  /** Null unless a user is signed in and their stored data is loaded. */
  getSyncContext(): SyncContext | null;
  stop(): void;
}

export function createRuntime({
  serverUrl,
  device,
  createPushService,
  createSocket = createSyncSocket,
  httpAdapter,
}: RuntimeOptions): Runtime {
  const sagaMiddleware = createSagaMiddleware({
    onError: error => device.crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: reduceRootState,
    middleware: () => new Tuple(sagaMiddleware),
  });
  const services: SyncServices = {
    api: createApiClient({serverUrl, device, store, httpAdapter}),
    device,
    queryClient: createQueryClient(),
    store,
    storageMutex: createMutex(),
    createSocket,
    createPushService,
  };

  let latestSyncContext: SyncContext | null = null;
  const stopObservingDevice = observeDeviceState(device, store.dispatch);
  const tasks = [
    sagaMiddleware.run(watchLoginSessions, services, (sync: SyncContext) => {
      latestSyncContext = sync;
    }),
    sagaMiddleware.run(watchSignedOutSessions, services),
    sagaMiddleware.run(persistCredentials, device),
  ];

  return {
    ...services,
    getSyncContext: () =>
      selectIsHydrated(store.getState()) ? latestSyncContext : null,
    stop() {
      stopObservingDevice();
      tasks.forEach(task => task.cancel());
    },
  };
}
