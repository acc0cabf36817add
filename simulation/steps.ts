import { HOUR_MS } from '@/constants/durations';

import * as worker from './workerSteps';
import type { World } from './world';

type Step = (world: World) => unknown;

function changeRoster({ organisation, roster, random }: World): Promise<void> {
  const columns = random.pickItem([
    { worker_id: organisation.userIds['sam.taylor'] },
    { worker_id: roster.workerId },
    { cancelled_at: new Date().toISOString() },
    { cancelled_at: null },
  ]);
  return organisation.updateShift(random.pickItem(roster.shifts).id, columns);
}

function changeFreeSpace({ phone, random }: World): void {
  phone.scheduleFullDisk(random.getInteger(1, 3) === 1 ? random.getInteger(0, 6) : Infinity);
}

const runSync: Step = ({ phone }) => phone.services.syncEngine.sync();

/** A step that is listed more often is chosen more often. */
export const STEPS: Step[] = [
  worker.submitNote,
  worker.submitIncident,
  worker.submitAddendum,
  worker.submitFormResponse,
  worker.submitFormAddendum,
  worker.submitClockEvent,
  worker.submitTaskOutcome,
  worker.submitConfirmation,
  worker.submitTimeCorrection,
  worker.sendMessage,
  worker.saveClientPhoto,
  worker.reopenRefusedNote,
  worker.submitReopenedNotes,
  changeRoster,
  changeRoster,
  changeFreeSpace,
  changeFreeSpace,
  runSync,
  runSync,
  runSync,
  ({ phone }) => phone.services.media.resumeUploads(),
  ({ phone }) => phone.expireAccessToken(),
  ({ phone }) => phone.restart(),
  ({ phone, random }) => phone.scheduleKill(random.getInteger(0, 12)),
  ({ phone, random }) => phone.scheduleKill(random.getInteger(0, 60)),
  ({ phone, random }) => phone.device.network.setConnected(random.getInteger(1, 3) > 1),
  ({ phone, random }) => phone.device.clock.changeDeviceTime(random.getInteger(-3, 3) * HOUR_MS),
];
