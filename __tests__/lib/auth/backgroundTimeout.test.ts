import { MINUTE_MS } from '@/constants/durations';
import { createFakeAppStateAdapter } from '@/dev/standIns/appState';
import type { AppState } from '@/lib/adapters/appState';
import { watchBackgroundTimeout } from '@/lib/auth/backgroundTimeout';

function isLockedAfter(state: AppState, deviceElapsedMs: number, monotonicElapsedMs: number) {
  const appState = createFakeAppStateAdapter();
  const clock = { getDeviceTime: () => 0, getMonotonicTime: () => 0, setTimer: jest.fn() };
  const onTimeout = jest.fn();
  watchBackgroundTimeout({ appState, clock }, onTimeout);

  appState.setState(state);
  clock.getDeviceTime = () => deviceElapsedMs;
  clock.getMonotonicTime = () => monotonicElapsedMs;
  appState.setState('active');
  return onTimeout.mock.calls.length > 0;
}

test('just under 5 minutes in the background does not lock', () => {
  expect(isLockedAfter('background', 5 * MINUTE_MS - 1, 5 * MINUTE_MS - 1)).toBe(false);
});

test('5 minutes locks, even if the phone slept through them', () => {
  expect(isLockedAfter('background', 5 * MINUTE_MS, 0)).toBe(true);
});

test('a clock that is set back in the background locks', () => {
  expect(isLockedAfter('background', -60 * MINUTE_MS, MINUTE_MS)).toBe(true);
});

test('a clock that is set back to just after leaving locks', () => {
  expect(isLockedAfter('background', MINUTE_MS, 20 * MINUTE_MS)).toBe(true);
});

test('time behind a system dialog is not counted', () => {
  expect(isLockedAfter('inactive', 6 * MINUTE_MS, 6 * MINUTE_MS)).toBe(false);
});
