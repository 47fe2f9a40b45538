import {
  UNPERSISTED_QUERY,
  useEndpointMutation,
  useEndpointQuery,
} from '@core/api';
import {endpoints, normalizeLine, type Place} from '@porchnote/contracts';
import {QueryView, SearchField, StatusView} from '@shared/components';
import {palette, space} from '@shared/constants/theme.config';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';
import {keepPreviousData} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {CoveredView} from './CoveredView';
import {PlaceList} from './PlaceList';

interface PlaceSuggestionsProps {
  query: string;
  onPick: (place: Place) => void;
}

function PlaceSuggestions({query, onPick}: PlaceSuggestionsProps): ReactNode {
  const {t} = useTranslation();
  const placesQuery = useEndpointQuery(
    endpoints.searchPlaces,
    {querystring: {query}},
    {
      ...UNPERSISTED_QUERY,
      enabled: query !== '',
      placeholderData: keepPreviousData,
    },
  );
  return (
    <QueryView query={placesQuery}>
      {({places}) =>
        places.length > 0 ? (
          <PlaceList places={places} onPick={onPick} />
        ) : (
          <StatusView
            icon="map-search-outline"
            title={t('searches.place.emptyTitle')}
            message={t('searches.place.emptyMessage')}
          />
        )
      }
    </QueryView>
  );
}

interface PlaceSearchProps {
  onPick: (place: Place) => void;
  /** A control beside the field. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The place box. Its suggestions cover `children` while it holds text. */
export function PlaceSearch({
  onPick,
  trailing,
  children,
}: PlaceSearchProps): ReactNode {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const query = normalizeLine(text);
  const debouncedQuery = useDebouncedValue(query);
  const placeLookup = useEndpointMutation(endpoints.searchPlaces);

  function pickPlace(place: Place): void {
    Keyboard.dismiss();
    setText('');
    onPick(place);
  }

  function pickBestMatch(): void {
    if (query !== '') {
      placeLookup.mutate(
        {querystring: {query}},
        {onSuccess: ({places: [place]}) => place && pickPlace(place)},
      );
    }
  }

  return (
    <>
      <View style={styles.bar}>
        <SearchField
          label={t('searches.place.label')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={pickBestMatch}
          style={styles.field}
        />
        {trailing}
      </View>
      <CoveredView
        cover={
          query !== '' && (
            <PlaceSuggestions query={debouncedQuery} onPick={pickPlace} />
          )
        }>
        {children}
      </CoveredView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  field: {flex: 1},
});
