import type { ClockAdapter } from '@/lib/adapters/clock';
import type { SyncTime } from '@/lib/sync/cacheStorage';

/** A smaller step backwards is the phone's own time service at work. */
const MAX_CLOCK_DRIFT_MS = 60_000;
/** A longer request may have waited while the phone slept, so it does not reveal the time. */
const MAX_ROUND_TRIP_MS = 60_000;

/** When a request left and its response came, by the phone's clock. */
export interface RoundTrip {
  sentAt: number;
  receivedAt: number;
}

export interface EventTime {
  occurredAt: string;
  deviceTime: string;
  clockChanged: boolean;
}

/** The phone's time, corrected by its offset from the server at the last sync. */
export interface ServerClock {
  getNow(): number;
  getIsoNow(): string;
  getEventTime(): EventTime;
  /** Marks the moment from which a clock that is set backwards is detected. */
  markSynced(): void;
}

/** Returns how far the server's clock is ahead of the phone's. */
export function measureClockOffset(
  serverTime: number,
  { sentAt, receivedAt }: RoundTrip,
  previousOffsetMs: number | undefined,
): number {
  const isReliable = Math.abs(receivedAt - sentAt) <= MAX_ROUND_TRIP_MS;
  if (isReliable) return Math.round(serverTime - (sentAt + receivedAt) / 2);
  // The server reads its clock before the download, which is what makes a first pull slow.
  return previousOffsetMs ?? Math.round(serverTime - sentAt);
}

export function createServerClock(
  clock: ClockAdapter,
  getSyncTime: () => SyncTime | null,
): ServerClock {
  // It grows while the phone sleeps, and shrinks only when the clock is set backwards.
  const getMonotonicOffset = (): number => clock.getDeviceTime() - clock.getMonotonicTime();
  let syncedMonotonicOffset = getMonotonicOffset();
  const getNow = (): number => clock.getDeviceTime() + (getSyncTime()?.clockOffsetMs ?? 0);

  return {
    getNow,
    getIsoNow: () => new Date(getNow()).toISOString(),
    getEventTime: () => ({
      occurredAt: new Date(getNow()).toISOString(),
      deviceTime: new Date(clock.getDeviceTime()).toISOString(),
      clockChanged:
        getMonotonicOffset() < syncedMonotonicOffset - MAX_CLOCK_DRIFT_MS ||
        getNow() < (getSyncTime()?.lastSyncAt ?? 0) - MAX_CLOCK_DRIFT_MS,
    }),
    markSynced() {
      syncedMonotonicOffset = getMonotonicOffset();
    },
  };
}
