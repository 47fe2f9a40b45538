import {
  Camera,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import type {ListingMapProps} from '../views';
import {convertBoundsToBox, convertBoxToBounds} from './mapBounds';
import {MapMarker} from './MapMarker';

const CAMERA_ANIMATION_MS = 300;
const MAX_ZOOM_LEVEL = 19;

function MapboxMap({
  cameraBox,
  pins,
  selectedListingId,
  onVisibleBoxChange,
  onPinPress,
  onMapPress,
}: ListingMapProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const cameraStop = useMemo(
    () => ({bounds: convertBoxToBounds(cameraBox)}),
    [cameraBox],
  );

  // A bounds prop with equal values would not return the camera after a pan.
  useEffect(() => {
    cameraRef.current?.setCamera({
      ...cameraStop,
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [cameraStop]);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      onMapIdle={({properties}) =>
        onVisibleBoxChange(convertBoundsToBox(properties.bounds))
      }
      onPress={() => onMapPress()}>
      <Camera
        ref={cameraRef}
        defaultSettings={cameraStop}
        maxZoomLevel={MAX_ZOOM_LEVEL}
      />
      {pins.map(pin => (
        <MapMarker
          key={pin.listingId ?? `${pin.lng},${pin.lat}`}
          pin={pin}
          isSelected={
            pin.listingId !== null && pin.listingId === selectedListingId
          }
          onPress={onPinPress}
        />
      ))}
    </MapView>
  );
}

export function createListingMap(
  accessToken: string,
): ComponentType<ListingMapProps> {
  // Deferred to the first map, so that a background task does not start the SDK.
  let initialization: Promise<void> | undefined;

  return function ListingMap(props: ListingMapProps): ReactElement | null {
    const [isInitialized, setIsInitialized] = useState(false);

    // Android throws if a map view, which setTelemetryEnabled also creates, precedes the token.
    useEffect(() => {
      initialization ??= setAccessToken(accessToken).then(() =>
        setTelemetryEnabled(false),
      );
      initialization.then(() => setIsInitialized(true));
    }, []);

    return isInitialized ? <MapboxMap {...props} /> : null;
  };
}
