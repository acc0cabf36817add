import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createBrowserDevice } from './browserDevice';
import { ControlPanel } from './ControlPanel';
import { FontScaleProvider } from './FontScaleProvider';
import { createBrowserMediaAdapters } from './mediaAdapters';

// The browser tests name their own server, and control the device without the panel.
const testApiUrl = new URLSearchParams(window.location.search).get('api');
const apiUrl = testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
const device = createBrowserDevice();
const adapters = { ...device, ...createBrowserMediaAdapters(device) };

registerRootComponent(() => (
  <FontScaleProvider>
    <App adapters={adapters} apiUrl={apiUrl} />
    {!testApiUrl && <ControlPanel device={device} />}
  </FontScaleProvider>
));
