import { getCaptureDraft } from '@/lib/media/upload';

import { buildNoteItem } from '../support/outboxItems';
import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../support/phone';
import { waitUntil } from '../support/waitUntil';

let organisation: TestOrganisation;
let phone: Phone;
let refusedId: string;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  phone = await startPhone(organisation);
  const blankNote = buildNoteItem(organisation, { body: ' ' });
  refusedId = blankNote.recordId;
  await phone.services.submit(blankNote);
  await phone.services.syncEngine.sync();
});

const listItems = () => phone.services.outbox.getState().items;
const listUploads = () => phone.services.media.uploads.getState().uploads;
const reopenNote = () => phone.services.reopenAsDraft(refusedId, { kind: 'note', data: {} });

async function submitAddendum(): Promise<string> {
  const addendum = buildNoteItem(organisation, { parentNoteId: refusedId });
  await phone.services.submit({ ...addendum, dependsOn: refusedId });
  return addendum.recordId;
}

async function queuePhoto(): Promise<void> {
  const draft = getCaptureDraft(organisation.clientIds.maggie, refusedId);
  await phone.services.media.pick('camera', draft, { maxCount: 1, photosOnly: true });
  await phone.services.media.uploads.getState().queueDrafts([draft.draftId]);
}

async function submitDraft(recordId: string): Promise<void> {
  await phone.services.submit({ ...buildNoteItem(organisation), recordId });
  await phone.services.syncEngine.sync();
}

describe('reopening a refused note', () => {
  test('replaces it with a draft', async () => {
    const draftId = await reopenNote();

    expect(Object.keys(phone.services.drafts.getState().drafts)).toEqual([draftId]);
    expect(listItems()).toEqual([]);
  });

  test('keeps it when the draft cannot be saved', async () => {
    phone.device.storage.isFull = true;

    await expect(reopenNote()).rejects.toThrow('Storage write failed');

    expect(listItems()).toMatchObject([{ recordId: refusedId }]);
  });

  test('makes its addendum wait for the draft, even after a restart', async () => {
    const addendumId = await submitAddendum();

    await reopenNote();
    await phone.restart();
    await phone.services.syncEngine.sync();

    expect(listItems()).toMatchObject([{ recordId: addendumId, state: 'pending' }]);
  });

  test('links its addendum to the note that replaces it', async () => {
    const id = await submitAddendum();

    const draftId = await reopenNote();
    await submitDraft(draftId);

    expect(
      await organisation.executeSql('SELECT parent_note_id FROM notes WHERE id = :id', { id }),
    ).toEqual([{ parent_note_id: draftId }]);
  });

  test('points an unfinished addendum at the draft', async () => {
    const { drafts } = phone.services;
    const data = { parentNoteId: refusedId };
    await drafts.getState().save({ id: 'addendum', kind: 'note', updatedAt: '', data });

    const draftId = await reopenNote();

    expect(drafts.getState().drafts.addendum?.data).toEqual({ parentNoteId: draftId });
  });

  test('links a photo that was added later to the note that replaces it', async () => {
    await queuePhoto();

    const id = await reopenNote();
    await submitDraft(id);
    await waitUntil(() => listUploads().every(({ state }) => state === 'done'));

    expect(
      await organisation.executeSql('SELECT id FROM media_items WHERE note_id = :id', { id }),
    ).toHaveLength(1);
  });
});

describe('discarding a draft', () => {
  test('deletes its files', async () => {
    await queuePhoto();

    await phone.services.discardDraft(await reopenNote());

    expect(listUploads()).toEqual([]);
  });

  test('shows the addendum that waited for it as failed', async () => {
    const addendumId = await submitAddendum();

    await phone.services.discardDraft(await reopenNote());
    await phone.services.syncEngine.sync();

    expect(listItems()).toMatchObject([{ recordId: addendumId, state: 'failed' }]);
  });
});
