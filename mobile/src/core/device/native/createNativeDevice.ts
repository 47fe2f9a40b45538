import {Platform} from 'react-native';
import type {Device} from '../Device';
import {addressBook} from './addressBook';
import {audioPlayer, createAudioRecorder} from './audio';
import type {BuildConfig} from './buildConfig';
import {createCrashReporter} from './crashReporter';
import {files} from './files';
import {createLinks} from './links';
import {createListingMap} from './ListingMap';
import {createLocationProvider} from './location';
import {createNotificationTray} from './notifications';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {clipboard, shareSheet} from './sharing';
import {createSingleSignOn} from './singleSignOn';
import {createStorage, keychain} from './storage';
import {createNetworkMonitor, lifecycle} from './systemState';
import {VideoPlayer} from './VideoPlayer';

/** Call once, while the bundle loads: it registers the notification and link handlers. */
export function createNativeDevice({
  isDebug,
  mapboxAccessToken,
  sentryDsn,
}: BuildConfig): Device {
  return {
    // First, so that a failure in another adapter's set-up is reported.
    crashReporter: createCrashReporter(sentryDsn),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    addressBook,
    audioPlayer,
    audioRecorder: createAudioRecorder(),
    clipboard,
    files,
    keychain,
    lifecycle,
    links: createLinks(),
    location: createLocationProvider(),
    network: createNetworkMonitor(),
    notificationTray: createNotificationTray(),
    permissions,
    pickers,
    shareSheet,
    singleSignOn: createSingleSignOn({isHttpAllowed: isDebug}),
    storage: createStorage(),
    ListingMap: mapboxAccessToken ? createListingMap(mapboxAccessToken) : null,
    VideoPlayer,
  };
}
