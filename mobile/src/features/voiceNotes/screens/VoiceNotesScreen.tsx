import {
  Avatar,
  cardStyles,
  FloatingAddButton,
  ListRow,
  QueryList,
  Screen,
  ThemedText,
} from '@shared/components';
import {useToday} from '@shared/hooks/useToday';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ContactName} from '../components/ContactName';
import {NoteStateTag} from '../components/NoteStateTag';
import {useVoiceNotes} from '../hooks/useVoiceNotes';
import {formatDuration, formatRecordingTime} from '../utils/format';

export function VoiceNotesScreen({
  navigation,
  route,
}: ScreenProps<'VoiceNotes'>): ReactNode {
  const {contactId} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const query = useVoiceNotes(contactId);
  const recordAction = {
    label: t('contacts.recordVoiceNote'),
    onPress: () => navigation.navigate('VoiceNote', {contactId}),
  };

  return (
    <Screen
      title={t('contacts.voiceNotes')}
      subtitle={<ContactName contactId={contactId} />}
      offlineMessage={t('voiceNotes.offline')}>
      <QueryList
        query={query}
        items={query.data ?? []}
        renderItem={({item}) => (
          <ListRow
            title={formatRecordingTime(item.createdAt, today)}
            subtitle={item.transcript}
            leading={<Avatar icon="waveform" />}
            trailing={
              <ThemedText variant="detail" color="textMuted">
                {formatDuration(item.durationSec)}
              </ThemedText>
            }
            onPress={() =>
              navigation.navigate('VoiceNote', {
                contactId,
                voiceNoteId: item.id,
              })
            }
            style={cardStyles.surface}>
            {item.state !== 'done' && <NoteStateTag state={item.state} />}
          </ListRow>
        )}
        emptyStatus={{
          icon: 'microphone-outline',
          title: t('voiceNotes.emptyTitle'),
          message: t('voiceNotes.emptyMessage'),
          action: recordAction,
        }}
      />
      {query.data?.length !== 0 && <FloatingAddButton {...recordAction} />}
    </Screen>
  );
}
