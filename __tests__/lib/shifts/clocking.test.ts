import { createFakeDevice } from '@/dev/standIns';
import { calculateDistanceM, checkLocation, checkPosition } from '@/lib/shifts/location';
import { getClockInWindow } from '@/lib/shifts/shift';
import windowCases from '@/test-cases/clock-in-window.json';
import distanceCases from '@/test-cases/distance.json';
import locationCases from '@/test-cases/location-check.json';

const SITE = { lat: -33.9111, lng: 151.1549 };

test.each(distanceCases.cases)('distance: $name', ({ start, end, expectedM, toleranceM }) => {
  expect(Math.abs(calculateDistanceM(start, end) - expectedM)).toBeLessThanOrEqual(toleranceM);
});

test.each(locationCases)('location check: $name', ({ fix, accuracyM, site, flag, distanceM }) => {
  const check = checkPosition({ ...fix, accuracyM }, site);

  expect({ distanceM: null, ...check }).toMatchObject({ flag, distanceM });
});

test.each(windowCases)('clock-in window: $name', ({ now, isOpen, ...shift }) => {
  expect(getClockInWindow(shift, Date.parse(now)) === 'open').toBe(isOpen);
});

test.each([
  ['permission denied', 'denied'],
  ['services off', 'off'],
  ['old fix', 'stale'],
  ['mocked fix', 'mocked'],
  ['inaccurate fix', 'inaccurate'],
] as const)('%s makes the location unavailable', async (scenario, cause) => {
  const device = createFakeDevice();
  device.location.setScenario(scenario);

  expect(await checkLocation(device, SITE)).toEqual({ flag: 'unavailable', cause });
});

test('no fix within 20 seconds makes the location unavailable', async () => {
  const device = createFakeDevice();
  device.location.getCurrentFix = () => {
    device.clock.advance(20_000);
    return new Promise(() => undefined);
  };

  expect(await checkLocation(device, SITE)).toEqual({ flag: 'unavailable', cause: 'timeout' });
});
