import {closeBoard, openBoard, useSync, type SyncContext} from '@core/sync';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';

const PERMISSION_CACHE_KEY = 'hasRequestedNotificationPermission';

async function requestNotificationPermissionOnce({
  storage,
  device,
}: SyncContext): Promise<void> {
  if (!(await storage.readCache<boolean>(PERMISSION_CACHE_KEY))) {
    await storage.writeCache(PERMISSION_CACHE_KEY, true);
    await device.permissions.requestPermission('notifications');
  }
}

/** Makes this the sync engine's open board while its screen is focused. */
export function useOpenBoard(collaborationId: string): void {
  const sync = useSync();
  // sync.dispatch would throw in the cleanup that follows a sign-out.
  const dispatch = useDispatch();

  useFocusEffect(
    useCallback(() => {
      dispatch(openBoard(collaborationId));
      return () => dispatch(closeBoard(collaborationId));
    }, [dispatch, collaborationId]),
  );

  useEffect(() => {
    requestNotificationPermissionOnce(sync).catch(sync.reportError);
  }, [sync]);
}
