import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConfirmationRequest {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmationState {
  request: ConfirmationRequest | null;
  confirm(request: ConfirmationRequest): Promise<boolean>;
  answer(isConfirmed: boolean): void;
}

export function createConfirmationStore(): StoreApi<ConfirmationState> {
  let resolveAnswer = (_isConfirmed: boolean): void => undefined;
  return createStore<ConfirmationState>((set) => ({
    request: null,
    confirm(request) {
      resolveAnswer(false);
      set({ request });
      return new Promise((resolve) => (resolveAnswer = resolve));
    },
    answer(isConfirmed) {
      set({ request: null });
      resolveAnswer(isConfirmed);
    },
  }));
}
