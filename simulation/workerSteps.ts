/** Each step records something as its screen does. A full disk or a kill rejects it. */
import { randomUUID } from 'node:crypto';

import { SAMPLE_PHOTO } from '@/dev/standIns/mediaPicker';
import type { Schemas } from '@/lib/api/types';
import { getCaptureDraft, type UploadDraft } from '@/lib/media/upload';
import type { NewOutboxItem, OutboxEntity } from '@/lib/sync/outboxItem';

import type { Photo, World } from './world';

const TEXTS = ['Walked to the library.', 'Bà Nguyễn ăn hết 👩🏽‍🦽', '=SUM(A1)\n"quoted"'];
const REOPENED_DRAFT_KIND = 'reopened_note';

type ReopenedNote = Schemas['NotePayload'] & { replacedId: string };

const getNow = ({ phone }: World): string => phone.services.serverClock.getIsoNow();
const pickShift = ({ random, roster }: World) => random.pickItem(roster.shifts);
const writeText = ({ random }: World): string => `${random.pickItem(TEXTS)} ${randomUUID()}`;

/** One in six is blank, which the server refuses. */
function writeRequiredText(world: World, recordId: string): string {
  if (world.random.getInteger(1, 6) > 1) return writeText(world);
  world.invalidIds.add(recordId);
  return ' ';
}

function listSubmitted<Entity extends OutboxEntity>({ submittedItems }: World, entity: Entity) {
  return submittedItems.filter(
    (item): item is Extract<NewOutboxItem, { entity: Entity }> => item.entity === entity,
  );
}

async function submit(world: World, item: NewOutboxItem, photos: Photo[] = []): Promise<void> {
  await world.phone.services.submit(item);
  world.submittedItems.push(item);
  world.submittedPhotos.push(...photos);
}

/** Returns no photo if the phone could not store it. */
async function takePhoto({ phone }: World, draft: UploadDraft): Promise<Photo[]> {
  const { media } = phone.services;
  const name = `${randomUUID()}.jpg`;
  // A JPEG decoder ignores what follows the image, so each photo can have content of its own.
  const bytes = Uint8Array.from([...SAMPLE_PHOTO.bytes, ...Buffer.from(name)]);
  phone.device.mediaPicker.chosenFiles = [{ ...SAMPLE_PHOTO, name, bytes }];
  await media.pick('camera', draft, { maxCount: 1, photosOnly: true });
  const uploads = media.uploads.getState().uploads.filter(({ fileName }) => fileName === name);
  return uploads.map(({ id, target }) => ({ id, target, bytes }));
}

async function takeOptionalPhoto(world: World, draft: UploadDraft): Promise<Photo[]> {
  return world.random.getInteger(1, 3) === 1 ? takePhoto(world, draft) : [];
}

async function submitNoteWith(
  world: World,
  fields: Partial<Schemas['NotePayload']>,
): Promise<void> {
  const recordId = randomUUID();
  const { id: shiftId, clientId } = pickShift(world);
  const payload: Schemas['NotePayload'] = {
    clientId,
    shiftId,
    type: 'progress',
    body: writeRequiredText(world, recordId),
    createdAt: getNow(world),
    submittedAt: getNow(world),
    ...fields,
  };
  const target = { clientId: payload.clientId, noteId: recordId };
  const photos = await takeOptionalPhoto(world, { draftId: recordId, target });
  const dependsOn = payload.parentNoteId ?? undefined;
  await submit(world, { entity: 'note', recordId, payload, dependsOn }, photos);
}

export function submitNote(world: World): Promise<void> {
  return submitNoteWith(world, {});
}

export function submitIncident(world: World): Promise<void> {
  return submitNoteWith(world, {
    type: 'incident',
    incident: {
      category: 'fall',
      severity: world.random.pickItem(['low', 'high'] as const),
      occurredAt: getNow(world),
      immediateAction: writeText(world),
      reportable: false,
    },
  });
}

export async function submitAddendum(world: World): Promise<void> {
  const parent = listSubmitted(world, 'note').findLast(({ payload }) => !payload.parentNoteId);
  if (!parent) return;
  const { clientId, shiftId, type } = parent.payload;
  await submitNoteWith(world, { clientId, shiftId, type, parentNoteId: parent.recordId });
}

