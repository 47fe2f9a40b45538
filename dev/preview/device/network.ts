import {createSyncSocket, type SocketEvents, type SyncSocket} from '@core/sync';
import type {RuntimeOptions} from '@store/runtime';
import axios from 'axios';
import type {FakeDevice} from '../../fakes/device';
import type {FakeNetwork} from '../../fakes/device/systemState';
import {isAirplaneModeOn} from '../airplaneMode';

async function sendIfConnected<Result>(
  network: FakeNetwork,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  if (!network.isConnected()) {
    throw new Error('The network is disconnected');
  }
  return sendRequest();
}

function guardSocket(network: FakeNetwork, socket: SyncSocket): SyncSocket {
  let onConnectError: SocketEvents['connect_error'] | undefined;
  let refusalTimer: number | undefined;
  return {
    ...socket,
    connect() {
      if (network.isConnected()) {
        socket.connect();
      } else {
        refusalTimer = window.setTimeout(() => onConnectError?.({}));
      }
    },
    disconnect() {
      clearTimeout(refusalTimer);
      socket.disconnect();
    },
    on(name, listener) {
      if (name === 'connect_error') {
        onConnectError = listener as SocketEvents['connect_error'];
      }
      return socket.on(name, listener);
    },
  };
}

/** The production transports, which fail in airplane mode although the browser stays online. */
export function createTransports(
  network: FakeNetwork,
): Pick<RuntimeOptions, 'createSocket' | 'httpAdapter'> {
  return {
    httpAdapter: config =>
      sendIfConnected(network, () => axios.getAdapter('xhr')(config)),
    createSocket: (serverUrl, sessionToken) =>
      guardSocket(network, createSyncSocket(serverUrl, sessionToken)),
  };
}

export function connectNetwork({files, network}: FakeDevice): void {
  function updateNetworkState(): void {
    const isConnected = navigator.onLine && !isAirplaneModeOn();
    if (isConnected !== network.isConnected()) {
      network.setConnected(isConnected);
    }
  }
  for (const eventName of ['online', 'offline', 'storage']) {
    addEventListener(eventName, updateNetworkState);
  }
  updateNetworkState();
  files.fetch = (url, options) =>
    sendIfConnected(network, () => fetch(url, options));
}
