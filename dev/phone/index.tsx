import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createNativeAdapters } from '@/native';

import { createFakePushService } from '../push';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
const nativeAdapters = createNativeAdapters(apiUrl);
// Reminders are real here, and need the permission that registering asks for.
const push = { ...createFakePushService(), register: nativeAdapters.push.register };
const adapters = { ...nativeAdapters, push };

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
