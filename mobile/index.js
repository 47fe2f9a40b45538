import 'react-native-get-random-values';
import {
  createNativeDevice,
  readBuildConfig,
  registerBackgroundFetch,
} from '@core/device/native';
import {createSocketPushService} from '@core/sync';
import {runBackgroundSync} from '@store/backgroundSync';
import {createRuntime} from '@store/runtime';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';

const buildConfig = readBuildConfig({isDebug: __DEV__});
const device = createNativeDevice(buildConfig);
const runtime = createRuntime({
  serverUrl: buildConfig.serverUrl,
  device,
  createPushService: createSocketPushService,
});

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
registerBackgroundFetch(() => runBackgroundSync(runtime), device.crashReporter);
