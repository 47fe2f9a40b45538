import {useDevice} from '@core/device';
import {ScreenFooter, StatusView, useToast} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ManualEntryButton} from './ManualEntryButton';

interface ContactsPermissionPromptProps {
  isBlocked: boolean;
  onRequest: () => void;
}

export function ContactsPermissionPrompt({
  isBlocked,
  onRequest,
}: ContactsPermissionPromptProps): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const {showError} = useToast();
  return (
    <>
      <StatusView
        icon="contacts-outline"
        title={t('contacts.permissionTitle')}
        message={t('contacts.permissionMessage')}
        action={
          isBlocked
            ? {
                label: t('common.openSettings'),
                onPress: () => permissions.openSettings().catch(showError),
              }
            : {label: t('contacts.allowAccess'), onPress: onRequest}
        }
      />
      <ScreenFooter>
        <ManualEntryButton />
      </ScreenFooter>
    </>
  );
}
