import {Linking} from 'react-native';
import type {Links} from '../links';
import {createBufferedEmitter} from './bufferedEmitter';

export function createLinks(): Links {
  // After an iOS background launch, the link that opens the app arrives before React mounts.
  const urlEmitter = createBufferedEmitter<string>();
  Linking.addEventListener('url', ({url}) => urlEmitter.emit(url));

  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    onUrl: urlEmitter.subscribe,
    openUrl: url => Linking.openURL(url),
  };
}
