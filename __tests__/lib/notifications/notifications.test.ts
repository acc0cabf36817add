import { createI18n } from '@/lib/i18n';
import { buildPushNotifications } from '@/lib/notifications/pushNotifications';
import { getDestination } from '@/lib/notifications/destinations';
import type { AppNotification } from '@/lib/notifications/notification';
import type { CachedRecords } from '@/lib/sync/records';

const { t } = createI18n();

function buildRecords(kinds: string[], readAt: string | null = null): CachedRecords {
  const notifications = kinds.map((kind, index) => [
    `n${index}`,
    { id: `n${index}`, kind, recordId: 'record', readAt } as AppNotification,
  ]);
  return { notifications: Object.fromEntries(notifications) };
}

function listTitles(previous: CachedRecords, current: CachedRecords): string[] {
  return buildPushNotifications(previous, current, t).map(({ title }) => title);
}

test('only notifications that the pull added are shown', () => {
  const previous = buildRecords(['shift_moved']);
  const current = buildRecords(['shift_moved', 'shift_cancelled']);

  expect(listTitles(previous, current)).toEqual(['Shift cancelled']);
});

test('a notification that was read on another phone is not shown', () => {
  expect(listTitles({}, buildRecords(['shift_moved'], '2027-01-11T09:00:00Z'))).toEqual([]);
});

test('a kind from a newer server is not shown', () => {
  expect(listTitles({}, buildRecords(['payslip_ready']))).toEqual([]);
});

test('many notifications become one, but an incident stays separate', () => {
  const current = buildRecords([...Array(4).fill('shift_assigned'), 'incident_reported']);

  expect(listTitles({}, current)).toEqual(['4 new notifications', 'Incident needs review']);
});

test.each([
  ['message', { name: 'Thread', params: { conversationId: 'id' } }],
  ['incident_reported', { name: 'IncidentReview', params: { noteId: 'id' } }],
  ['incident_acknowledged', { name: 'NoteDetail', params: { noteId: 'id' } }],
  ['shift_moved', { name: 'ShiftDetail', params: { shiftId: 'id' } }],
  ['change_requested', { name: 'ChangeRequestReview', params: { changeRequestId: 'id' } }],
  ['change_request_declined', { name: 'VisitDetail', params: { shiftId: 'id' } }],
  ['document_published', { name: 'DocumentViewer', params: { documentId: 'id' } }],
  ['payslip_ready', { name: 'Notifications' }],
])('a tap on %s opens %j', (kind, expectedDestination) => {
  const records = { shifts: { id: {} } } as unknown as CachedRecords;

  expect(getDestination({ kind, recordId: 'id' }, records)).toEqual(expectedDestination);
});

test('a tap on a shift that is not on the phone opens the roster', () => {
  expect(getDestination({ kind: 'shift_assigned', recordId: 'id' }, {})).toEqual({
    name: 'Tabs',
    params: { screen: 'Today' },
  });
});
