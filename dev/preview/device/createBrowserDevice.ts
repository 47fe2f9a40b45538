import {createFakeDevice, type FakeDevice} from '../../fakes/device';
import {connectFileViewer, persistFiles} from './files';
import {ListingMap} from './ListingMap';
import {connectNetwork} from './network';
import {connectPickers} from './pickers';
import {connectSingleSignOn} from './singleSignOn';
import {persistKeychain, persistStorage} from './storage';
import {
  connectAudioClock,
  connectClipboard,
  connectCrashReporter,
  connectLifecycle,
  connectLinks,
  connectNotificationTray,
  connectShareSheet,
} from './systemServices';
import {VideoPlayer} from './VideoPlayer';

/** The fake device, connected to what the browser offers. The fakes' fields still drive it. */
export async function createBrowserDevice(): Promise<FakeDevice> {
  const device: FakeDevice = {
    ...createFakeDevice(),
    platform: 'web',
    ListingMap,
    VideoPlayer,
  };
  persistKeychain(device);
  persistStorage(device);
  await persistFiles(device);
  connectAudioClock(device);
  connectClipboard(device);
  connectCrashReporter(device);
  connectFileViewer(device);
  connectLifecycle(device);
  connectLinks(device);
  connectNetwork(device);
  connectNotificationTray(device);
  connectPickers(device);
  connectShareSheet(device);
  connectSingleSignOn(device);
  return device;
}
