import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { parseReleaseApiUrl } from '@/lib/api/apiUrl';
import { createNativeAdapters } from '@/native';

const apiUrl = parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const adapters = createNativeAdapters(apiUrl);

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
