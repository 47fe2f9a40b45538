import type {Clipboard, ShareSheet} from '@core/device';
import {throwIfFailing, type Fallible} from './failure';

export interface FakeShareSheet extends ShareSheet, Fallible {
  /** The user dismisses the sheet of each `shareText`. */
  isCancelled: boolean;
  sharedTexts: string[];
  sharedFiles: {uri: string; mimeType: string}[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sheet: FakeShareSheet = {
    isCancelled: false,
    sharedTexts: [],
    sharedFiles: [],
    isFailing: false,
    async shareText(text) {
      throwIfFailing(sheet);
      if (sheet.isCancelled) {
        return false;
      }
      sheet.sharedTexts.push(text);
      return true;
    },
    async shareFile(uri, mimeType) {
      throwIfFailing(sheet);
      sheet.sharedFiles.push({uri, mimeType});
    },
  };
  return sheet;
}

export interface FakeClipboard extends Clipboard {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
