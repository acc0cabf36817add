import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/lib/adapters';
import { createHttpClient, type HttpClient } from '@/lib/api/httpClient';
import { createI18n } from '@/lib/i18n';

import { createConfirmationStore, type ConfirmationState } from './confirmation';
import { createPreferencesStore, type PreferencesStore } from './preferences';
import { createSessionStore, type SessionStore } from './session';

export interface AppServices {
  adapters: Adapters;
  httpClient: HttpClient;
  i18n: I18n;
  preferences: PreferencesStore;
  session: SessionStore;
  confirmation: StoreApi<ConfirmationState>;
}

export function createAppServices(adapters: Adapters, apiUrl: string): AppServices {
  const httpClient = createHttpClient(apiUrl, adapters);
  const i18n = createI18n();
  const preferences = createPreferencesStore(adapters.storage);
  const session = createSessionStore({ adapters, apiUrl, httpClient, preferences, t: i18n.t });
  return {
    adapters,
    httpClient,
    i18n,
    preferences,
    session,
    confirmation: createConfirmationStore(),
  };
}
