/** Each method resolves when the user dismisses the sheet too. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}
