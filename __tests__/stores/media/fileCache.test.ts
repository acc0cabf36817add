import { createFakeDevice } from '@/dev/standIns';
import type { ClientDocument } from '@/lib/documents/documents';
import { getCaptureDraft } from '@/lib/media/upload';
import { getCollection } from '@/lib/sync/records';

import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../../support/phone';
import { waitUntil } from '../../support/waitUntil';

let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

function listDocuments(phone: Phone): ClientDocument[] {
  return Object.values(getCollection(phone.services.records.getState().records, 'documents'));
}

function getCarePlanId(phone: Phone): string {
  const isCarePlan = ({ kind, clientId }: ClientDocument): boolean =>
    kind === 'care_plan' && clientId === organisation.clientIds.maggie;
  return listDocuments(phone).find(isCarePlan)?.id ?? '';
}

const findPath = (phone: Phone, id: string): string | undefined =>
  phone.device.files.listPaths().find((path) => path.endsWith(id));

async function startDownloadedPhone(): Promise<{ phone: Phone; id: string; path: string }> {
  const phone = await startPhone(organisation);
  await waitUntil(() => listDocuments(phone).every(({ id }) => findPath(phone, id)));
  const id = getCarePlanId(phone);
  return { phone, id, path: findPath(phone, id) ?? '' };
}

test('a care plan that was never opened opens offline after a restart', async () => {
  const { phone, id } = await startDownloadedPhone();
  phone.device.network.setConnected(false);

  await phone.restart();

  expect(decodeText(await phone.services.media.readFile({ type: 'document', id }))).toMatch(
    /^%PDF/,
  );
});

test('a downloaded care plan is encrypted on disk', async () => {
  const { phone, path } = await startDownloadedPhone();

  expect(decodeText(await phone.device.files.readFile(path))).not.toContain('%PDF');
});

test('a damaged copy is downloaded again', async () => {
  const { phone, id, path } = await startDownloadedPhone();

  await phone.device.files.writeFile(path, new Uint8Array(64));

  expect(decodeText(await phone.services.media.readFile({ type: 'document', id }))).toMatch(
    /^%PDF/,
  );
});

test('a client’s files are deleted when the worker is taken off their roster', async () => {
  const { phone, id } = await startDownloadedPhone();

  await organisation.executeSql('UPDATE shifts SET worker_id = NULL');
  await phone.services.syncEngine.sync();

  await waitUntil(() => !findPath(phone, id));
  await expect(phone.services.media.readFile({ type: 'document', id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a Wi-Fi login page is not cached as a care plan', async () => {
  const device = createFakeDevice();
  device.network.intercept = async (config, send) => {
    const response = await send(config);
    const isDownload = config.responseType === 'arraybuffer';
    return isDownload ? { ...response, data: new TextEncoder().encode('<html>') } : response;
  };
  const phone = await startPhone(organisation, 'priya.nair', device);

  const read = phone.services.media.readFile({ type: 'document', id: getCarePlanId(phone) });

  await expect(read).rejects.toMatchObject({ kind: 'offline' });
  expect(device.files.listPaths()).toEqual([]);
});

describe('with a photo that has not been sent', () => {
  let phone: Phone;

  beforeEach(async () => {
    ({ phone } = await startDownloadedPhone());
    const draft = getCaptureDraft(organisation.clientIds.maggie);
    await phone.services.media.pick('camera', draft, { maxCount: 1, photosOnly: true });
  });

  test('an ended sign-in deletes downloads and keeps the photo', async () => {
    await phone.app.session.getState().requireSignIn('session_revoked');

    expect(phone.device.files.listPaths()).toEqual([expect.stringContaining('/uploads/')]);
  });

  test('sign-out deletes every file', async () => {
    await phone.app.session.getState().signOut();

    expect(phone.device.files.listPaths()).toEqual([]);
  });
});
