import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import { createElement } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import Pdf from 'react-native-pdf';

import { createNativeAppStateAdapter } from '@/native/appState';
import { createNativeClockAdapter } from '@/native/clock';
import { createNativeDeviceAdapter } from '@/native/device';
import { createNativeHapticsAdapter } from '@/native/haptics';
import { createNativeLocationAdapter } from '@/native/location';
import { createNativeNetworkAdapter } from '@/native/network';
import { PdfViewer } from '@/native/PdfViewer';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
// Jest has no XMLHttpRequest, so axios would refuse to return that adapter.
jest.mock('axios', () => ({ getAdapter: (name: string) => `${name} adapter` }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-pdf', () => jest.fn());

afterEach(() => jest.clearAllMocks());

describe('location', () => {
  const location = createNativeLocationAdapter();
  const library = jest.mocked(Location);
  const POSITION = { coords: { latitude: -33.9, longitude: 151.1, accuracy: 12 }, timestamp: 5 };

  test.each([true, false])('reports a permission with granted=%s', async (granted) => {
    library.requestForegroundPermissionsAsync.mockResolvedValue({ granted } as never);

    expect(await location.requestPermission()).toBe(granted);
  });

  test('returns a fix with its accuracy and time', async () => {
    library.getCurrentPositionAsync.mockResolvedValue(POSITION as never);

    expect(await location.getCurrentFix()).toEqual({
      lat: -33.9,
      lng: 151.1,
      accuracyM: 12,
      timestamp: 5,
      isMocked: false,
    });
  });

  test('asks for better than the default accuracy of 100 m', async () => {
    library.getCurrentPositionAsync.mockResolvedValue(POSITION as never);

    await location.getCurrentFix();

    expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
    });
  });

  test('marks a fix that came from a mock provider', async () => {
    library.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, mocked: true } as never);

    expect((await location.getCurrentFix()).isMocked).toBe(true);
  });

  test('rejects when the user declines to turn location services on', async () => {
    library.getCurrentPositionAsync.mockRejectedValue(new Error('unsatisfied device settings'));

    await expect(location.getCurrentFix()).rejects.toThrow('device settings');
  });
});

describe('network', () => {
  const createAdapter = () => createNativeNetworkAdapter('https://api.example');

  test('reachability is probed at the API, and not at a third party', () => {
    createAdapter();

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.example/health' }),
    );
  });

  test('requests use XMLHttpRequest, which can upload a file from its URI', () => {
    expect(createAdapter().sendRequest).toBe('xhr adapter');
  });

  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('%j is reported as isConnected=%s', (state, expected) => {
    const listener = jest.fn();
    createAdapter().subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.calls[0]?.[0](state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('app state', () => {
  const addEventListener = jest.mocked(AppState.addEventListener);

  test.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'active'],
  ] as const)('%s is reported as %s', (state, expected) => {
    const listener = jest.fn();
    createNativeAppStateAdapter().subscribe(listener);

    addEventListener.mock.calls[0]?.[1](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('unsubscribing removes the listener', () => {
    const unsubscribe = createNativeAppStateAdapter().subscribe(jest.fn());

    unsubscribe();

    expect(addEventListener.mock.results[0]?.value.remove).toHaveBeenCalled();
  });
});

describe('clock', () => {
  const clock = createNativeClockAdapter();

  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  test('changing the phone’s time does not move the monotonic time', () => {
    const monotonicTime = clock.getMonotonicTime();

    jest.setSystemTime(1_000);

    expect([clock.getDeviceTime(), clock.getMonotonicTime()]).toEqual([1_000, monotonicTime]);
  });

  test.each([
    [999, 0],
    [1_000, 1],
  ])('after %d ms, a 1 s timer has fired %d times', (elapsedMs, expectedCount) => {
    const callback = jest.fn();
    clock.setTimer(callback, 1_000);

    jest.advanceTimersByTime(elapsedMs);

    expect(callback).toHaveBeenCalledTimes(expectedCount);
  });

  test('a cancelled timer does not fire', () => {
    const callback = jest.fn();
    const cancelTimer = clock.setTimer(callback, 1_000);

    cancelTimer();
    jest.advanceTimersByTime(1_000);

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('links to other apps', () => {
  const device = createNativeDeviceAdapter();
  const openUrl = jest.mocked(Linking.openURL);

  test('directions open the platform’s maps, with the address as text', async () => {
    await device.openDirections('2/5 Hill Rd & Lane');

    const prefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';
    expect(openUrl).toHaveBeenCalledWith(`${prefix}2%2F5%20Hill%20Rd%20%26%20Lane`);
  });

  test('a number is dialled without its punctuation', async () => {
    await device.callPhone('+61 (2) 5550-1234');

    expect(openUrl).toHaveBeenCalledWith('tel:+61255501234');
  });

  test('a call rejects on a device without a dialler', async () => {
    openUrl.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(device.callPhone('000')).rejects.toThrow('Unable to open');
  });
});

describe('haptics', () => {
  test.each(['success', 'error'] as const)('plays the %s pattern', (kind) => {
    jest.mocked(Haptics.notificationAsync).mockResolvedValue();

    createNativeHapticsAdapter().play(kind);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith(kind);
  });

  test('a phone without a vibration motor causes no unhandled rejection', () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    const addHandler = jest.spyOn(rejection, 'catch');
    jest.mocked(Haptics.selectionAsync).mockReturnValue(rejection);

    createNativeHapticsAdapter().play('selection');

    expect(addHandler).toHaveBeenCalled();
  });
});

describe('the PDF viewer', () => {
  const setPage = jest.fn();
  const onPageChange = jest.fn();
  const onError = jest.fn();
  const buildViewer = (pageNumber: number) =>
    createElement(PdfViewer, {
      uri: 'file:///plan.pdf',
      scale: 1,
      pageNumber,
      onPageChange,
      onError,
    });
  const getPdfProps = () => jest.mocked(Pdf).mock.lastCall![0];

  beforeEach(async () => {
    (Pdf as unknown as jest.Mock).mockImplementation(({ ref }) => {
      ref.current = { setPage };
      return null;
    });
    await render(buildViewer(1));
  });

  test('does not trust every certificate', () => {
    expect(getPdfProps().trustAllCerts).toBe(false);
  });

  test('reports the page count once the file has loaded', () => {
    getPdfProps().onLoadComplete?.(4, '', { width: 1, height: 1 });

    expect(onPageChange).toHaveBeenCalledWith(1, 4);
  });

  test('moves to a page that is requested', async () => {
    await screen.rerender(buildViewer(2));

    expect(setPage).toHaveBeenCalledWith(2);
  });

  test('does not jump to the top of a page that the user scrolled to', async () => {
    getPdfProps().onPageChanged?.(2, 4);

    await screen.rerender(buildViewer(2));

    expect(setPage).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be opened', () => {
    getPdfProps().onError?.(new Error('File is damaged'));

    expect(onError).toHaveBeenCalled();
  });
});
