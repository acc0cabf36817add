export type Unsubscribe = () => void;

export interface ClockAdapter {
  /** The phone's own clock, in milliseconds since the epoch. Its owner can change it. */
  getDeviceTime(): number;
  /** Never goes backwards, but stops while the phone sleeps. */
  getMonotonicTime(): number;
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}
