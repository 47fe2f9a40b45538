import type {ListingMapProps} from '@core/device';
import {i18n} from '@shared/i18n';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PointerEvent,
  type ReactNode,
} from 'react';
import {BaseMap} from './BaseMap';
import {
  fitCamera,
  getVisibleBox,
  moveCamera,
  projectPoint,
  zoomCamera,
  type Camera,
} from './mapProjection';

const IDLE_DELAY_MS = 150;

export function ListingMap({
  cameraBox,
  pins,
  selectedListingId,
  onVisibleBoxChange,
  onPinPress,
  onMapPress,
}: ListingMapProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const wasDraggedRef = useRef(false);
  const [camera, setCamera] = useState<Camera>(() =>
    fitCamera(cameraBox, innerWidth, innerHeight),
  );
  const reportVisibleBox = useEffectEvent(onVisibleBoxChange);

  useEffect(() => {
    // A map on a hidden screen has no size.
    const {clientWidth, clientHeight} = containerRef.current!;
    setCamera(
      fitCamera(
        cameraBox,
        clientWidth || innerWidth,
        clientHeight || innerHeight,
      ),
    );
  }, [cameraBox]);

  useEffect(() => {
    const timer = setTimeout(
      () => reportVisibleBox(getVisibleBox(camera)),
      IDLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [camera]);

  function dragMap({buttons, movementX, movementY}: PointerEvent): void {
    if (buttons > 0) {
      wasDraggedRef.current = true;
      setCamera(current => moveCamera(current, -movementX, -movementY));
    }
  }

  return (
    <div ref={containerRef} className="map fill" data-testid="listing-map">
      <svg
        aria-hidden
        className="fill"
        onPointerDown={({currentTarget, pointerId}) => {
          wasDraggedRef.current = false;
          currentTarget.setPointerCapture(pointerId);
        }}
        onPointerMove={dragMap}
        onClick={() => wasDraggedRef.current || onMapPress()}>
        <BaseMap camera={camera} />
      </svg>
      {pins.map(pin => {
        const {x, y} = projectPoint(camera, pin.lng, pin.lat);
        const isCluster = pin.listingId === null;
        return (
          <button
            key={pin.listingId ?? `${pin.lng},${pin.lat}`}
            className={isCluster ? 'pin cluster' : 'pin'}
            style={{left: x, top: y}}
            aria-label={
              isCluster
                ? i18n.t('device.clusterPin', {count: pin.listingCount})
                : i18n.t('device.listingPin', {price: pin.label})
            }
            aria-pressed={!isCluster && pin.listingId === selectedListingId}
            onClick={() => onPinPress(pin)}>
            {pin.label}
          </button>
        );
      })}
      <div className="zoom">
        <button
          aria-label="Zoom in"
          onClick={() => setCamera(zoomCamera(camera, 2))}>
          +
        </button>
        <button
          aria-label="Zoom out"
          onClick={() => setCamera(zoomCamera(camera, 0.5))}>
          −
        </button>
      </div>
    </div>
  );
}
