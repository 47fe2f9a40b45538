import {useSync} from '@core/sync';
import {endpoints, type Collaboration} from '@porchnote/contracts';
import {ConfirmationDialog} from '@shared/components';
import {ignoreErrorCode} from '@shared/utils/CodedError';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {refreshMemberships} from '../services/refreshMemberships';

interface DeleteCollaborationDialogProps {
  collaboration: Collaboration;
  onClose: () => void;
}

export function DeleteCollaborationDialog({
  collaboration: {id, otherMember},
  onClose,
}: DeleteCollaborationDialogProps): ReactNode {
  const {t} = useTranslation();
  const sync = useSync();
  const deletion = useMutation({
    async mutationFn() {
      // An earlier attempt may have succeeded although its response was lost.
      await sync.api
        .callEndpoint(endpoints.deleteCollaboration, {
          params: {collaborationId: id},
        })
        .catch(ignoreErrorCode('not_found'));
      await refreshMemberships(sync);
    },
  });

  return (
    <ConfirmationDialog
      title={t('collaborations.deleteTitle')}
      message={t('collaborations.deleteMessage', {name: otherMember.name})}
      confirmLabel={t('common.delete')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, {onSuccess: onClose})}
      onCancel={onClose}
    />
  );
}
