import {useCurrentUser} from '@core/session';
import {MAX_SEARCH_NAME_LENGTH} from '@porchnote/contracts';
import {
  Banner,
  Button,
  Card,
  FormField,
  Screen,
  ScrollContent,
  SwitchRow,
  UnsavedChangesGuard,
  ScreenFooter,
} from '@shared/components';
import {describeError} from '@shared/utils/describeError';
import type {ReactNode} from 'react';
import {FormProvider, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDeleteSearch} from '../hooks/useDeleteSearch';
import {useSavedSearchEditor} from '../hooks/useSavedSearchEditor';
import type {SavedSearchDraft} from '../utils/savedSearchForm';
import {AreaField} from './AreaField';
import {DeleteSearchButton} from './DeleteSearchButton';
import {FilterErrorBanner} from './FilterErrorBanner';
import {FilterFields} from './FilterFields';

interface SavedSearchEditorProps {
  draft: SavedSearchDraft;
}

export function SavedSearchEditor({draft}: SavedSearchEditorProps): ReactNode {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const {form, isSaving, ...editor} = useSavedSearchEditor(draft);
  const deletion = useDeleteSearch();
  const alertsField = useController({
    control: form.control,
    name: 'alertsOn',
  }).field;
  const isBoardCopy = Boolean(draft.collaborationId);

  return (
    <Screen
      title={t(
        draft.id ? 'searches.editor.editTitle' : 'searches.saved.create',
      )}
      headerActions={
        <Button
          variant="link"
          label={t('searches.editor.preview')}
          disabled={isSaving}
          onPress={() => editor.previewSearch()}
        />
      }>
      <FormProvider {...form}>
        <ScrollContent hasStickyFooter>
          {isBoardCopy && <Banner message={t('searches.editor.boardCopy')} />}
          <Card>
            <FormField
              control={form.control}
              name="name"
              label={t('searches.editor.name')}
              value={editor.name}
              maxLength={MAX_SEARCH_NAME_LENGTH}
              enterKeyHint="done"
            />
            <SwitchRow
              label={t('searches.editor.alerts')}
              hint={t(
                isBoardCopy && role === 'agent'
                  ? 'searches.editor.clientAlertsHint'
                  : 'searches.editor.alertsHint',
              )}
              value={alertsField.value}
              onValueChange={alertsField.onChange}
            />
          </Card>
          <AreaField />
          <Card>
            <FilterFields />
          </Card>
          {draft.id !== undefined && (
            <DeleteSearchButton
              savedSearchId={draft.id}
              isBoardCopy={isBoardCopy}
              deletion={deletion}
            />
          )}
        </ScrollContent>
      </FormProvider>
      <ScreenFooter
        isRow
        isSticky
        banners={
          <>
            {editor.saveError && (
              <Banner
                isFullWidth
                tone="error"
                message={describeError(editor.saveError)}
              />
            )}
            <FilterErrorBanner errors={form.formState.errors} />
          </>
        }>
        {!isBoardCopy && (
          <Button
            variant="secondary"
            label={t('searches.editor.share')}
            disabled={isSaving}
            style={styles.button}
            onPress={() => editor.shareSearch()}
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          style={styles.button}
          onPress={() => editor.saveSearch()}
        />
      </ScreenFooter>
      <UnsavedChangesGuard
        hasUnsavedChanges={
          form.formState.isDirty && !isSaving && !deletion.isDeleting
        }
      />
      {editor.boardChooserSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
