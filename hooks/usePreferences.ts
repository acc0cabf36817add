import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Preferences } from '@/stores/preferences';

import { useFeedback } from './useFeedback';
import { useAppServices } from './useServices';

/** A change applies at once, and the user is told if it could not be stored. */
export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const preferences = useStore(useAppServices().preferences);
  return [
    preferences,
    (changes) =>
      void preferences.update(changes).catch(() => showError(t('common.errors.storage'))),
  ];
}
