import type {Collaboration} from '@porchnote/contracts';
import {useCollaborations} from '@features/collaborations';
import {Button, ScreenFooter} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useBoardPosting} from '../hooks/useBoardPosting';
import type {ReactionTarget} from '../hooks/useReaction';
import {ReactionButtons} from './ReactionButtons';

export function ListingActionBar(target: ReactionTarget): ReactNode {
  const {t} = useTranslation();
  const {collaborations} = useCollaborations();
  const {requestBoard, postItem, boardChooserSheet} = useBoardPosting();
  const [isPosted, setIsPosted] = useState(false);
  const isOnOnlyBoard = isPosted && collaborations.length === 1;

  async function addToBoard(board: Collaboration): Promise<void> {
    setIsPosted(true);
    setIsPosted(
      await postItem(board, {kind: 'listing', listingId: target.listingId}),
    );
  }

  return (
    <ScreenFooter isRow>
      <ReactionButtons {...target} />
      <Button
        icon={isOnOnlyBoard ? 'check' : 'plus'}
        label={t(
          isOnOnlyBoard ? 'listings.board.isAdded' : 'listings.board.add',
        )}
        disabled={isOnOnlyBoard}
        style={styles.button}
        onPress={() => requestBoard(addToBoard)}
      />
      {boardChooserSheet}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});
