import {useCollaboration} from '@features/collaborations';
import {useNavigation} from '@react-navigation/native';
import {QueryList} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBoardHomes} from '../../hooks/useBoardHomes';
import {HomeCard} from './HomeCard';

interface HomeListProps {
  collaborationId: string;
}

export function HomeList({collaborationId}: HomeListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'BoardSearch'>['navigation']>();
  const query = useBoardHomes(collaborationId);
  const otherMemberName =
    useCollaboration(collaborationId)?.otherMember.name ?? '';
  return (
    <QueryList
      query={query}
      items={
        query.data?.pages
          .flatMap(page => page.homes)
          .map(home => ({...home, id: home.listingId})) ?? []
      }
      emptyStatus={{
        icon: 'home-heart',
        title: t('board.homes.emptyTitle'),
        message: t('board.homes.emptyMessage'),
        action: {
          label: t('board.homes.browse'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Search'}),
        },
      }}
      renderItem={({item: home}) => (
        <HomeCard
          collaborationId={collaborationId}
          home={home}
          otherMemberName={otherMemberName}
        />
      )}
    />
  );
}
