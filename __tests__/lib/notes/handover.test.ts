import { buildHandover, type HandoverSources } from '@/lib/notes/handover';
import { buildThreads, type Note } from '@/lib/notes/thread';

import { buildNote } from './buildNote';

const BEFORE = '2027-01-05T00:00:00Z';
const LAST_SHIFT = '2027-01-07T00:00:00Z';
const AFTER = '2027-01-09T00:00:00Z';

function build(overrides: Partial<HandoverSources>) {
  return buildHandover({
    userId: 'priya',
    client: { id: 'maggie', alertsChangedAt: null },
    shifts: [
      { clientId: 'maggie', clockInAt: LAST_SHIFT },
      { clientId: 'tom', clockInAt: '2027-01-10T00:00:00Z' },
    ],
    threads: [],
    incidentHandovers: [],
    documents: [],
    ...overrides,
  });
}

function listNewNoteIds(notes: Note[], overrides: Partial<HandoverSources> = {}) {
  return build({ threads: buildThreads(notes), ...overrides }).threads.map(({ note }) => note.id);
}

test('only notes since the last shift with this client are new', () => {
  expect(listNewNoteIds([buildNote('old', BEFORE), buildNote('new', AFTER)])).toEqual(['new']);
});

test('the worker’s own notes are not new', () => {
  expect(listNewNoteIds([buildNote('own', AFTER, { authorId: 'priya' })])).toEqual([]);
});

test('a note that synced after the last shift is new', () => {
  expect(listNewNoteIds([buildNote('late', BEFORE, { receivedAt: AFTER })])).toEqual(['late']);
});

test('a new addendum makes an old note new', () => {
  const notes = [buildNote('old', BEFORE), buildNote('addendum', AFTER, { parentNoteId: 'old' })];

  expect(listNewNoteIds(notes)).toEqual(['old']);
});

test('without a cached shift, the worker’s last shift note marks it', () => {
  const ownNote = buildNote('own', LAST_SHIFT, { authorId: 'priya' });
  const notes = [buildNote('old', BEFORE), ownNote, buildNote('new', AFTER)];

  expect(listNewNoteIds(notes, { shifts: [] })).toEqual(['new']);
});

test('on a first shift every note is new', () => {
  expect(listNewNoteIds([buildNote('old', BEFORE)], { shifts: [] })).toEqual(['old']);
});

test.each([
  [BEFORE, false],
  [AFTER, true],
])('alerts that changed at %s count as changed: %s', (alertsChangedAt, expected) => {
  expect(build({ client: { id: 'maggie', alertsChangedAt } }).haveAlertsChanged).toBe(expected);
});

test('only this client’s new incident summaries are listed', () => {
  const summary = { clientId: 'maggie', authorId: 'sam', summary: 'Check.', changedAt: AFTER };
  const incidentHandovers = [
    { ...summary, id: 'new' },
    { ...summary, id: 'old', changedAt: BEFORE },
    { ...summary, id: 'other', clientId: 'tom' },
  ];

  expect(build({ incidentHandovers }).incidentHandovers).toMatchObject([{ id: 'new' }]);
});

test('only this client’s new documents are listed', () => {
  const document = { clientId: 'maggie', title: 'Plan', publishedAt: AFTER };
  const documents = [
    { ...document, id: 'new' },
    { ...document, id: 'old', publishedAt: BEFORE },
    { ...document, id: 'other', clientId: 'tom' },
  ];

  expect(build({ documents }).documents).toMatchObject([{ id: 'new' }]);
});
