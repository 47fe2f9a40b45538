import type {QueueEntry} from '@core/sync';
import {useCollaborations} from '@features/collaborations';
import {Card, ThemedText} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {useToday} from '@shared/hooks/useToday';
import {formatTimeOrDay} from '@shared/utils/formatDate';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FailedEntryNotice} from './FailedEntryNotice';

interface UnsentEntryCardProps {
  entry: QueueEntry;
}

function getEntryText(entry: QueueEntry): string | null | undefined {
  if (entry.type === 'send') {
    return entry.content.text;
  }
  return entry.type === 'edit' ? entry.text : null;
}

export function UnsentEntryCard({entry}: UnsentEntryCardProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const name = useCollaborations().collaborations.find(
    ({id}) => 'collaborationId' in entry && id === entry.collaborationId,
  )?.otherMember.name;
  const text = getEntryText(entry);
  const details = [
    t(
      `board.unsent.types.${entry.type === 'send' ? entry.content.kind : entry.type}`,
    ),
    name && t('board.unsent.recipient', {name}),
    formatTimeOrDay(entry.createdAt, today),
  ];

  return (
    <Card style={styles.card}>
      <ThemedText variant="label" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </ThemedText>
      {entry.type === 'send' && entry.attachment && (
        <ThemedText variant="strong">{entry.attachment.fileName}</ThemedText>
      )}
      {text ? <ThemedText numberOfLines={8}>{text}</ThemedText> : null}
      <FailedEntryNotice entry={entry} text={text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingBottom: space.xs},
});
