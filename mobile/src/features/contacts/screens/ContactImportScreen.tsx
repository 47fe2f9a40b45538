import {LoadingView, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AddressBookPicker} from '../components/AddressBookPicker';
import {ContactsPermissionPrompt} from '../components/ContactsPermissionPrompt';
import {ImportSummary} from '../components/ImportSummary';
import {useContactImport} from '../hooks/useContactImport';
import {useContactsPermission} from '../hooks/useContactsPermission';

export function ContactImportScreen({
  navigation,
}: ScreenProps<'ContactImport'>): ReactNode {
  const {t} = useTranslation();
  const {permission, requestPermission} = useContactsPermission();
  const contactImport = useContactImport();
  const report = contactImport.submission.data;

  function renderContent(): ReactNode {
    if (report) {
      return (
        <ImportSummary
          report={report}
          onDone={() => navigation.popTo('Tabs', {screen: 'Contacts'})}
        />
      );
    }
    switch (permission) {
      case null:
        return <LoadingView />;
      case 'denied':
      case 'blocked':
        return (
          <ContactsPermissionPrompt
            isBlocked={permission === 'blocked'}
            onRequest={requestPermission}
          />
        );
      default:
        return (
          <AddressBookPicker
            isLimited={permission === 'limited'}
            {...contactImport}
          />
        );
    }
  }

  return (
    <Screen
      title={t('contacts.importTitle')}
      offlineMessage={t('contacts.importOffline')}>
      {renderContent()}
    </Screen>
  );
}
