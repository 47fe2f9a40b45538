import {useEndpointMutation} from '@core/api';
import {setCurrentUser, useCurrentUser} from '@core/session';
import {endpoints, type NotificationSettings} from '@porchnote/contracts';
import {useToast} from '@shared/components';
import {useDispatch} from 'react-redux';

/** Returns a setting's value and setter. A change shows at once, and reverts with a message if it cannot be saved. */
export function useNotificationSetting(
  name: keyof NotificationSettings,
): [boolean, (isEnabled: boolean) => void] {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const savedValue = useCurrentUser().notificationSettings[name];
  const {mutate, isPending, variables} = useEndpointMutation(
    endpoints.updateCurrentUser,
    {
      // Changes in one scope are sent in order.
      scope: {id: 'notificationSettings'},
      onSuccess: user => dispatch(setCurrentUser(user)),
      onError: showError,
    },
  );
  const pendingValue = isPending
    ? variables.body.notificationSettings?.[name]
    : undefined;

  return [
    pendingValue ?? savedValue,
    isEnabled => mutate({body: {notificationSettings: {[name]: isEnabled}}}),
  ];
}
