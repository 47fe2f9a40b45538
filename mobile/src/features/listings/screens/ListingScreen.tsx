import {QueryView, Screen, StatusView} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListingDetails} from '../components/ListingDetails';
import {ShareButton} from '../components/ShareButton';
import {useListing} from '../hooks/useListing';
import {useListingActivity} from '../hooks/useListingActivity';

export function ListingScreen({route}: ScreenProps<'Listing'>): ReactNode {
  const {t} = useTranslation();
  const {listingId, ...origin} = route.params;
  const query = useListing(listingId);
  const recordActivity = useListingActivity(listingId, origin.collaborationId);

  useEffect(() => recordActivity('view'), [recordActivity]);

  return (
    <Screen
      title={query.data?.address.split(',')[0] ?? t('listings.detail.title')}
      headerActions={
        query.data && (
          <ShareButton
            listing={query.data}
            onShared={() => recordActivity('share')}
          />
        )
      }>
      <QueryView query={query}>
        {listing =>
          listing ? (
            <ListingDetails listing={listing} {...origin} />
          ) : (
            <StatusView
              icon="home-off-outline"
              title={t('listings.unavailableTitle')}
              message={t('listings.unavailableMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
