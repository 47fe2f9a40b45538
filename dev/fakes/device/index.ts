import type {CrashReporter, Device} from '@core/device';
import type {Session} from '@porchnote/contracts';
import {createFakeAddressBook, type FakeAddressBook} from './addressBook';
import {
  createFakeAudioPlayer,
  createFakeAudioRecorder,
  type FakeAudioPlayer,
  type FakeAudioRecorder,
} from './audio';
import {createFakeFileStore, type FakeFileStore} from './files';
import {createFakeLinks, type FakeLinks} from './links';
import {createFakeLocation, type FakeLocation} from './location';
import {
  createFakeNotificationTray,
  type FakeNotificationTray,
} from './notifications';
import {createFakePermissions, type FakePermissions} from './permissions';
import {createFakePickers, type FakePickers} from './pickers';
import {
  createFakeClipboard,
  createFakeShareSheet,
  type FakeClipboard,
  type FakeShareSheet,
} from './sharing';
import {createFakeSingleSignOn, type FakeSingleSignOn} from './singleSignOn';
import {
  createFakeKeychain,
  createFakeStorage,
  type FakeKeychain,
  type FakeStorage,
} from './storage';
import {serializeSession} from './storedSession';
import {
  createFakeLifecycle,
  createFakeNetwork,
  type FakeLifecycle,
  type FakeNetwork,
} from './systemState';

export {createFakePushService} from './notifications';
export {SAMPLE_PHOTO, SAMPLE_RECORDING} from './sampleMedia';

export interface FakeDevice extends Device {
  addressBook: FakeAddressBook;
  audioPlayer: FakeAudioPlayer;
  audioRecorder: FakeAudioRecorder;
  clipboard: FakeClipboard;
  crashReporter: CrashReporter & {errors: unknown[]};
  files: FakeFileStore;
  keychain: FakeKeychain;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  location: FakeLocation;
  network: FakeNetwork;
  notificationTray: FakeNotificationTray;
  permissions: FakePermissions;
  pickers: FakePickers;
  shareSheet: FakeShareSheet;
  singleSignOn: FakeSingleSignOn;
  storage: FakeStorage;
}

/** A phone in memory, which runs in Node and in a browser. A test drives it through the fakes' fields. */
export function createFakeDevice(): FakeDevice {
  const files = createFakeFileStore();
  const permissions = createFakePermissions();
  const errors: unknown[] = [];
  return {
    platform: 'ios',
    addressBook: createFakeAddressBook(permissions),
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(files, permissions),
    clipboard: createFakeClipboard(),
    crashReporter: {errors, reportError: error => errors.push(error)},
    files,
    keychain: createFakeKeychain(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    location: createFakeLocation(permissions),
    network: createFakeNetwork(),
    notificationTray: createFakeNotificationTray(permissions),
    permissions,
    pickers: createFakePickers(files),
    shareSheet: createFakeShareSheet(),
    singleSignOn: createFakeSingleSignOn(),
    storage: createFakeStorage(),
    ListingMap: null,
    VideoPlayer: () => null,
  };
}

/**
 * Returns the same phone at the app's next launch. It holds a copy of the durable state, so a write
 * that `previous` has not completed is lost. Temporary files are gone, and the app's directory has moved.
 */
export function restartDevice(previous: FakeDevice): FakeDevice {
  const {platform, ListingMap, VideoPlayer} = previous;
  const device = {...createFakeDevice(), platform, ListingMap, VideoPlayer};
  device.storage.values = new Map(previous.storage.values);
  device.keychain.secret = previous.keychain.secret;
  device.files.storedFiles = new Map(previous.files.storedFiles);
  device.files.appDirectory = `/app-${Math.random().toString(36).slice(2)}`;
  device.notificationTray.displayed = [...previous.notificationTray.displayed];
  device.notificationTray.badgeCount = previous.notificationTray.badgeCount;
  device.permissions.states = {...previous.permissions.states};
  device.network.setConnected(previous.network.isConnected());
  return device;
}

/** Makes the app start signed in. */
export function storeSession(device: FakeDevice, session: Session): void {
  const {secret, values} = serializeSession(session);
  device.keychain.secret = secret;
  device.storage.values = new Map([
    ...device.storage.values,
    ...Object.entries(values),
  ]);
}
