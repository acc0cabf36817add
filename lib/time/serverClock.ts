import type { ClockAdapter } from '@/lib/adapters/clock';
import type { SyncTime } from '@/lib/sync/cacheStorage';

/** A smaller step backwards is the phone's own time service at work. */
const MAX_CLOCK_DRIFT_MS = 60_000;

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
