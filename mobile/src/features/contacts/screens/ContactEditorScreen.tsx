import {QueryView, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ContactForm} from '../components/ContactForm';
import {useContact} from '../hooks/useContact';

interface StoredContactFormProps {
  contactId: string;
}

function StoredContactForm({contactId}: StoredContactFormProps): ReactNode {
  const query = useContact(contactId);
  return (
    <QueryView query={query}>
      {contact => <ContactForm contact={contact} />}
    </QueryView>
  );
}

export function ContactEditorScreen({
  route,
}: ScreenProps<'ContactEditor'>): ReactNode {
  const {t} = useTranslation();
  const contactId = route.params?.contactId;
  return (
    <Screen
      title={t(contactId ? 'contacts.editTitle' : 'contacts.newTitle')}
      offlineMessage={t('common.saveOffline')}>
      {contactId ? (
        <StoredContactForm contactId={contactId} />
      ) : (
        <ContactForm />
      )}
    </Screen>
  );
}
