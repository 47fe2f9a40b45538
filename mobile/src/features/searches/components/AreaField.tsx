import {UNPERSISTED_QUERY, useEndpointQuery} from '@core/api';
import {endpoints} from '@porchnote/contracts';
import {
  BottomSheet,
  cardStyles,
  Glyph,
  ListRow,
  ThemedText,
} from '@shared/components';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SavedSearchFormValues, SearchArea} from '../utils/savedSearchForm';
import {PlaceList} from './PlaceList';
import {PlaceSearch} from './PlaceSearch';

interface AreaPickerProps {
  onPick: (area: SearchArea) => void;
}

function AreaPicker({onPick}: AreaPickerProps): ReactNode {
  const {t} = useTranslation();
  const {data} = useEndpointQuery(
    endpoints.searchPlaces,
    {querystring: {}},
    UNPERSISTED_QUERY,
  );
  return (
    <PlaceSearch onPick={onPick}>
      <ListRow
        title={t('searches.area.anywhere')}
        leading={<Glyph name="earth" color="primary" />}
        onPress={() => onPick({bbox: null, label: null})}
      />
      <PlaceList places={data?.places ?? []} onPick={onPick} />
    </PlaceSearch>
  );
}

export function AreaField(): ReactNode {
  const {t} = useTranslation();
  const {field} = useController<SavedSearchFormValues, 'area'>({name: 'area'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const areaName =
    field.value.label ??
    t(field.value.bbox ? 'searches.area.unnamed' : 'searches.area.anywhere');

  function pickArea({bbox, label}: SearchArea): void {
    setIsPickerOpen(false);
    field.onChange({bbox, label});
  }

  return (
    <>
      <ListRow
        title={areaName}
        aria-label={t('searches.area.label', {areaName})}
        leading={<Glyph name="map-marker-outline" color="primary" />}
        trailing={
          <ThemedText variant="label" color="primary">
            {t('searches.area.change')}
          </ThemedText>
        }
        style={cardStyles.surface}
        onPress={() => setIsPickerOpen(true)}
      />
      <BottomSheet
        isFullHeight
        isVisible={isPickerOpen}
        title={t('searches.area.choose')}
        onClose={() => setIsPickerOpen(false)}>
        <AreaPicker onPick={pickArea} />
      </BottomSheet>
    </>
  );
}
