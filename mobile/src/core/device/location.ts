export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Call only after the location permission is granted. Resolves null when no position is available in time. */
  getPosition(): Promise<Coordinates | null>;
}
