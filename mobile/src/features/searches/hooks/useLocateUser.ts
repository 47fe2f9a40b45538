import {useDevice, type Coordinates} from '@core/device';
import {useToast} from '@shared/components';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

interface UserLocator {
  locateUser: () => void;
  isLocating: boolean;
  /** The permission can only be granted in Settings. */
  isBlocked: boolean;
  dismissBlocked: () => void;
}

export function useLocateUser(
  onLocated: (position: Coordinates) => void,
): UserLocator {
  const {t} = useTranslation();
  const device = useDevice();
  const {showToast, showError} = useToast();
  const mutation = useMutation({
    async mutationFn() {
      const permission = await device.permissions.requestPermission('location');
      if (permission === 'denied' || permission === 'blocked') {
        return permission;
      }
      return (await device.location.getPosition()) ?? 'unavailable';
    },
    onSuccess(outcome) {
      if (typeof outcome === 'object') {
        onLocated(outcome);
      } else if (outcome !== 'blocked') {
        showToast(t(`searches.position.${outcome}`));
      }
    },
    onError: showError,
  });

  return {
    locateUser: () => mutation.mutate(),
    isLocating: mutation.isPending,
    isBlocked: mutation.data === 'blocked',
    dismissBlocked: mutation.reset,
  };
}
