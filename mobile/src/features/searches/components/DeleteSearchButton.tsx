import {Button, ConfirmationDialog} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SearchDeletion} from '../hooks/useDeleteSearch';

interface DeleteSearchButtonProps {
  savedSearchId: string;
  isBoardCopy: boolean;
  deletion: SearchDeletion;
}

export function DeleteSearchButton({
  savedSearchId,
  isBoardCopy,
  deletion,
}: DeleteSearchButtonProps): ReactNode {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerLink"
        label={t('searches.editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('searches.editor.deleteTitle')}
          message={t(
            isBoardCopy
              ? 'searches.editor.deleteCopyMessage'
              : 'searches.editor.deleteMessage',
          )}
          confirmLabel={t('common.delete')}
          isBusy={deletion.isDeleting}
          error={deletion.error}
          onConfirm={() => deletion.deleteSearch(savedSearchId)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
