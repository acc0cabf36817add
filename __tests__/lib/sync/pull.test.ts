import { HOUR_MS } from '@/constants/durations';
import { createFakeDevice } from '@/dev/standIns';
import { applyClockEvents } from '@/lib/shifts/shift';
import { filterByEntity } from '@/lib/sync/outboxItem';

import { buildClockEventItem, buildNoteItem } from '../../support/outboxItems';
import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../../support/phone';
import { buildResponse, holdResponse, interceptUrl } from '../../support/responses';

let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

const getCache = (phone: Phone) => phone.services.records.getState();

async function restartOffline(phone: Phone): Promise<void> {
  phone.device.network.setConnected(false);
  await phone.restart();
}

function failWritesAfter(phone: Pick<Phone, 'device'>, writeCount: number): void {
  let remainingCount = writeCount;
  phone.device.storage.onWrite = (key) => {
    if (key.includes('/cache/records/') && remainingCount-- <= 0) throw new Error('Killed');
  };
}

test('the cache opens whole after a restart without a connection', async () => {
  const phone = await startPhone(organisation);
  const { records } = getCache(phone);

  await restartOffline(phone);

  expect(getCache(phone).records).toEqual(records);
});

test('a pull with no change keeps every record object', async () => {
  const phone = await startPhone(organisation);
  const { records } = getCache(phone);

  await phone.services.syncEngine.sync();

  expect(getCache(phone).records).toBe(records);
});

test('an unassigned client leaves the phone, and the unsent note about them stays', async () => {
  const phone = await startPhone(organisation);
  interceptUrl(phone.device, '/sync/push', async (config) => buildResponse(config, 500, ''));
  await phone.services.submit(buildNoteItem(organisation));

  await organisation.executeSql('UPDATE shifts SET worker_id = NULL WHERE client_id = :id', {
    id: organisation.clientIds.maggie,
  });
  await phone.services.syncEngine.sync();
  await restartOffline(phone);

  expect(getCache(phone).records.clients).not.toHaveProperty(organisation.clientIds.maggie);
  expect(phone.services.outbox.getState().items).toHaveLength(1);
});

test('a queued clock-in keeps the shift in progress when a pull says scheduled', async () => {
  const phone = await startPhone(organisation);
  interceptUrl(phone.device, '/sync/push', async (config) => buildResponse(config, 500, ''));
  await phone.services.submit(buildClockEventItem(organisation, phone));

  await phone.services.syncEngine.sync();

  const pulledShift = getCache(phone).records.shifts![organisation.shiftIds.next]!;
  const items = filterByEntity(phone.services.outbox.getState().items, 'clock_event');
  expect([pulledShift.status, applyClockEvents(pulledShift, undefined, items).status]).toEqual([
    'scheduled',
    'in_progress',
  ]);
});

test('a first pull that was cut off does not count as downloaded', async () => {
  const device = createFakeDevice();
  failWritesAfter({ device }, 3);
  const phone = await startPhone(organisation, 'priya.nair', device);

  await restartOffline(phone);

  expect(getCache(phone)).toMatchObject({ syncTime: null, cursor: null });
});

test('a later pull that was cut off leaves the roster readable, without a cursor', async () => {
  const phone = await startPhone(organisation);
  const shiftIds = Object.keys(getCache(phone).records.shifts!).sort();
  failWritesAfter(phone, 1);
  await organisation.executeSql("UPDATE shifts SET tasks = '{Changed}'");
  await phone.services.syncEngine.sync();

  await restartOffline(phone);

  expect(Object.keys(getCache(phone).records.shifts!).sort()).toEqual(shiftIds);
  expect(getCache(phone).cursor).toBeNull();
});

test('an unreadable cache is downloaded again', async () => {
  const phone = await startPhone(organisation);
  const { records } = getCache(phone);
  const keys = await phone.device.storage.listKeys();
  await phone.device.storage.setItems([[keys.find((key) => key.includes('/shifts/'))!, 'damaged']]);

  await phone.restart();
  await phone.services.syncEngine.sync();

  expect(getCache(phone).records).toEqual(records);
});

test('a phone that runs 2 hours fast stores the true clock-in time', async () => {
  const device = createFakeDevice();
  device.clock.changeDeviceTime(2 * HOUR_MS);
  const phone = await startPhone(organisation, 'priya.nair', device);

  await phone.services.submit(buildClockEventItem(organisation, phone));
  await phone.services.syncEngine.sync();

  const { clockInAt } = getCache(phone).records.shifts![organisation.shiftIds.next]!;
  expect(Math.abs(Date.parse(clockInAt!) - Date.now())).toBeLessThan(60_000);
});

test('a pull whose response waited while the phone slept does not move the time', async () => {
  const phone = await startPhone(organisation);
  const pull = holdResponse(phone.device, '/sync/pull');
  const sync = phone.services.syncEngine.sync();
  await pull.answered;

  // Sleep moves the phone's clock, and stops its monotonic clock and timers.
  phone.device.clock.changeDeviceTime(2 * HOUR_MS);
  phone.device.network.setConnected(false);
  pull.release();
  await sync;

  const errorMs = phone.services.serverClock.getNow() - phone.device.clock.getDeviceTime();
  expect(Math.abs(errorMs)).toBeLessThan(60_000);
});

test('a clock set back for the clock-in and then restored opens a review', async () => {
  const phone = await startPhone(organisation);
  phone.device.clock.changeDeviceTime(-3 * 60_000);
  const clockIn = buildClockEventItem(organisation, phone);
  phone.device.clock.changeDeviceTime(3 * 60_000);

  await phone.services.submit(clockIn);
  await phone.services.syncEngine.sync();

  expect(
    await organisation.executeSql('SELECT reasons FROM shift_reviews WHERE shift_id = :id', {
      id: organisation.shiftIds.next,
    }),
  ).toEqual([{ reasons: ['implausible_time'] }]);
});

describe('a client that was read over REST', () => {
  const QUERY_KEY = ['client'];
  let phone: Phone;

  const fetchClient = () =>
    phone.services.queryClient.fetchQuery({
      queryKey: QUERY_KEY,
      queryFn: () =>
        phone.services.apiClient.request('get', '/clients/{client_id}', {
          path: { client_id: organisation.clientIds.maggie },
        }),
    });
  const getClient = () => phone.services.queryClient.getQueryData(QUERY_KEY);
  const unassignShifts = () => organisation.executeSql('UPDATE shifts SET worker_id = NULL');

  beforeEach(async () => {
    phone = await startPhone(organisation);
    await fetchClient();
  });

  test('is dropped when the server refuses to send it again', async () => {
    interceptUrl(phone.device, `/clients/${organisation.clientIds.maggie}`, async (config) =>
      buildResponse(config, 404, '{"code":"not_found","message":"not found"}'),
    );

    await fetchClient().catch(() => undefined);

    expect(getClient()).toBeUndefined();
  });

  test('is dropped when a pull removes a client', async () => {
    await unassignShifts();

    await phone.services.syncEngine.sync();

    expect(getClient()).toBeUndefined();
  });

  test('is kept when the connection is lost', async () => {
    phone.device.network.setConnected(false);

    await fetchClient().catch(() => undefined);

    expect(getClient()).toMatchObject({ fullName: 'Margaret Chen' });
  });
});
