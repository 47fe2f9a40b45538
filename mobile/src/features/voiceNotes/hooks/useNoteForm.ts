import {useSync} from '@core/sync';
import {createPreferenceValues} from '@features/contacts';
import {zodResolver} from '@hookform/resolvers/zod';
import {voiceNoteTextSchema} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {useToast} from '@shared/components';
import {setFormError} from '@shared/utils/formErrors';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {saveNote, type NoteText} from '../services/noteCommands';
import type {DisplayedNote} from '../utils/displayedNote';

interface NoteForm {
  form: UseFormReturn<NoteText>;
  submitForm: () => void;
}

export function useNoteForm(note: DisplayedNote): NoteForm {
  const {t} = useTranslation();
  const sync = useSync();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const form = useForm<NoteText>({
    resolver: zodResolver(voiceNoteTextSchema),
    values: {
      transcript: note.transcript ?? '',
      extracted: createPreferenceValues(note.entry ? null : note.extracted),
    },
    // A transcription that arrives later fills only the fields that the user has not changed.
    resetOptions: {keepDirtyValues: true},
  });

  const submitForm = form.handleSubmit(async text => {
    try {
      await saveNote(sync, note.id, text);
      showToast(t('voiceNotes.saved'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setFormError(form, error);
    }
  });
  return {form, submitForm};
}
