import {
  Button,
  cardStyles,
  Glyph,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityLog} from '../components/ActivityLog';
import {ContactCard} from '../components/ContactCard';
import {PreferencesCard} from '../components/PreferencesCard';
import {useContact} from '../hooks/useContact';

export function ContactDetailScreen({
  navigation,
  route,
}: ScreenProps<'ContactDetail'>): ReactNode {
  const {contactId} = route.params;
  const {t} = useTranslation();
  const query = useContact(contactId);

  return (
    <Screen
      title={t('contacts.detailTitle')}
      headerActions={
        query.data && (
          <Button
            variant="link"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ContactEditor', {contactId})}
          />
        )
      }>
      <QueryView query={query}>
        {contact => (
          <ScrollContent>
            <ContactCard contact={contact} />
            <ListRow
              title={t('contacts.voiceNotes')}
              leading={<Glyph name="waveform" color="primary" />}
              trailing={<Glyph name="chevron-right" />}
              onPress={() => navigation.navigate('VoiceNotes', {contactId})}
              style={cardStyles.surface}
            />
            <PreferencesCard preferences={contact.preferences} />
            <ActivityLog contact={contact} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
