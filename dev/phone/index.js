import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { buildConfig } from '../../src/config/buildConfig';
import { createApp } from '../../src/createApp';
import { createNativeDevice } from '../../src/device/native/createNativeDevice';
import { addPushMenu } from './pushMenu';

const App = createApp(addPushMenu(createNativeDevice(buildConfig)), buildConfig);

AppRegistry.registerComponent(appName, () => App);
