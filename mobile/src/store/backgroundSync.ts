import {reportUnexpectedError, revokeSignedOutSessions} from '@core/api';
import {
  flushOfflineQueue,
  refreshCollaborations,
  refreshNotifications,
  sendReadCursors,
} from '@core/sync';
import type {Runtime} from './runtime';
import {selectStartupState} from './startupState';

function waitForStartup({store}: Runtime): Promise<void> {
  return new Promise(resolve => {
    function resolveIfStarted(): void {
      if (selectStartupState(store.getState()) !== 'loading') {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(resolveIfStarted);
    resolveIfStarted();
  });
}

/** One pass for a background fetch. It uses no timer and never rejects. */
export async function runBackgroundSync(runtime: Runtime): Promise<void> {
  await waitForStartup(runtime);
  const tasks = [revokeSignedOutSessions(runtime)];
  const sync = runtime.getSyncContext();
  if (sync) {
    // Cursors go first, so that nothing that was read offline is announced.
    const cursorsSent = sendReadCursors(sync);
    tasks.push(
      flushOfflineQueue(sync),
      cursorsSent.then(() => refreshNotifications(sync)),
      cursorsSent.then(() => refreshCollaborations(sync)),
    );
  }
  await Promise.all(
    tasks.map(task =>
      task.catch(error =>
        reportUnexpectedError(runtime.device.crashReporter, error),
      ),
    ),
  );
}
