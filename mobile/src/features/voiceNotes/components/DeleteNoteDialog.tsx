import {useSync} from '@core/sync';
import {useNavigation} from '@react-navigation/native';
import {ConfirmationDialog} from '@shared/components';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteNote} from '../services/noteCommands';
import type {DisplayedNote} from '../utils/displayedNote';

interface DeleteNoteDialogProps {
  note: DisplayedNote;
  onCancel: () => void;
}

export function DeleteNoteDialog({
  note,
  onCancel,
}: DeleteNoteDialogProps): ReactNode {
  const {t} = useTranslation();
  const sync = useSync();
  const navigation = useNavigation();
  const {mutate, isPending, error} = useMutation({
    mutationFn: () => deleteNote(sync, note),
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });
  return (
    <ConfirmationDialog
      title={t('voiceNotes.deleteTitle')}
      message={t('voiceNotes.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={isPending}
      error={error}
      onConfirm={mutate}
      onCancel={onCancel}
    />
  );
}
