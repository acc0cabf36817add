import { z } from 'zod';

import { DAY_MS, HOUR_MS } from '@/constants/durations';
import type { Unsubscribe } from '@/lib/adapters/clock';

import type { CoreServices } from './coreServices';

export const MAX_OFFLINE_DAYS = 14;

const MAX_OFFLINE_MS = MAX_OFFLINE_DAYS * DAY_MS;
const CHECK_INTERVAL_MS = HOUR_MS;
// Holds the `lastSyncAt` that expired, so that setting the clock back does not undo the expiry.
const EXPIRED_SYNC_KEY = 'cache/expiredSyncAt';

/** Reports, at once and on each check, whether the last sync is too old to show its records. */
export async function watchCacheExpiry(
  { adapters, records, serverClock, storage }: CoreServices,
  onCheck: (isExpired: boolean) => void,
): Promise<Unsubscribe> {
  let expiredSyncAt = await storage.read(EXPIRED_SYNC_KEY, z.number());
  let cancelTimer: Unsubscribe = () => undefined;

  function checkExpiry(): void {
    const lastSyncAt = records.getState().syncTime?.lastSyncAt;
    const isTooOld =
      lastSyncAt !== undefined && serverClock.getNow() - lastSyncAt >= MAX_OFFLINE_MS;
    if (isTooOld && expiredSyncAt !== lastSyncAt) {
      expiredSyncAt = lastSyncAt;
      storage.write({ [EXPIRED_SYNC_KEY]: lastSyncAt }).catch(() => undefined);
    }
    onCheck(lastSyncAt !== undefined && lastSyncAt === expiredSyncAt);
    cancelTimer();
    cancelTimer = adapters.clock.setTimer(checkExpiry, CHECK_INTERVAL_MS);
  }

  checkExpiry();
  const subscriptions = [records.subscribe(checkExpiry), adapters.appState.subscribe(checkExpiry)];
  return () => {
    cancelTimer();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
