export interface ScreenPrivacyAdapter {
  /** Keeps the app's content out of the app switcher until the process ends. */
  enable(): Promise<void>;
}
