import {useApi} from '@core/api';
import {selectSessionToken, signOut, useCurrentUser} from '@core/session';
import {endpoints} from '@porchnote/contracts';
import {Button, ConfirmationDialog} from '@shared/components';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

export function DeleteAccountButton(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const userId = useCurrentUser().id;
  const [isConfirming, setIsConfirming] = useState(false);
  const api = useApi();
  const sessionToken = useSelector(selectSessionToken);
  const {mutate, reset, isPending, error} = useMutation({
    // The deletion ends the session, possibly before its response arrives; that response must still be handled.
    mutationFn: () =>
      api.callWithToken(endpoints.deleteCurrentUser, sessionToken),
    onSuccess: () => dispatch(signOut({userId})),
  });

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        variant="dangerLink"
        label={t('profile.deleteAccount')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('profile.deleteTitle')}
          message={t('profile.deleteMessage')}
          confirmLabel={t('profile.deleteConfirm')}
          isBusy={isPending}
          error={error}
          onConfirm={mutate}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
