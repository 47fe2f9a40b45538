import {QueryView, Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ContactName} from '../components/ContactName';
import {NoteEditor} from '../components/NoteEditor';
import {RecorderPanel} from '../components/RecorderPanel';
import {useVoiceNote} from '../hooks/useVoiceNotes';

interface RecordedNoteProps {
  contactId: string;
  voiceNoteId: string;
}

function RecordedNote({contactId, voiceNoteId}: RecordedNoteProps): ReactNode {
  const query = useVoiceNote(contactId, voiceNoteId);
  return (
    <QueryView query={query}>{note => <NoteEditor note={note} />}</QueryView>
  );
}

export function VoiceNoteScreen({route}: ScreenProps<'VoiceNote'>): ReactNode {
  const {contactId, voiceNoteId} = route.params;
  const {t} = useTranslation();
  return (
    <Screen
      title={t('voiceNotes.title')}
      subtitle={<ContactName contactId={contactId} />}
      offlineMessage={t('voiceNotes.offline')}>
      {voiceNoteId ? (
        <RecordedNote contactId={contactId} voiceNoteId={voiceNoteId} />
      ) : (
        <RecorderPanel contactId={contactId} />
      )}
    </Screen>
  );
}
