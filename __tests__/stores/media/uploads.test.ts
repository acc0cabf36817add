import { createNetworkError } from '@/dev/standIns/network';
import { SAMPLE_PHOTO } from '@/dev/standIns/mediaPicker';
import { getCaptureDraft, type Upload, type UploadDraft } from '@/lib/media/upload';

import { answerUploadsWith, buildPdfFile } from '../../support/media';
import { buildNoteItem } from '../../support/outboxItems';
import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../../support/phone';
import { waitUntil } from '../../support/waitUntil';

const MEGABYTE = 1024 * 1024;
const OPTIONS = { maxCount: 10, photosOnly: false };

let organisation: TestOrganisation;
let phone: Phone;
let captureDraft: UploadDraft;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  phone = await startPhone(organisation);
  captureDraft = getCaptureDraft(organisation.clientIds.maggie);
});

const getStore = () => phone.services.media.uploads.getState();
const listStates = (): Upload['state'][] => getStore().uploads.map(({ state }) => state);
const countUploadRequests = (): number =>
  phone.device.network.requestedUrls.filter((url) => url === '/media').length;
const listStoredMedia = () =>
  organisation.executeSql<{ id: string; note_id: string | null }>(
    'SELECT * FROM media_items WHERE client_id IS NOT NULL AND uploader_id = :userId',
    { userId: organisation.userIds['priya.nair'] },
  );
const waitForIdleUploader = () =>
  waitUntil(() => phone.services.media.uploadProgress.getState().uploadId === null);
const waitForEmptyQueue = () => waitUntil(() => listStates().every((state) => state === 'done'));

async function queueFile(): Promise<string> {
  await phone.services.media.pick('file', captureDraft, OPTIONS);
  const id = getStore().uploads.at(-1)?.id ?? '';
  await getStore().queueDrafts([captureDraft.draftId]);
  return id;
}

function getNoteDraft(noteId: string): UploadDraft {
  return { draftId: noteId, target: { clientId: organisation.clientIds.maggie, noteId } };
}

async function stageNotePhoto() {
  const note = buildNoteItem(organisation);
  await phone.services.media.pick('camera', getNoteDraft(note.recordId), OPTIONS);
  return note;
}

async function killAppBehindCamera(draft: UploadDraft): Promise<void> {
  const { mediaPicker, files } = phone.device;
  mediaPicker.isKilledBehindCamera = true;
  void phone.services.media.pick('camera', draft, OPTIONS);
  await waitUntil(() => files.listTemporaryUris().length === 1);
  // A killed app runs no cleanup.
  jest.spyOn(files, 'deleteAllTemporaryFiles').mockResolvedValueOnce();
  await phone.restart();
}

