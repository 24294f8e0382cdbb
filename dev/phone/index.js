// Must be first: uuid needs the global `crypto` that this import installs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createPhonePlatform } from '../../src/platform/phone/platform.phone';
import { createFakePurchaseService } from '../purchases/purchase.fake';

const phonePlatform = createPhonePlatform();
const { keyValueStore, clock } = phonePlatform;
const platform = {
  ...phonePlatform,
  purchases: createFakePurchaseService({ keyValueStore, clock }),
};

function DebugRoot() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => DebugRoot);
