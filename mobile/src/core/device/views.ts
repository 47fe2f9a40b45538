import type {BoundingBox, MapPin} from '@porchnote/contracts';

export interface LabeledMapPin extends MapPin {
  /** A short price, or a cluster's count. */
  label: string;
}

/** The map fills its parent. */
export interface ListingMapProps {
  /** The camera fits this box on mount and whenever the array's identity changes. */
  cameraBox: BoundingBox;
  pins: LabeledMapPin[];
  selectedListingId: string | null;
  /** Called when the camera becomes idle. */
  onVisibleBoxChange: (bbox: BoundingBox) => void;
  onPinPress: (pin: MapPin) => void;
  onMapPress: () => void;
}

/** The player fills its parent, shows the system's controls and starts paused. */
export interface VideoPlayerProps {
  url: string;
  onError: () => void;
}
