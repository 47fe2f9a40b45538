import {editItem, useSync, type TimelineItem} from '@core/sync';
import {describeItem} from '@features/collaborations';
import {UnsavedChangesGuard, useToast} from '@shared/components';
import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {ComposerCard} from './ComposerCard';
import {ComposerMode} from './ComposerMode';

interface EditComposerProps {
  item: TimelineItem;
  inputRef: Ref<TextInput>;
  onClose: () => void;
}

/** Holds its own text, so the board's draft is unchanged afterwards. */
export function EditComposer({
  item,
  inputRef,
  onClose,
}: EditComposerProps): ReactNode {
  const {t} = useTranslation();
  const sync = useSync();
  const {showError} = useToast();
  const originalText = item.text ?? '';
  const [text, setText] = useState(originalText);
  const isChanged = text.trim() !== originalText;
  const isCaption = item.kind !== 'message' && item.kind !== 'note';

  function saveEdit(): void {
    editItem(
      sync,
      {collaborationId: item.collaborationId, itemId: item.id},
      text,
    ).then(onClose, showError);
  }

  return (
    <ComposerCard
      isEditing
      inputRef={inputRef}
      label={t(
        isCaption ? 'board.composer.caption' : 'board.composer.editField',
      )}
      text={text}
      canSubmit={isCaption || text.trim() !== ''}
      onChangeText={setText}
      onSubmit={isChanged ? saveEdit : onClose}>
      <ComposerMode
        icon="pencil"
        title={t('board.composer.editTitle')}
        detail={describeItem(item)}
        cancelLabel={t('board.composer.cancelEdit')}
        onCancel={onClose}
      />
      <UnsavedChangesGuard hasUnsavedChanges={isChanged} />
    </ComposerCard>
  );
}
