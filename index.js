import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { bindNotificationEvents, DateWheel, device } from './src/native';
import { startRuntime } from './src/runtime';

// Started outside React: monitoring outlives the screens, and a notification needs none.
const launch = startRuntime(device);
// The app shows a failed launch. Here it only means that nothing is recording.
const runtimeOrNull = launch.catch(() => null);

bindNotificationEvents(async action => {
  const runtime = await runtimeOrNull;
  await (runtime ? runtime.handleNotificationAction(action) : device.notifier.clearOngoing());
});

const Root = () => <App launch={launch} DateWheel={DateWheel} />;

AppRegistry.registerComponent(appName, () => Root);
