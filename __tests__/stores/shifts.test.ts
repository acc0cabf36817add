import { removedShiftSchema } from '@/lib/shifts/removedShift';

import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../support/phone';
import { buildClockEventItem } from '../support/outboxItems';

let organisation: TestOrganisation;
let phone: Phone;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  phone = await startPhone(organisation);
});

const listDrafts = () =>
  Object.values(phone.services.drafts.getState().drafts).map((draft) => ({
    ...draft,
    data: removedShiftSchema.parse(draft.data),
  }));

async function recordClockEvent(kind: 'clock_in' | 'clock_out'): Promise<void> {
  await phone.services.submit(buildClockEventItem(organisation, phone, kind));
  await phone.services.syncEngine.sync();
}

async function assignShift(username: 'sam.taylor' | 'priya.nair'): Promise<void> {
  await organisation.updateShift(organisation.shiftIds.next, {
    worker_id: organisation.userIds[username],
  });
  await phone.services.syncEngine.sync();
}

describe('a reassigned shift', () => {
  test('can be clocked out of by the worker who was clocked in, even after a restart', async () => {
    await recordClockEvent('clock_in');
    await assignShift('sam.taylor');
    await phone.restart();

    await phone.services.shifts.clockOutOfRemovedShift(listDrafts()[0]!);
    await phone.services.syncEngine.sync();

    expect(
      await organisation.executeSql(
        'SELECT kind, is_counted FROM clock_events WHERE shift_id = :id ORDER BY kind',
        { id: organisation.shiftIds.next },
      ),
    ).toEqual([
      { kind: 'clock_in', is_counted: true },
      { kind: 'clock_out', is_counted: true },
    ]);
  });

  test('keeps a clock-out for a clock-in that was made offline', async () => {
    phone.device.network.setConnected(false);
    await recordClockEvent('clock_in');
    await assignShift('sam.taylor');

    phone.device.network.setConnected(true);
    await phone.services.syncEngine.sync();

    expect(listDrafts()).toMatchObject([{ data: { shiftId: organisation.shiftIds.next } }]);
  });

  test('leaves nothing behind if the worker had not clocked in', async () => {
    await assignShift('sam.taylor');

    expect(listDrafts()).toEqual([]);
  });

  test('leaves nothing behind if the worker had clocked out', async () => {
    await recordClockEvent('clock_in');
    await recordClockEvent('clock_out');

    await assignShift('sam.taylor');

    expect(listDrafts()).toEqual([]);
  });

  test('needs no separate clock-out once it is given back', async () => {
    await recordClockEvent('clock_in');
    await assignShift('sam.taylor');

    await assignShift('priya.nair');

    expect(listDrafts()).toEqual([]);
  });
});
