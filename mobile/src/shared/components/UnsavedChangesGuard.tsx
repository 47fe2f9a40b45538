import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationDialog} from './ConfirmationDialog';

interface UnsavedChangesGuardProps {
  /** Make it false while saving, so that the screen can close itself afterwards. */
  hasUnsavedChanges: boolean;
}

/** Asks before the back button or gesture discards what the user entered. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: UnsavedChangesGuardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <ConfirmationDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
