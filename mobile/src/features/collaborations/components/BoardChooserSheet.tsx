import type {Collaboration} from '@porchnote/contracts';
import {Avatar, BottomSheet, ListRow} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useCollaborations} from '../hooks/useCollaborations';
import {hasRecipient} from '../utils/hasRecipient';

interface BoardChooserSheetProps {
  onChoose: (collaboration: Collaboration) => void;
  onClose: () => void;
}

export function BoardChooserSheet({
  onChoose,
  onClose,
}: BoardChooserSheetProps): ReactNode {
  const {t} = useTranslation();
  const {query, collaborations} = useCollaborations();
  return (
    <BottomSheet
      isVisible
      title={t('collaborations.chooseBoard')}
      onClose={onClose}>
      {/* Unlike FlashList, FlatList takes the height of its rows. */}
      <FlatList
        data={collaborations.filter(hasRecipient)}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onEndReached={() =>
          query.hasNextPage && query.fetchNextPage({cancelRefetch: false})
        }
        renderItem={({item}) => (
          <ListRow
            title={item.otherMember.name}
            aria-label={item.otherMember.name}
            leading={<Avatar name={item.otherMember.name} size={36} />}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </BottomSheet>
  );
}
