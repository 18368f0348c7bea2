/* global BUILD_SETTINGS -- inlined by babel.config.js */

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createAdapters } from './src/adapters';
import { App } from './src/App';

const settings = BUILD_SETTINGS;
const adapters = createAdapters(settings);

function Root() {
  return <App adapters={adapters} apiUrl={settings.apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
