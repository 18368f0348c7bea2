/** The browser entry point. It renders the phone's `App` with stand-in adapters. */

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createPreviewAdapters } from '../adapters';
import { updateDeviceState } from '../adapters/deviceState';
import { scanCode } from '../adapters/Scanner';
import { apiUrl } from './apiUrl';

const adapters = createPreviewAdapters();

// For the panel and the end-to-end tests.
window.preview = { adapters, navigationRef, scanCode, updateDeviceState };

createRoot(document.getElementById('root')).render(
  <App adapters={adapters} apiUrl={apiUrl} />,
);
