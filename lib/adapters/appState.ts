import type { Unsubscribe } from './clock';

/** `inactive` is the app switcher or a system dialog such as Face ID. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateAdapter {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}
