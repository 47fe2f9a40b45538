import type {ListingMapProps} from '@core/device';
import {formatCompactNumber, formatCompactPrice} from '@features/listings';
import type {
  BoundingBox,
  Listing,
  ListingFilters,
  MapPin,
} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getClusterCameraBox, getNearbyBox} from '../utils/mapGeometry';
import {mergeOverlappingPins, type MapSize} from '../utils/mergePins';
import {LocateButton} from './LocateButton';
import {PinCard} from './PinCard';
import {ViewToggle} from './ViewToggle';

interface ResultsMapProps extends Pick<
  ListingMapProps,
  'cameraBox' | 'onVisibleBoxChange'
> {
  ListingMap: ComponentType<ListingMapProps>;
  visibleBox: BoundingBox;
  pins: MapPin[];
  listings: Listing[];
  filters: ListingFilters;
  onMoveCamera: (bbox: BoundingBox) => void;
  onShowList: () => void;
  /** Drawn over the map: resizing the map for it would change the visible box and start another request. */
  banner: ReactNode;
}

function formatPinLabel({listingId, listingCount, price}: MapPin): string {
  return listingId === null
    ? formatCompactNumber(listingCount)
    : formatCompactPrice(price);
}

export function ResultsMap({
  ListingMap,
  visibleBox,
  banner,
  pins,
  listings,
  filters,
  onMoveCamera,
  onShowList,
  ...mapProps
}: ResultsMapProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [pressedListingId, setPressedListingId] = useState<string | null>(null);
  const selectedListingId = pins.some(pin => pin.listingId === pressedListingId)
    ? pressedListingId
    : null;
  const [mapSize, setMapSize] = useState<MapSize>(useWindowDimensions());
  const labeledPins = useMemo(
    () =>
      mergeOverlappingPins(pins, visibleBox, mapSize).map(pin => ({
        ...pin,
        label: formatPinLabel(pin),
      })),
    [pins, visibleBox, mapSize],
  );

  function openCluster({bbox, listingCount}: MapPin): void {
    const cameraBox = getClusterCameraBox(bbox);
    if (cameraBox) {
      onMoveCamera(cameraBox);
    } else {
      navigation.navigate('SearchResults', {
        title: t('searches.homesHere', {count: listingCount}),
        filters: {...filters, bbox},
      });
    }
  }

  function selectPin(pin: MapPin): void {
    setPressedListingId(pin.listingId);
    if (pin.listingId === null) {
      openCluster(pin);
    }
  }

  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={event => setMapSize(event.nativeEvent.layout)}>
        <ListingMap
          {...mapProps}
          pins={labeledPins}
          selectedListingId={selectedListingId}
          onPinPress={selectPin}
          onMapPress={() => setPressedListingId(null)}
        />
      </View>
      {banner}
      <LocateButton
        onLocated={position => onMoveCamera(getNearbyBox(position))}
      />
      {selectedListingId === null ? (
        <ViewToggle targetView="list" onPress={onShowList} />
      ) : (
        <PinCard
          listingId={selectedListingId}
          placeholder={listings.find(({id}) => id === selectedListingId)}
          onClose={() => setPressedListingId(null)}
        />
      )}
    </>
  );
}
