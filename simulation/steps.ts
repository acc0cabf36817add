import { randomUUID } from 'node:crypto';

import type { TestOrganisation } from '@/dev/testing/testOrganisation';
import { StorageError } from '@/lib/storage/encryptedStorage';
import type { NewOutboxItem } from '@/lib/sync/outboxItem';

import type { FaultyPhone } from './faultyPhone';
import type { Random } from './random';
import type { SimulatedRoster } from './roster';

const HOUR_MS = 3_600_000;
const TEXTS = ['Walked to the library.', 'Bà Nguyễn ăn hết 👩🏽‍🦽', '=SUM(A1)\n"quoted"'];

export interface World {
  organisation: TestOrganisation;
  roster: SimulatedRoster;
  phone: FaultyPhone;
  random: Random;
  /** The records that the app told the worker were saved. */
  submittedItems: NewOutboxItem[];
}

type Step = (world: World) => unknown;

async function submit(world: World, item: NewOutboxItem): Promise<void> {
  try {
    await world.phone.services.submit(item);
    world.submittedItems.push(item);
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
  }
}

function submitNote(world: World): Promise<void> {
  const { random, roster, phone, submittedItems } = world;
  const now = phone.services.serverClock.getIsoNow();
  const shift = random.pickItem(roster.shifts);
  const parent = random.pickItem([undefined, submittedItems.findLast(isNote)]);
  // One note in ten is blank, which the server refuses.
  const body = random.getInteger(1, 10) === 1 ? ' ' : `${random.pickItem(TEXTS)} ${randomUUID()}`;
  return submit(world, {
    entity: 'note',
    recordId: randomUUID(),
    dependsOn: parent?.recordId,
    payload: {
      clientId: parent?.payload.clientId ?? shift.clientId,
      shiftId: parent ? null : shift.id,
      parentNoteId: parent?.recordId,
      type: 'progress',
      body,
      createdAt: now,
      submittedAt: now,
    },
  });
}

function submitClockEvent(world: World): Promise<void> {
  const { random, roster, phone } = world;
  return submit(world, {
    entity: 'clock_event',
    recordId: randomUUID(),
    payload: {
      shiftId: random.pickItem(roster.shifts).id,
      kind: random.pickItem(['clock_in', 'clock_in', 'clock_out'] as const),
      reason: randomUUID(),
      ...phone.services.serverClock.getEventTime(),
    },
  });
}

function changeRoster({ organisation, roster, random }: World): Promise<void> {
  const columns = random.pickItem([
    { worker_id: organisation.userIds['sam.taylor'] },
    { worker_id: roster.workerId },
    { cancelled_at: new Date().toISOString() },
    { cancelled_at: null },
  ]);
  return organisation.updateShift(random.pickItem(roster.shifts).id, columns);
}

function isNote(item: NewOutboxItem): item is Extract<NewOutboxItem, { entity: 'note' }> {
  return item.entity === 'note';
}

/** A step that is listed more often is chosen more often. */
export const STEPS: Step[] = [
  submitNote,
  submitNote,
  submitNote,
  submitClockEvent,
  submitClockEvent,
  changeRoster,
  ({ phone }) => phone.services.syncEngine.sync(),
  ({ phone }) => phone.services.syncEngine.sync(),
  ({ phone }) => phone.expireAccessToken(),
  ({ phone }) => phone.restart(),
  ({ phone, random }) => phone.scheduleKill(random.getInteger(0, 12)),
  ({ phone, random }) => phone.device.network.setConnected(random.getInteger(1, 3) > 1),
  ({ phone, random }) => (phone.device.storage.isFull = random.getInteger(1, 4) === 1),
  ({ phone, random }) => phone.device.clock.changeDeviceTime(random.getInteger(-3, 3) * HOUR_MS),
];
