import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { device } from './native/device';
import { App } from './src/App';

// Babel writes both build settings into the bundle.
const serverUrl = process.env.SERVER_HOST
  ? `https://${process.env.SERVER_HOST}`
  : `http://localhost:${process.env.PORT || 3000}`;

AppRegistry.registerComponent(appName, () => () => createElement(App, { device, serverUrl }));
