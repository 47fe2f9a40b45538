import type {ClientPlatform} from '@porchnote/contracts';
import type {ComponentType} from 'react';
import type {AddressBook} from './addressBook';
import type {AudioPlayer, AudioRecorder} from './audio';
import type {CrashReporter} from './crashReporter';
import type {FileStore} from './files';
import type {Links} from './links';
import type {LocationProvider} from './location';
import type {NotificationTray} from './notifications';
import type {Permissions} from './permissions';
import type {Pickers} from './pickers';
import type {Clipboard, ShareSheet} from './sharing';
import type {SingleSignOn} from './singleSignOn';
import type {Keychain, KeyValueStorage} from './storage';
import type {AppLifecycle, NetworkMonitor} from './systemState';
import type {ListingMapProps, VideoPlayerProps} from './views';

/** Every capability of the phone that the app uses. The entry point supplies it. */
export interface Device {
  platform: ClientPlatform;
  addressBook: AddressBook;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  files: FileStore;
  keychain: Keychain;
  lifecycle: AppLifecycle;
  links: Links;
  location: LocationProvider;
  network: NetworkMonitor;
  notificationTray: NotificationTray;
  permissions: Permissions;
  pickers: Pickers;
  shareSheet: ShareSheet;
  singleSignOn: SingleSignOn;
  storage: KeyValueStorage;
  /** Null when the build has no Mapbox token. */
  ListingMap: ComponentType<ListingMapProps> | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
