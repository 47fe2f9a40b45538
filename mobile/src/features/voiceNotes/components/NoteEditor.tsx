import {PreferenceFields} from '@features/contacts';
import {
  Button,
  Card,
  FormError,
  FormField,
  ScreenFooter,
  ScrollContent,
  ThemedText,
  UnsavedChangesGuard,
} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useNoteForm} from '../hooks/useNoteForm';
import type {DisplayedNote} from '../utils/displayedNote';
import {DeleteNoteDialog} from './DeleteNoteDialog';
import {NotePlayer} from './NotePlayer';
import {NoteStatus} from './NoteStatus';

// A longer transcript scrolls inside its field, so that the preferences stay near.
const TRANSCRIPT_LINE_COUNT = 10;

interface NoteEditorProps {
  note: DisplayedNote;
}

export function NoteEditor({note}: NoteEditorProps): ReactNode {
  const {t} = useTranslation();
  const {form, submitForm} = useNoteForm(note);
  const [isDeletionRequested, setIsDeletionRequested] = useState(false);
  const {isDirty, isSubmitting} = form.formState;
  const isEditable =
    note.state === 'done' || note.state === 'failed' || isDirty;

  return (
    <FormProvider {...form}>
      <ScrollContent hasStickyFooter>
        <NotePlayer note={note} onDelete={() => setIsDeletionRequested(true)} />
        <NoteStatus note={note} />
        {isEditable && (
          <>
            <Card>
              <FormField
                multiline
                numberOfLines={TRANSCRIPT_LINE_COUNT}
                control={form.control}
                name="transcript"
                label={t('voiceNotes.transcript')}
              />
            </Card>
            <Card title={t('contacts.preferences')}>
              <ThemedText variant="detail" color="textMuted">
                {t('voiceNotes.mergeHint')}
              </ThemedText>
              <PreferenceFields name="extracted" />
            </Card>
          </>
        )}
      </ScrollContent>
      {isEditable && (
        <ScreenFooter isSticky>
          <FormError control={form.control} />
          <Button
            label={t('voiceNotes.save')}
            isBusy={isSubmitting}
            onPress={() => submitForm()}
          />
        </ScreenFooter>
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={isDirty && !isSubmitting && !isDeletionRequested}
      />
      {isDeletionRequested && (
        <DeleteNoteDialog
          note={note}
          onCancel={() => setIsDeletionRequested(false)}
        />
      )}
    </FormProvider>
  );
}
