import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/constants/durations';
import { planReminders, START_LEAD_TIME_MINUTES, type PlannedReminder } from '@/lib/reminders/plan';
import { createSerialQueue } from '@/lib/serialQueue';
import { listCachedWorkerShifts } from '@/lib/shifts/workerShifts';
import type { CoreServices, FeatureServices } from '@/stores/coreServices';

export interface ReminderServices extends FeatureServices {
  status: StoreApi<{ isPermissionDenied: boolean }>;
  /** Resolves once the phone's schedule matches the current roster. */
  updateSchedule(): Promise<void>;
}

/** Keeps the phone's scheduled notifications in step with the worker's shifts. */
export function createReminderServices(core: CoreServices): ReminderServices {
  const { adapters, records, outbox, preferences, serverClock, t } = core;
  const status = createStore(() => ({ isPermissionDenied: false }));
  let subscriptions: (() => void)[] = [];
  let scheduledSignature: string | null = null;
  const updateQueue = createSerialQueue();

  function getPlan(): PlannedReminder[] {
    if (!preferences.getState().areRemindersEnabled) return [];
    const shifts = listCachedWorkerShifts(records.getState().records, outbox.getState().items);
    return planReminders(shifts, serverClock.getNow());
  }

  async function applyPlan(): Promise<void> {
    const plan = getPlan();
    // Network delay moves the measured offset slightly at every sync.
    const offsetMinutes = Math.round((records.getState().syncTime?.clockOffsetMs ?? 0) / MINUTE_MS);
    const reminders = plan.map(({ kind, shift, dueAt }) => ({
      title: t(`shifts.reminders.${kind}.title`),
      body: t(`shifts.reminders.${kind}.body`, { minutes: START_LEAD_TIME_MINUTES }),
      deviceTime: dueAt - offsetMinutes * MINUTE_MS,
      shiftId: shift.id,
    }));
    const signature = JSON.stringify(reminders);
    if (signature === scheduledSignature) return;

    scheduledSignature = null;
    await adapters.reminders.cancelAll();
    const isAllowed = reminders.length === 0 || (await adapters.reminders.hasPermission());
    status.setState({ isPermissionDenied: !isAllowed });
    if (!isAllowed || subscriptions.length === 0) return;
    if (reminders.length > 0) {
      await adapters.reminders.schedule(reminders, t('shifts.reminders.channel'));
    }
    scheduledSignature = signature;
  }

  function updateSchedule(): Promise<void> {
    // A failed update leaves no signature, so the next change or sync repeats it.
    return updateQueue.run(applyPlan).catch(() => undefined);
  }

  return {
    status,
    updateSchedule,
    start() {
      const update = (): void => void updateSchedule();
      subscriptions = [
        records.subscribe(update),
        outbox.subscribe(update),
        preferences.subscribe(update),
        // The user may be returning from the permission dialog or the phone's settings.
        adapters.appState.subscribe(update),
      ];
      update();
    },
    async dispose() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      await updateQueue.waitUntilIdle();
    },
  };
}
