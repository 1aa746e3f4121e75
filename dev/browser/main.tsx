// First, since libraries measure the window as they load.
import './frameAsWindow';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createLauncher } from '../../src/launcher';
import { DateWheel } from './components/DateWheel';
import { Panel } from './components/Panel';
import { SystemSheets } from './components/SystemSheets';
import { createBrowserDevice } from './device';
import { onPermissionChange } from './device/permissions';
import { openStore } from './device/store';
import { query } from './phoneState';

// A phone has its fonts from the first frame, and layouts are measured with them.
const [store] = await Promise.all([openStore(), ...[...document.fonts].map(font => font.load())]);

const device = createBrowserDevice(store);
const launcher = createLauncher(device);
onPermissionChange(async () => (await launcher.launched())?.permissions.refresh());
if (query.has('sample')) {
  // The sample skips onboarding, which is where the app asks.
  device.permissions.request('microphone');
}

createRoot(document.getElementById('app')!).render(
  <App launcher={launcher} DateWheel={DateWheel} />,
);
createRoot(document.getElementById('system')!).render(
  <>
    <SystemSheets />
    <Panel microphone={device.microphone} onAction={launcher.handleNotificationAction} />
  </>,
);

// Tells a browser test that the app is up, and where its files are.
await launcher.launched();
document.documentElement.dataset.store = store.name;