describe('staging', () => {
  test('a photo in a draft survives a restart and is not sent', async () => {
    await stageNotePhoto();

    await phone.restart();
    await phone.services.syncEngine.sync();

    expect(listStates()).toEqual(['staged']);
    expect(countUploadRequests()).toBe(0);
  });

  test('a staged file is encrypted, and no plain copy remains', async () => {
    phone.device.mediaPicker.chosenFiles = [buildPdfFile()];

    await phone.services.media.pick('file', captureDraft, OPTIONS);

    const [path = ''] = phone.device.files.listPaths().filter((name) => name.includes('/uploads/'));
    const storedText = new TextDecoder().decode(await phone.device.files.readFile(path));
    expect(storedText).not.toContain('Discharge');
    expect(phone.device.files.listTemporaryUris()).toEqual([]);
  });

  test('a photo taken while the app was killed returns to its draft', async () => {
    await phone.services.drafts
      .getState()
      .save({ id: 'note-1', kind: 'note', updatedAt: '', data: {} });

    await killAppBehindCamera(getNoteDraft('note-1'));

    expect(getStore().uploads).toMatchObject([{ draftId: 'note-1', state: 'staged' }]);
  });

  test('a recovered photo whose draft was not stored is offered for the client’s record', async () => {
    await killAppBehindCamera(getNoteDraft('note-1'));

    expect(getStore().uploads).toMatchObject([{ draftId: captureDraft.draftId, state: 'staged' }]);
  });

  test('a photo that finishes converting after its note was submitted is queued', async () => {
    const note = buildNoteItem(organisation);
    phone.device.network.setConnected(false);
    await phone.services.submit(note);

    await phone.services.media.pick('library', getNoteDraft(note.recordId), OPTIONS);
    await waitUntil(() => !listStates().includes('staged'));

    expect(listStates()).toEqual(['queued']);
  });

  test('a leftover file that cannot be deleted does not stop the app from opening', async () => {
    const { files } = phone.device;
    await files.writeFile(`users/${phone.services.user.id}/uploads/leftover`, new Uint8Array(1));
    jest.spyOn(files, 'deleteFile').mockRejectedValue(new Error('Disk I/O error'));

    await phone.restart();

    expect(phone.app.session.getState().session.status).toBe('signedIn');
  });

  test('an unreadable entry is counted, and its file is kept', async () => {
    const { storage, files } = phone.device;
    await stageNotePhoto();
    const key = (await storage.listKeys()).find((name) => name.includes('/uploads/items/')) ?? '';
    await storage.setItems([[key, 'damaged']]);

    await phone.restart();

    expect(getStore().unreadableCount).toBe(1);
    expect(files.listPaths()).toContainEqual(expect.stringContaining('/uploads/'));
  });

  test.each([
    ['reports its size', { ...buildPdfFile(), sizeBytes: 25 * MEGABYTE + 1 }],
    ['reports no size', buildPdfFile(25 * MEGABYTE + 1)],
  ])('a file over 25 MB is refused when the picker %s', async (_name, file) => {
    phone.device.mediaPicker.chosenFiles = [file];

    const result = await phone.services.media.pick('file', captureDraft, OPTIONS);

    expect(result).toEqual({ stagedCount: 0, problem: 'tooLarge' });
  });

  test('a file that only claims to be a PDF is refused', async () => {
    phone.device.mediaPicker.chosenFiles = [{ ...buildPdfFile(), bytes: new Uint8Array(100) }];

    const result = await phone.services.media.pick('file', captureDraft, OPTIONS);

    expect(result.problem).toBe('unsupportedType');
  });

  test('a full phone is reported, and nothing is listed as saved', async () => {
    phone.device.storage.isFull = true;

    const result = await phone.services.media.pick('camera', captureDraft, OPTIONS);

    expect([result.problem, listStates()]).toEqual(['storageFull', []]);
  });

  test('no plain copy remains of photos that could not be stored', async () => {
    phone.device.mediaPicker.chosenFiles = [SAMPLE_PHOTO, SAMPLE_PHOTO];
    phone.device.files.onWrite = () => {
      throw new Error('No space left on device');
    };

    await phone.services.media.pick('library', captureDraft, OPTIONS);

    expect(phone.device.files.listTemporaryUris()).toEqual([]);
  });

  test('discarding a draft deletes its files', async () => {
    const note = await stageNotePhoto();

    await getStore().discardDraft(note.recordId);

    expect(phone.device.files.listPaths().filter((path) => path.includes('/uploads/'))).toEqual([]);
  });
});

describe('a photo of a note', () => {
  test('waits while its note is retrying, then links to it', async () => {
    const { network } = phone.device;
    const note = await stageNotePhoto();
    network.intercept = (config, send) =>
      config.url === '/sync/push' ? Promise.reject(createNetworkError()) : send(config);
    await phone.services.submit(note);
    await phone.services.syncEngine.sync();
    expect([listStates(), countUploadRequests()]).toEqual([['queued'], 0]);

    network.intercept = (config, send) => send(config);
    await phone.services.syncEngine.resume();
    await waitForEmptyQueue();

    expect(await listStoredMedia()).toMatchObject([{ note_id: note.recordId }]);
  });

  test('is sent when the app dies straight after the note is stored', async () => {
    const note = await stageNotePhoto();
    await phone.services.media.dispose();
    await phone.services.outbox.getState().enqueue(note);

    await phone.restart();
    await waitForEmptyQueue();

    expect(await listStoredMedia()).toMatchObject([{ note_id: note.recordId }]);
  });

  test('is sent when the disk was full after Submit and the client has since left the roster', async () => {
    const { storage } = phone.device;
    const note = await stageNotePhoto();
    storage.onWrite = (key) => (storage.isFull = !key.includes('/outbox/'));
    await organisation.executeSql('UPDATE shifts SET worker_id = NULL');
    await phone.services.submit(note);
    await phone.services.syncEngine.sync();

    storage.onWrite = () => undefined;
    storage.isFull = false;
    await phone.services.syncEngine.sync();
    await waitForEmptyQueue();

    expect(await listStoredMedia()).toMatchObject([{ note_id: note.recordId }]);
  });

  test('follows a failed note into its new draft', async () => {
    const failedNote = await stageNotePhoto();
    await phone.services.submit({ ...failedNote, payload: { ...failedNote.payload, body: ' ' } });
    await phone.services.syncEngine.sync();
    const note = buildNoteItem(organisation);

    await getStore().moveDraft(failedNote.recordId, note.recordId);
    await phone.services.submit(note);
    await waitForEmptyQueue();

    expect(await listStoredMedia()).toMatchObject([{ note_id: note.recordId }]);
  });
});

