import type {Clipboard, ShareSheet} from '@core/device';
import {throwIfFailing, type Fallible} from './failure';

export interface FakeShareSheet extends ShareSheet, Fallible {
  sharedTexts: string[];
  sharedFiles: {uri: string; mimeType: string}[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    isFailing: false,
    async shareText(text) {
      throwIfFailing(sheet);
      sheet.sharedTexts.push(text);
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
