import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

import type { ConfirmationRequest } from '@/stores/confirmation';

import { useAppServices } from './useServices';

/** The one way to toast, vibrate or ask for confirmation. */
export interface Feedback {
  showSuccess(message: string): void;
  /** A toast disappears, so an error that matters must also be shown on the screen. */
  showError(message: string): void;
  playSelection(): void;
  confirm(request: ConfirmationRequest): Promise<boolean>;
}

export function useFeedback(): Feedback {
  const { adapters, confirmation } = useAppServices();
  return useMemo(() => {
    function showToast(type: 'success' | 'error', message: string): void {
      adapters.haptics.play(type);
      Toast.show({ type, text1: message, useModal: false });
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showSuccess: (message) => showToast('success', message),
      showError: (message) => showToast('error', message),
      playSelection: () => adapters.haptics.play('selection'),
      confirm: confirmation.getState().confirm,
    };
  }, [adapters, confirmation]);
}
