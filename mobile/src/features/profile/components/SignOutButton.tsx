import {signOut, useCurrentUser} from '@core/session';
import {selectHasDraftText, selectQueueEntries} from '@core/sync';
import {Button, ConfirmationDialog} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

/** Asks first if signing out would delete something that exists only on this phone. */
export function SignOutButton(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const userId = useCurrentUser().id;
  const unsentCount = useSelector(selectQueueEntries).length;
  const hasDraftText = useSelector(selectHasDraftText);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentData = unsentCount > 0 || hasDraftText;

  function endSession(): void {
    dispatch(signOut({userId}));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('profile.signOut')}
        onPress={() => (hasUnsentData ? setIsConfirming(true) : endSession())}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('profile.signOutTitle')}
          message={
            unsentCount > 0
              ? t('profile.unsentWarning', {count: unsentCount})
              : t('profile.draftWarning')
          }
          confirmLabel={t('profile.signOutAnyway')}
          onConfirm={endSession}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
