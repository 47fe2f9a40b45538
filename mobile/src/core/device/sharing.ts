/** Each method resolves when the user dismisses the sheet too. */
export interface ShareSheet {
  /** Resolves false if the user dismissed the sheet without sharing. */
  shareText(text: string): Promise<boolean>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}