export async function submitFormResponse(world: World): Promise<void> {
  const recordId = randomUUID();
  const { id: shiftId, clientId } = pickShift(world);
  const text = writeRequiredText(world, recordId);
  const target = { clientId, formResponseId: recordId };
  const photos = await takeOptionalPhoto(world, { draftId: recordId, fieldId: 'photos', target });
  const payload = {
    ...world.roster.template,
    clientId,
    shiftId,
    answers: photos.length > 0 ? { text, photos: photos.map(({ id }) => id) } : { text },
    createdAt: getNow(world),
    submittedAt: getNow(world),
  };
  await submit(world, { entity: 'form_response', recordId, payload }, photos);
}

export async function submitFormAddendum(world: World): Promise<void> {
  const response = listSubmitted(world, 'form_response').at(-1);
  if (!response) return;
  await submit(world, {
    entity: 'form_addendum',
    recordId: randomUUID(),
    dependsOn: response.recordId,
    payload: {
      responseId: response.recordId,
      clientId: response.payload.clientId,
      body: writeText(world),
      submittedAt: getNow(world),
    },
  });
}

export function submitClockEvent(world: World): Promise<void> {
  const payload = {
    shiftId: pickShift(world).id,
    kind: world.random.pickItem(['clock_in', 'clock_in', 'clock_out'] as const),
    reason: writeText(world),
    ...world.phone.services.serverClock.getEventTime(),
  };
  return submit(world, { entity: 'clock_event', recordId: randomUUID(), payload });
}

function buildEvidence(world: World) {
  return { shiftId: pickShift(world).id, recordedAt: getNow(world), reason: writeText(world) };
}

export function submitTaskOutcome(world: World): Promise<void> {
  const payload = { ...buildEvidence(world), task: 'Laundry', isDone: false };
  return submit(world, { entity: 'task_outcome', recordId: randomUUID(), payload });
}

export function submitConfirmation(world: World): Promise<void> {
  const payload = {
    ...buildEvidence(world),
    outcome: world.random.pickItem(['delivered', 'client_absent'] as const),
    method: 'not_confirmed' as const,
    travelToClientKm: 12.5,
  };
  return submit(world, { entity: 'shift_confirmation', recordId: randomUUID(), payload });
}

export function submitTimeCorrection(world: World): Promise<void> {
  const payload = { ...buildEvidence(world), clockInAt: new Date().toISOString() };
  return submit(world, { entity: 'time_correction_request', recordId: randomUUID(), payload });
}

export async function sendMessage(world: World): Promise<void> {
  const { conversationId } = world.roster;
  const id = randomUUID();
  const photos = await takeOptionalPhoto(world, { draftId: id, target: { conversationId } });
  const content = { conversationId, body: writeText(world), mediaId: photos[0]?.id };
  const payload = { ...content, sentAt: getNow(world) };
  await world.phone.services.messages.sendMessage({ id, ...content });
  world.submittedItems.push({ entity: 'message', recordId: id, payload });
  world.submittedPhotos.push(...photos);
}

export async function saveClientPhoto(world: World): Promise<void> {
  const { uploads } = world.phone.services.media;
  const draft = getCaptureDraft(pickShift(world).clientId);
  // Deletes a photo that an earlier, interrupted step left on the screen.
  await uploads.getState().discardDraft(
    draft.draftId,
    world.submittedPhotos.map(({ id }) => id),
  );
  const photos = await takePhoto(world, draft);
  await uploads.getState().queueDrafts([draft.draftId]);
  world.submittedPhotos.push(...photos);
}

export async function reopenRefusedNote(world: World): Promise<void> {
  const { outbox, reopenAsDraft } = world.phone.services;
  const item = outbox
    .getState()
    .items.find(({ entity, state }) => entity === 'note' && state === 'failed');
  if (!item) return;
  const data = { ...item.payload, replacedId: item.recordId };
  await reopenAsDraft(item.recordId, { kind: REOPENED_DRAFT_KIND, data });
  world.submittedItems = world.submittedItems.filter(({ recordId }) => recordId !== item.recordId);
}

export async function submitReopenedNotes(world: World): Promise<void> {
  for (const { id, kind, data } of Object.values(world.phone.services.drafts.getState().drafts)) {
    if (kind !== REOPENED_DRAFT_KIND || world.replacedIds.has(id)) continue;
    const { replacedId, ...fields } = data as ReopenedNote;
    const payload = { ...fields, body: writeText(world) };
    const dependsOn = payload.parentNoteId ?? undefined;
    await submit(world, { entity: 'note', recordId: id, payload, dependsOn });
    world.replacedIds.set(id, replacedId);
  }
}