describe('sending', () => {
  test('a queued photo uploads intact after the cache directory is emptied', async () => {
    phone.device.network.setConnected(false);
    const id = await queueFile();
    await waitForIdleUploader();
    await phone.device.files.deleteAllTemporaryFiles();
    await phone.restart();

    phone.device.network.setConnected(true);
    await waitForEmptyQueue();

    const coordinatorPhone = await startPhone(organisation, 'dana.wright');
    const bytes = await coordinatorPhone.services.media.readFile({ type: 'media', id });
    expect(bytes).toEqual(SAMPLE_PHOTO.bytes);
  });

  test('a lost response is retried within 5 seconds and leaves one row', async () => {
    const { network, clock } = phone.device;
    network.intercept = async (config, send) => {
      const response = await send(config);
      if (config.url === '/media' && countUploadRequests() === 1) throw createNetworkError();
      return response;
    };
    await queueFile();
    await waitForIdleUploader();

    clock.advance(5_000);
    await waitForEmptyQueue();

    expect([countUploadRequests(), (await listStoredMedia()).length]).toEqual([2, 1]);
  });

  test('a 1 MB file at 256 kbit/s completes without delaying an incident', async () => {
    const { network, clock, mediaPicker } = phone.device;
    mediaPicker.chosenFiles = [buildPdfFile(MEGABYTE)];
    const occurredAt = new Date().toISOString();
    const incident = buildNoteItem(organisation, {
      type: 'incident',
      incident: { category: 'fall', severity: 'high', occurredAt, reportable: false },
    });
    let incidentCountDuringUpload = 0;
    network.intercept = async (config, send) => {
      if (config.url !== '/media') return send(config);
      await phone.services.submit(incident);
      await phone.services.syncEngine.sync();
      const sql = 'SELECT id FROM notes WHERE id = :id';
      incidentCountDuringUpload = (await organisation.executeSql(sql, { id: incident.recordId }))
        .length;
      for (let loaded = 0; loaded < MEGABYTE; loaded += 32_000) {
        clock.advance(1_000);
        config.onUploadProgress?.({
          loaded,
          bytes: 32_000,
          progress: loaded / MEGABYTE,
          lengthComputable: true,
        });
      }
      return send(config);
    };

    await queueFile();
    await waitForEmptyQueue();

    expect([incidentCountDuringUpload, countUploadRequests()]).toEqual([1, 1]);
  });

  test('an upload is not timed out while the system drains its send buffer', async () => {
    const { network, clock, mediaPicker } = phone.device;
    mediaPicker.chosenFiles = [buildPdfFile(MEGABYTE)];
    network.intercept = (config, send) => {
      // 1 MB at 256 kbit/s, with no progress event.
      if (config.url === '/media') clock.advance(33_000);
      return send(config);
    };

    await queueFile();
    await waitForEmptyQueue();

    expect(countUploadRequests()).toBe(1);
  });

  test.each([
    ['a Wi-Fi login page', 200, '<html>Log in</html>'],
    ['an answer about nothing', 200, {}],
    ['a server outage', 503, { code: 'service_unavailable', message: '' }],
  ])('%s leaves the file pending', async (_name, status, data) => {
    answerUploadsWith(phone.device, status, data);

    await queueFile();
    await waitForIdleUploader();

    expect([listStates(), countUploadRequests()]).toEqual([['queued'], 1]);
  });

  test('Retry-After holds uploads even on reconnection', async () => {
    answerUploadsWith(phone.device, 429, '', { 'retry-after': '30' });
    await queueFile();
    await waitForIdleUploader();

    phone.device.network.setConnected(true);
    await waitForIdleUploader();

    expect(countUploadRequests()).toBe(1);
  });

  test('a refused file stays on the phone, and the next one is sent', async () => {
    const truncatedPhoto = { ...SAMPLE_PHOTO, bytes: SAMPLE_PHOTO.bytes.slice(0, 40) };
    phone.device.mediaPicker.chosenFiles = [truncatedPhoto, SAMPLE_PHOTO];
    await queueFile();
    await waitUntil(() => !listStates().includes('queued'));

    await phone.restart();

    expect(getStore().uploads[0]).toMatchObject({ state: 'failed', lastError: 'damaged_file' });
    expect(await listStoredMedia()).toHaveLength(1);
  });

  test('a sent photo still opens offline after it leaves the queue', async () => {
    const id = await queueFile();
    await waitUntil(async () => {
      await phone.services.syncEngine.sync();
      return listStates().length === 0;
    });

    phone.device.network.setConnected(false);

    expect(await phone.services.media.readFile({ type: 'thumbnail', id })).toEqual(
      SAMPLE_PHOTO.bytes,
    );
  });
});
