import {updateDraft, useSync, type TimelineItem} from '@core/sync';
import type {SheetAction} from '@shared/components';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

interface ItemActions {
  getWriteActions: (item: TimelineItem) => SheetAction[];
  itemToEdit: TimelineItem | null;
  itemToDelete: TimelineItem | null;
  closeEditor: () => void;
  closeDeleteDialog: () => void;
}

/** Reply, Edit and Delete, each for the items that allow it. */
export function useItemActions(focusComposer: () => void): ItemActions {
  const {t} = useTranslation();
  const sync = useSync();
  const [itemToEdit, setItemToEdit] = useState<TimelineItem | null>(null);
  const [itemToDelete, setItemToDelete] = useState<TimelineItem | null>(null);
  const isEditing = itemToEdit !== null;

  const getWriteActions = useCallback(
    (item: TimelineItem) => {
      const actions: SheetAction[] = [];
      const isOwn = item.authorId === sync.userId;
      // Either action would replace the text that is being edited.
      if (!isEditing && canReplyTo(item)) {
        actions.push({
          label: t('board.item.reply'),
          icon: 'reply-outline',
          onPress() {
            updateDraft(sync, item.collaborationId, {replyToItemId: item.id});
            focusComposer();
          },
        });
      }
      if (!isEditing && isOwn && (item.text !== null || item.media)) {
        actions.push({
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress() {
            setItemToEdit(item);
            focusComposer();
          },
        });
      }
      if (isOwn) {
        actions.push({
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => setItemToDelete(item),
        });
      }
      return actions;
    },
    [t, sync, isEditing, focusComposer],
  );

  return {
    getWriteActions,
    itemToEdit,
    itemToDelete,
    closeEditor: () => setItemToEdit(null),
    closeDeleteDialog: () => setItemToDelete(null),
  };
}

/** A reply must reach the server after its original. It would overtake an upload or a failed send. */
function canReplyTo({sequenceNumber, queueEntry}: TimelineItem): boolean {
  return (
    sequenceNumber !== null ||
    !(queueEntry?.attachment || queueEntry?.failureCode)
  );
}
