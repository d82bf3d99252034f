import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { device } from './native/device';
import { serverUrl } from './native/serverUrl';
import { App } from './src/App';

AppRegistry.registerComponent(appName, () => () => createElement(App, { device, serverUrl }));
