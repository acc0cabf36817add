import { buildThreads, getThreadSyncState } from '@/lib/notes/thread';

import { buildNote } from './buildNote';

const NOTE = buildNote('note', '2027-01-08T01:00:00Z');

test('threads are newest first, whatever the offset of their times', () => {
  const earlierNote = buildNote('earlier', '2027-01-08T09:00:00+11:00');

  expect(buildThreads([earlierNote, NOTE]).map(({ note }) => note.id)).toEqual(['note', 'earlier']);
});

test('an addendum joins its note even if its clock was behind', () => {
  const addendum = buildNote('addendum', '2027-01-08T00:00:00Z', { parentNoteId: 'note' });

  expect(buildThreads([addendum, NOTE])).toMatchObject([{ addenda: [{ id: 'addendum' }] }]);
});

test('a note that is both queued and stored appears once, as synced', () => {
  const threads = buildThreads([NOTE], [{ ...NOTE, syncState: 'pending' }]);

  expect(threads.map(getThreadSyncState)).toEqual(['synced']);
});

test('a refused note stays failed when the server holds another with its id', () => {
  const threads = buildThreads([NOTE], [{ ...NOTE, body: 'Other text', syncState: 'failed' }]);

  expect(threads).toMatchObject([{ note: { body: 'Other text', syncState: 'failed' } }]);
});

test('a pending addendum makes its thread pending', () => {
  const addendum = buildNote('addendum', '2027-01-09T00:00:00Z', { parentNoteId: 'note' });

  const threads = buildThreads([NOTE], [{ ...addendum, syncState: 'pending' }]);

  expect(threads.map(getThreadSyncState)).toEqual(['pending']);
});
