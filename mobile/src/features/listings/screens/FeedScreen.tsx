import {useNavigation} from '@react-navigation/native';
import {Screen} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListingList} from '../components/ListingList';
import {useFeed} from '../hooks/useFeed';

export function FeedScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query, listings, hasNoBoard} = useFeed();
  const nextStep = hasNoBoard
    ? {
        message: t('listings.feed.noBoardMessage'),
        action: {
          label: t('listings.feed.pasteInvite'),
          onPress: () => navigation.navigate('JoinInvite'),
        },
      }
    : {
        message: t('listings.feed.emptyMessage'),
        action: {
          label: t('listings.feed.browse'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Search'}),
        },
      };

  return (
    <Screen title={t('listings.feed.title')}>
      <ListingList
        query={query}
        listings={listings}
        source="feed"
        emptyStatus={{
          icon: 'home-heart',
          title: t('listings.feed.emptyTitle'),
          ...nextStep,
        }}
      />
    </Screen>
  );
}
