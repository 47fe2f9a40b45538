import {useDevice, type PermissionState} from '@core/device';
import {useCallback, useEffect, useState} from 'react';

interface ContactsPermission {
  /** Null until the user has answered. */
  permission: PermissionState | null;
  requestPermission: () => void;
}

/** Asks on mount, and notices access that the user grants in Settings. */
export function useContactsPermission(): ContactsPermission {
  const {permissions, lifecycle} = useDevice();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  const requestPermission = useCallback(() => {
    permissions
      .requestPermission('contacts')
      .then(setPermission, () => setPermission('denied'));
  }, [permissions]);

  useEffect(() => {
    requestPermission();
    return lifecycle.onChange(async isActive => {
      const state = isActive && (await permissions.checkPermission('contacts'));
      // A refusal is ignored, because Android's check reports a blocked permission as denied.
      if (state === 'granted' || state === 'limited') {
        setPermission(state);
      }
    });
  }, [lifecycle, permissions, requestPermission]);

  return {permission, requestPermission};
}
