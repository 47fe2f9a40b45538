import type {Links} from '@core/device';
import {createEmitter} from './emitter';
import {throwIfFailing, type Fallible} from './failure';

export interface FakeLinks extends Links, Fallible {
  initialUrl: string | null;
  /** The URLs that the app asked other apps to open. */
  openedUrls: string[];
  /** Opens `url` in the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    isFailing: false,
    getInitialUrl: async () => links.initialUrl,
    onUrl: incomingUrls.subscribe,
    receiveUrl: incomingUrls.emit,
    async openUrl(url) {
      throwIfFailing(links);
      links.openedUrls.push(url);
    },
  };
  return links;
}
