// The server applies the same rules; test-cases/ holds cases for both.
import type { ClockAdapter } from '@/lib/adapters/clock';
import type { LocationAdapter, LocationFix } from '@/lib/adapters/location';

export const EARTH_RADIUS_M = 6_371_000;
const SITE_RADIUS_M = 300;
const MAX_ACCURACY_M = 300;
const MAX_FIX_AGE_MS = 60_000;
const FIX_TIMEOUT_MS = 20_000;

export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationFailure = 'denied' | 'off' | 'timeout' | 'stale' | 'mocked' | 'inaccurate';
export type Position = Coordinates & { accuracyM?: number | null };

export type LocationCheck =
  | { flag: 'ok' | 'outside'; distanceM: number; position: Position }
  | { flag: 'unavailable'; cause: LocationFailure | 'noSite'; position?: Position };

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceM(start: Coordinates, end: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function checkPosition(position: Position, site: Coordinates | null): LocationCheck {
  if ((position.accuracyM ?? 0) > MAX_ACCURACY_M) {
    return { flag: 'unavailable', cause: 'inaccurate' };
  }
  // The position is kept, so that a coordinator can make it the client's site.
  if (!site) return { flag: 'unavailable', cause: 'noSite', position };
  const distanceM = Math.round(calculateDistanceM(position, site));
  return { flag: distanceM <= SITE_RADIUS_M ? 'ok' : 'outside', distanceM, position };
}

export async function checkLocation(
  { location, clock }: { location: LocationAdapter; clock: ClockAdapter },
  site: Coordinates | null,
): Promise<LocationCheck> {
  const fix = await getFix(location, clock);
  if (typeof fix === 'string') return { flag: 'unavailable', cause: fix };
  if (fix.isMocked) return { flag: 'unavailable', cause: 'mocked' };
  if (clock.getDeviceTime() - fix.timestamp > MAX_FIX_AGE_MS) {
    return { flag: 'unavailable', cause: 'stale' };
  }
  return checkPosition({ lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM }, site);
}

async function getFix(
  location: LocationAdapter,
  clock: ClockAdapter,
): Promise<LocationFix | LocationFailure> {
  if (!(await location.requestPermission().catch(() => false))) return 'denied';
  // The timeout starts after the permission dialog.
  return new Promise((resolve) => {
    const cancelTimer = clock.setTimer(() => resolve('timeout'), FIX_TIMEOUT_MS);
    location
      .getCurrentFix()
      .then(resolve, () => resolve('off'))
      .finally(cancelTimer);
  });
}

/** Gives "800 m" or "12.4 km". */
export function formatDistance(distanceM: number): string {
  return distanceM < 1000 ? `${distanceM} m` : `${Number((distanceM / 1000).toFixed(1))} km`;
}
