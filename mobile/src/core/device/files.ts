export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  relativePath: string;
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface TransferResponse {
  statusCode: number;
  body: string;
}

/**
 * The app's private files. Every path is relative to the app's directory,
 * because iOS moves that directory on an update. Parent directories are created as needed.
 */
export interface FileStore {
  /** Returns a URI for an image, player or share sheet. It is valid for this launch only. */
  getUri(relativePath: string): string;
  hasFile(relativePath: string): Promise<boolean>;
  /** Copies a picker's or recorder's temporary file, replacing any file at `relativePath`. */
  importFile(
    sourceUri: string,
    relativePath: string,
  ): Promise<{byteCount: number}>;
  /** Deletes a file or a whole directory. A missing path is not an error. */
  deletePath(relativePath: string): Promise<void>;
  /** Posts the file as the multipart field `file`. Resolves for any HTTP status; rejects on a network error, a timeout or an abort. */
  uploadFile(request: TransferRequest): Promise<TransferResponse>;
  /** Settles like `uploadFile`. The file exists afterwards only if it is complete and the status was 200. */
  downloadFile(request: TransferRequest): Promise<{statusCode: number}>;
  /** Opens the system viewer. Resolves false when no installed app handles the file. */
  openFile(relativePath: string, mimeType: string): Promise<boolean>;
}
