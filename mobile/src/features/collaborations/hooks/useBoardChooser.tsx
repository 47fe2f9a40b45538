import {flattenCollaborations} from '@core/sync';
import type {Collaboration} from '@porchnote/contracts';
import {useToast} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {BoardChooserSheet} from '../components/BoardChooserSheet';
import {hasRecipient} from '../utils/hasRecipient';
import {useCollaborations} from './useCollaborations';

type ChoiceListener = (collaboration: Collaboration | null) => void;

interface BoardChooser {
  /** Calls back at once with the only board, or with null if there is none; otherwise opens the sheet. */
  chooseBoard: (onChosen: ChoiceListener) => void;
  boardChooserSheet: ReactNode;
}

export function useBoardChooser(): BoardChooser {
  const {query} = useCollaborations();
  const {showError} = useToast();
  const [request, setRequest] = useState<{onChosen: ChoiceListener} | null>(
    null,
  );

  async function chooseBoard(onChosen: ChoiceListener): Promise<void> {
    const {data, error} = query.data ? query : await query.refetch();
    const collaborations = flattenCollaborations(data).filter(hasRecipient);
    if (!data) {
      showError(error);
    } else if (collaborations.length > 1) {
      setRequest({onChosen});
    } else {
      onChosen(collaborations[0] ?? null);
    }
  }

  return {
    chooseBoard,
    boardChooserSheet: request && (
      <BoardChooserSheet
        onChoose={collaboration => {
          setRequest(null);
          request.onChosen(collaboration);
        }}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
