import {useCurrentUser} from '@core/session';
import {sendItem, useSync, type ItemContent} from '@core/sync';
import {useBoardChooser, useCollaborations} from '@features/collaborations';
import type {Collaboration} from '@porchnote/contracts';
import {useToast} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface BoardPosting {
  /** Tells a user who has no board how to get one, instead of calling back. */
  requestBoard: (onChosen: (board: Collaboration) => void) => void;
  /** Shows the outcome, and resolves whether the item was queued. */
  postItem: (board: Collaboration, content: ItemContent) => Promise<boolean>;
  boardChooserSheet: ReactNode;
}

/** With `collaborationId`, that board is used without asking. */
export function useBoardPosting(collaborationId?: string): BoardPosting {
  const {t} = useTranslation();
  const sync = useSync();
  const {role} = useCurrentUser();
  const {showToast, showError} = useToast();
  const {collaborations} = useCollaborations();
  const {chooseBoard, boardChooserSheet} = useBoardChooser();

  function requestBoard(onChosen: (board: Collaboration) => void): void {
    const namedBoard = collaborations.find(({id}) => id === collaborationId);
    if (namedBoard) {
      onChosen(namedBoard);
    } else {
      chooseBoard(board =>
        board
          ? onChosen(board)
          : showToast(t(`listings.board.missing.${role}`)),
      );
    }
  }

  async function postItem(
    board: Collaboration,
    content: ItemContent,
  ): Promise<boolean> {
    try {
      await sendItem(sync, board.id, content);
      showToast(t('listings.board.added', {name: board.otherMember.name}));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return {requestBoard, postItem, boardChooserSheet};
}
