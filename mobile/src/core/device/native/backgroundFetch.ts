import BackgroundFetch from 'react-native-background-fetch';
import type {CrashReporter} from '../crashReporter';

const FETCH_INTERVAL_MINUTES = 15;

function finishTask(taskId: string): void {
  BackgroundFetch.finish(taskId);
}

/** Call while the bundle loads: Android starts the headless task without a React tree. */
export function registerBackgroundFetch(
  runSync: () => Promise<void>,
  crashReporter: CrashReporter,
): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await runSync();
    } catch (error) {
      crashReporter.reportError(error);
    }
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    runTask,
    finishTask,
  ).catch(() => {
    // iOS rejects when the user has turned Background App Refresh off.
  });
}
