/** A temporary file. Import it into the FileStore to keep it. */
export interface PickedFile {
  uri: string;
  fileName: string;
  byteCount: number | null;
  /** Upright dimensions of a photo, in pixels. */
  width: number | null;
  height: number | null;
}

export type PickResult =
  | {status: 'picked'; files: PickedFile[]}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

/** Each method rejects when the picker fails for a reason that PickResult does not name. */
export interface Pickers {
  takePhoto(): Promise<PickResult>;
  pickPhotos(): Promise<PickResult>;
  pickFiles(): Promise<PickResult>;
}
