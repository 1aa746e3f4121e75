import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createLauncher } from './src/launcher';
import { bindNotificationEvents, DateWheel, device } from './src/native';

// Started outside React: monitoring outlives the screens, and a notification needs none.
const launcher = createLauncher(device);
bindNotificationEvents(launcher.handleNotificationAction);

const Root = () => <App launcher={launcher} DateWheel={DateWheel} />;

AppRegistry.registerComponent(appName, () => Root);
