import type { AppState, AppStateAdapter } from '@/lib/adapters/appState';
import { createEmitter } from '@/lib/emitter';

export interface FakeAppStateAdapter extends AppStateAdapter {
  setState(state: AppState): void;
}

export function createFakeAppStateAdapter(): FakeAppStateAdapter {
  const changes = createEmitter<AppState>();
  let currentState: AppState = 'active';
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      currentState = state;
      changes.emit(state);
    },
  };
}
