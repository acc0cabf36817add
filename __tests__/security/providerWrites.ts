import axios, { type AxiosInstance } from 'axios';

import accounts from '@/dev/accounts.json';

import type { TestOrganisation } from '../support/phone';
import { waitUntil } from '../support/waitUntil';
import { MARKER } from './markerWrites';

export const API_KEY_SECRET = accounts.organisations[0]?.apiKey.split('.')[1] ?? '';

const HOUR_MS = 3_600_000;
const EXPORT_KINDS = [
  'timesheets',
  'service-logs',
  'notes',
  'incidents',
  'form-responses',
  'audit-events',
];

export function createProviderApi({ apiUrl, id }: TestOrganisation): AxiosInstance {
  return axios.create({
    baseURL: `${apiUrl}/provider`,
    headers: { Authorization: `Bearer ${id}.${API_KEY_SECRET}`, Connection: 'close' },
  });
}

/** Imports a file that fails, then one that creates the client whose external id is the marker. */
export async function importClients(api: AxiosInstance): Promise<void> {
  const buildCsv = (dob: string) =>
    `Client ID,Name,DOB,Address\n${MARKER},${MARKER},${dob},${MARKER}\n`;
  expect(await importClientFile(api, buildCsv(MARKER))).toBe('failed');
  expect(await importClientFile(api, buildCsv('14/03/1950'))).toBe('succeeded');
}

/** Sends a batch of each kind, which rosters Priya with the imported client, and an invalid one. */
export async function sendBatches(
  organisation: TestOrganisation,
  api: AxiosInstance,
): Promise<void> {
  const [worker] = await organisation.executeSql<{ external_id: string }>(
    "SELECT external_id FROM users WHERE username = 'priya.nair'",
  );
  const name = MARKER;
  const clientExternalId = MARKER;
  const fields = [{ id: 'q1', type: 'text', label: MARKER }];
  const recordsByKind = {
    teams: { name },
    users: { username: MARKER, displayName: name, role: 'nominee', email: `${MARKER}@example.net` },
    clients: { fullName: name, dob: '1950-03-14', address: MARKER, alerts: [MARKER] },
    'emergency-contacts': { clientExternalId, name, relationship: MARKER, phone: '0491 570 159' },
    'client-links': { clientExternalId, userExternalId: MARKER, permissions: ['view_visits'] },
    'form-templates': {
      name,
      kind: 'checklist',
      schema: { sections: [{ id: 'main', title: MARKER, fields }] },
    },
    'funding-categories': {
      clientExternalId,
      name,
      periodStart: '2026-01-01',
      periodEnd: '2099-01-01',
      allocatedCents: 100,
      spentCents: 0,
    },
    shifts: {
      clientExternalId,
      workerExternalId: worker?.external_id,
      startAt: new Date(Date.now() + 30 * HOUR_MS).toISOString(),
      endAt: new Date(Date.now() + 31 * HOUR_MS).toISOString(),
      tasks: [MARKER],
      address: MARKER,
    },
  };
  for (const [kind, record] of Object.entries(recordsByKind)) {
    await api.post(kind, { records: [{ externalId: MARKER, ...record }] });
  }
  const invalidBatch = { records: [{ externalId: MARKER, dob: MARKER }] };
  await expect(api.post('clients', invalidBatch)).rejects.toMatchObject({ status: 422 });
}

/** Publishes a care plan for the imported client, and returns its id. */
export async function publishDocument(api: AxiosInstance): Promise<string> {
  const form = buildUploadForm(`%PDF-1.4 ${MARKER}`, `${MARKER}.pdf`);
  for (const name of ['externalId', 'clientExternalId', 'title', 'summary']) form.set(name, MARKER);
  form.set('kind', 'care_plan');
  return (await api.post('documents', form)).data.id;
}

/** Returns the text of each CSV report, and also requests a client's archive. */
export async function downloadExports(api: AxiosInstance): Promise<string[]> {
  await api.get('client-archive', { params: { clientExternalId: MARKER } });
  const formatDate = (hours: number) =>
    new Date(Date.now() + hours * HOUR_MS).toISOString().slice(0, 10);
  const params = { from: formatDate(-48), to: formatDate(48) };
  const files: string[] = [];
  for (const kind of EXPORT_KINDS) files.push((await api.get(`exports/${kind}`, { params })).data);
  return files;
}

/** Returns the import's final status. */
async function importClientFile(api: AxiosInstance, csv: string): Promise<string> {
  const { data: job } = await api.post('imports/clients', buildUploadForm(csv, `${MARKER}.csv`));
  const getStatus = async (): Promise<string> => (await api.get(`imports/${job.id}`)).data.status;
  await waitUntil(async () => (await getStatus()) !== 'pending');
  return getStatus();
}

function buildUploadForm(content: string, fileName: string): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), fileName);
  return form;
}
