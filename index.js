import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createAdapters } from './src/adapters';
import { App } from './src/App';

const adapters = createAdapters();

function Root() {
  return <App adapters={adapters} apiUrl="http://localhost:5050" />;
}

AppRegistry.registerComponent(appName, () => Root);
