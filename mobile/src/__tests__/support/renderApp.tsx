import {createRuntime} from '@store/runtime';
import {act, configure, render} from '@testing-library/react-native';
import {
  createFakePushService,
  restartDevice,
  storeSession,
} from '../../../../dev/fakes/device';
import {App} from '../../../App';
import {InMemoryServer} from './inMemoryServer';
import {createTestDevice} from './testDevice';

export const SERVER_URL = 'https://porchnote.example';

const launchedApps = [];

configure({asyncUtilTimeout: 10_000});

beforeEach(() => {
  // Sagas and queries update the screen on their own schedule, as on a phone, so tests await what they expect.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const apps = launchedApps.splice(0);
  apps.forEach(app => app.stopApp());
  const [error] = apps.flatMap(({server, device}) => [
    ...server.errors,
    ...device.crashReporter.errors,
  ]);
  if (error) {
    throw error;
  }
});

async function launchApp(server, device) {
  const pushService = createFakePushService();
  device.files.fetch = server.fetch;
  const runtime = createRuntime({
    serverUrl: SERVER_URL,
    device,
    createPushService: () => pushService,
    createSocket: server.createSocket,
    httpAdapter: server.httpAdapter,
  });
  const {unmount} = render(<App runtime={runtime} />);

  const app = {
    server,
    device,
    runtime,
    pushService,
    setOnline: isOnline =>
      act(async () => {
        server.setReachable(isOnline);
        device.network.setConnected(isOnline);
      }),
    stopApp() {
      unmount();
      runtime.stop();
      runtime.queryClient.clear();
    },
    restartApp() {
      const nextDevice = restartDevice(device);
      app.stopApp();
      return launchApp(server, nextDevice);
    },
  };
  launchedApps.push(app);
  await act(async () => {});
  return app;
}

/**
 * Renders the whole app against an in-memory server, signed in if `user` is given and launched by `link` if that is.
 * The test fails on a crash report, a contract violation or a request that has no response.
 */
export function renderApp({
  user,
  responses,
  link,
  device = createTestDevice(),
} = {}) {
  if (user) {
    storeSession(device, {user, sessionToken: 'session-token'});
  }
  if (link) {
    device.links.initialUrl = link;
  }
  const server = new InMemoryServer({getCurrentUser: user, ...responses});
  server.setReachable(device.network.isConnected());
  return launchApp(server, device);
}
