import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/createApp';
import { buildConfig } from './src/config/buildConfig';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const App = createApp(createNativeDevice(buildConfig), buildConfig);

AppRegistry.registerComponent(appName, () => App);
