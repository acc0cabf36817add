import type { ClockAdapter } from '@/lib/adapters/clock';
import type { LocationAdapter } from '@/lib/adapters/location';
import { EARTH_RADIUS_M } from '@/lib/shifts/location';

import type { DeviceMemory } from './memory';

const SCENARIO_KEY = 'location:scenario';
/** The home of the demo worker's next client. */
const DEMO_SITE = { lat: -33.9111, lng: 151.1549 };

export const LOCATION_SCENARIOS = [
  '120 m away',
  '800 m away',
  'permission denied',
  'services off',
  'no fix',
  'old fix',
  'mocked fix',
  'inaccurate fix',
] as const;

export type LocationScenario = (typeof LOCATION_SCENARIOS)[number];

export interface FakeLocationAdapter extends LocationAdapter {
  getScenario(): LocationScenario;
  setScenario(scenario: LocationScenario): void;
}

export function createFakeLocationAdapter(
  memory: DeviceMemory,
  clock: ClockAdapter,
): FakeLocationAdapter {
  const getScenario = (): LocationScenario =>
    LOCATION_SCENARIOS.find((scenario) => scenario === memory.getItem(SCENARIO_KEY)) ??
    '120 m away';

  return {
    getScenario,
    setScenario: (scenario) => memory.setItem(SCENARIO_KEY, scenario),
    requestPermission: async () => getScenario() !== 'permission denied',
    async getCurrentFix() {
      const scenario = getScenario();
      if (scenario === 'services off') throw new Error('Location services are disabled');
      if (scenario === 'no fix') return new Promise(() => undefined);
      const distanceM = scenario === '800 m away' ? 800 : 120;
      return {
        lat: DEMO_SITE.lat + (distanceM / EARTH_RADIUS_M) * (180 / Math.PI),
        lng: DEMO_SITE.lng,
        accuracyM: scenario === 'inaccurate fix' ? 1500 : 10,
        timestamp: clock.getDeviceTime() - (scenario === 'old fix' ? 600_000 : 0),
        isMocked: scenario === 'mocked fix',
      };
    },
  };
}
