import {createSocketPushService} from '@core/sync';
import {createRuntime} from '@store/runtime';
import {createRoot} from 'react-dom/client';
import {App} from '../../mobile/App';
import {createBrowserDevice} from './device/createBrowserDevice';
import {createTransports} from './device/network';

const device = await createBrowserDevice();
const runtime = createRuntime({
  serverUrl: location.origin,
  device,
  createPushService: createSocketPushService,
  ...createTransports(device.network),
});
// For tests and the browser's console.
Object.assign(window, {device, runtime});

createRoot(document.getElementById('root')!).render(<App runtime={runtime} />);
