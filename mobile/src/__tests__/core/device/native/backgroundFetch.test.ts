import {registerBackgroundFetch} from '@core/device/native/backgroundFetch';
import BackgroundFetch from 'react-native-background-fetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const {configure, finish, registerHeadlessTask} = jest.mocked(BackgroundFetch);
const reportError = jest.fn();

function registerCallbacks(runSync: () => Promise<void>) {
  jest.clearAllMocks();
  registerBackgroundFetch(runSync, {reportError});
  const [, onFetch, onTimeout] = configure.mock.lastCall!;
  return {
    onFetch,
    onTimeout,
    onHeadlessEvent: registerHeadlessTask.mock.lastCall![0],
  };
}

test('finishes a headless task only after the sync resolves', async () => {
  const runSync = jest.fn(async () => {});
  const task = registerCallbacks(runSync).onHeadlessEvent({
    taskId: 'task',
    timeout: false,
  });
  expect(runSync).toHaveBeenCalledTimes(1);
  expect(finish).not.toHaveBeenCalled();
  await task;
  expect(finish).toHaveBeenCalledWith('task');
});

test('reports a failed sync and still finishes the task', async () => {
  const error = new Error('sync failed');
  await registerCallbacks(() => Promise.reject(error)).onFetch('task');
  expect(reportError).toHaveBeenCalledWith(error);
  expect(finish).toHaveBeenCalledWith('task');
});

test('finishes a task that times out', () => {
  registerCallbacks(jest.fn()).onTimeout?.('task');
  expect(finish).toHaveBeenCalledWith('task');
});

test('a headless timeout finishes the task without another sync', async () => {
  const runSync = jest.fn();
  await registerCallbacks(runSync).onHeadlessEvent({
    taskId: 'task',
    timeout: true,
  });
  expect(runSync).not.toHaveBeenCalled();
  expect(finish).toHaveBeenCalledWith('task');
});
