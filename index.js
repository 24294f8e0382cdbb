// Must be first: uuid needs the global `crypto` that this import installs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhonePlatform } from './src/platform/phone/platform.phone';

const platform = createPhonePlatform();

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
