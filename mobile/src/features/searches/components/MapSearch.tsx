import {useDevice} from '@core/device';
import {ListingList, useUnconfiguredStatus} from '@features/listings';
import type {Place} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {Banner, Button, RefreshErrorBanner, Screen} from '@shared/components';
import {hashKey} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useSearchCriteria,
  type InitialSearch,
} from '../hooks/useSearchCriteria';
import {useSearchResults} from '../hooks/useSearchResults';
import {getNoMatchesStatus} from '../utils/emptyStatus';
import {CoveredView} from './CoveredView';
import {FilterButton} from './FilterButton';
import {HeaderSubtitle} from './HeaderSubtitle';
import {PlaceSearch} from './PlaceSearch';
import {ResultsMap} from './ResultsMap';
import {ViewToggle} from './ViewToggle';

interface MapSearchProps {
  initialSearch: InitialSearch;
}

export function MapSearch({initialSearch}: MapSearchProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {ListingMap} = useDevice();
  const hasMap = useUnconfiguredStatus() === null && ListingMap !== null;
  const [isListVisible, setIsListVisible] = useState(false);
  const {criteria, bbox, areaLabel, ...search} =
    useSearchCriteria(initialSearch);
  const {query, pins, listings, matchCount} = useSearchResults(criteria, bbox);
  const countText =
    matchCount === undefined
      ? !query.error && t('searches.searching')
      : t('searches.matchCount', {count: matchCount});

  function openPlace(place: Place): void {
    if (place.listingId) {
      navigation.navigate('Listing', {
        listingId: place.listingId,
        source: 'map',
      });
    } else {
      search.showPlace(place);
    }
  }

  function openEditor(): void {
    navigation.navigate('SavedSearchEditor', {
      filters: {...criteria.filters, bbox},
      areaLabel,
    });
  }

  const mapBanner =
    matchCount === 0 && !query.error ? (
      <Banner isFullWidth message={t('searches.noPins')} />
    ) : (
      <RefreshErrorBanner {...query} />
    );

  const list = (
    <>
      {!ListingMap && <Banner isFullWidth message={t('searches.noMap')} />}
      <ListingList
        key={hashKey([criteria])}
        query={query}
        listings={listings}
        source="results"
        emptyStatus={getNoMatchesStatus()}
      />
      {hasMap && (
        <ViewToggle targetView="map" onPress={() => setIsListVisible(false)} />
      )}
    </>
  );

  return (
    <Screen
      title={t('searches.title')}
      subtitle={<HeaderSubtitle parts={[countText, areaLabel]} />}
      offlineMessage={t('searches.offline')}
      headerActions={
        <Button
          variant="link"
          label={t('searches.saveSearch')}
          onPress={openEditor}
        />
      }>
      <PlaceSearch
        onPick={openPlace}
        trailing={
          <FilterButton
            filters={criteria.filters}
            onApply={search.setFilters}
          />
        }>
        <CoveredView cover={(isListVisible || !hasMap) && list}>
          {hasMap && (
            <ResultsMap
              ListingMap={ListingMap}
              pins={pins}
              listings={listings}
              filters={criteria.filters}
              cameraBox={search.cameraBox}
              onVisibleBoxChange={search.setVisibleBox}
              onMoveCamera={search.moveCamera}
              onShowList={() => setIsListVisible(true)}
              visibleBox={bbox}
              banner={mapBanner}
            />
          )}
        </CoveredView>
      </PlaceSearch>
    </Screen>
  );
}
