import {
  selectBoardErrorCode,
  selectFailedEntries,
  type SyncState,
} from '@core/sync';
import {useCollaboration} from '@features/collaborations';
import {useMarkJoinNotificationRead} from '@features/notifications';
import {Screen, StatusView} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {BoardHeaderActions} from '../components/BoardHeaderActions';
import {BoardStatus} from '../components/BoardStatus';
import {Conversation} from '../components/Conversation';
import {HomesBar} from '../components/HomesBar';
import {MembershipBanner} from '../components/MembershipBanner';
import {useOpenBoard} from '../hooks/useOpenBoard';

export function BoardScreen({
  route,
  navigation,
}: ScreenProps<'Board'>): ReactNode {
  const {t} = useTranslation();
  const {collaborationId} = route.params;
  const collaboration = useCollaboration(collaborationId);
  const title = collaboration?.otherMember.name ?? t('board.title');
  const isDeleted = useSelector(
    (state: SyncState) =>
      selectBoardErrorCode(state, collaborationId) === 'not_found',
  );
  const hasUnsentEntries = useSelector((state: SyncState) =>
    selectFailedEntries(state).some(
      entry =>
        'collaborationId' in entry && entry.collaborationId === collaborationId,
    ),
  );
  useOpenBoard(collaborationId);
  useMarkJoinNotificationRead(collaborationId);

  if (isDeleted) {
    const unsentAction = {
      label: t('board.seeUnsent'),
      onPress: () => navigation.navigate('Unsent'),
    };
    return (
      <Screen title={title}>
        <StatusView
          icon="archive-off-outline"
          title={t('board.deletedTitle')}
          message={t('board.deletedMessage')}
          action={hasUnsentEntries ? unsentAction : undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={
        <BoardStatus
          collaborationId={collaborationId}
          isMuted={collaboration?.isMuted ?? false}
        />
      }
      headerActions={
        collaboration && <BoardHeaderActions collaboration={collaboration} />
      }
      // The subtitle shows the connection state; a banner would move the timeline.
      offlineMessage={null}>
      <HomesBar collaborationId={collaborationId} />
      {collaboration && <MembershipBanner collaboration={collaboration} />}
      <Conversation
        key={collaborationId}
        collaborationId={collaborationId}
        collaboration={collaboration}
      />
    </Screen>
  );
}
