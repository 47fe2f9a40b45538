import {useCurrentUser} from '@core/session';
import type {Collaboration} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {FloatingAddButton, QueryList, Screen} from '@shared/components';
import {useToday} from '@shared/hooks/useToday';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CollaborationRow} from '../components/CollaborationRow';
import {DeleteCollaborationDialog} from '../components/DeleteCollaborationDialog';
import {NewCollaborationSheet} from '../components/NewCollaborationSheet';
import {NotificationsButton} from '../components/NotificationsButton';
import {UnsentBanner} from '../components/UnsentBanner';
import {useCollaborations} from '../hooks/useCollaborations';

export function CollaborationsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const today = useToday();
  const {query, collaborations} = useCollaborations();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [deletionTarget, setDeletionTarget] = useState<Collaboration | null>(
    null,
  );
  const addAction =
    role === 'agent'
      ? {
          label: t('collaborations.inviteClient'),
          onPress: () => setIsSheetVisible(true),
        }
      : {
          label: t('collaborations.pasteInvite'),
          onPress: () => navigation.navigate('JoinInvite'),
        };

  return (
    <Screen
      title={t('collaborations.title')}
      headerActions={<NotificationsButton />}>
      <UnsentBanner />
      <QueryList
        query={query}
        items={collaborations}
        renderItem={({item}) => (
          <CollaborationRow
            collaboration={item}
            today={today}
            onDelete={role === 'agent' ? setDeletionTarget : undefined}
          />
        )}
        emptyStatus={{
          icon: 'forum-outline',
          title: t(`collaborations.${role}EmptyTitle`),
          message: t(`collaborations.${role}EmptyMessage`),
          action: addAction,
        }}
      />
      {collaborations.length > 0 && <FloatingAddButton {...addAction} />}
      <NewCollaborationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
      {deletionTarget && (
        <DeleteCollaborationDialog
          collaboration={deletionTarget}
          onClose={() => setDeletionTarget(null)}
        />
      )}
    </Screen>
  );
}
