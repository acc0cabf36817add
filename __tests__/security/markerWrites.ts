import type { UploadDraft } from '@/lib/media/upload';
import type { NewOutboxItem, OutboxEntity } from '@/lib/sync/outboxItem';

import { getTeamConversationId } from '../support/conversations';
import { buildTextFields, publishVersion } from '../support/formTemplates';
import { buildNoteItem } from '../support/outboxItems';
import type { Phone, TestOrganisation } from '../support/phone';

export const MARKER = 'zq7marker';

type Payloads = { [Item in NewOutboxItem as Item['entity']]: Item['payload'] };
/** Read marks hold ids and numbers only. */
type TextEntity = Exclude<OutboxEntity, 'read_cursor' | 'notification_read' | 'document_read'>;

/** Returns one record of every entity that holds text; a new entity fails the type check. */
export async function buildMarkedItems(organisation: TestOrganisation): Promise<NewOutboxItem[]> {
  await publishVersion(organisation, 'home-safety-check', buildTextFields(1));
  const [template] = await organisation.executeSql<{ id: string; version: number }>(
    "SELECT id, version FROM form_templates WHERE external_id = 'home-safety-check'",
  );
  const clientId = organisation.clientIds.maggie;
  const shiftId = organisation.shiftIds.next;
  const now = new Date().toISOString();
  const responseId = crypto.randomUUID();
  const evidence = { shiftId, recordedAt: now, reason: MARKER };

  const payloads: Pick<Payloads, TextEntity> = {
    clock_event: { shiftId, kind: 'clock_in', occurredAt: now, deviceTime: now, reason: MARKER },
    task_outcome: { ...evidence, task: 'Laundry', isDone: false },
    shift_confirmation: { ...evidence, outcome: 'delivered', method: 'not_confirmed' },
    time_correction_request: { ...evidence, clockInAt: now },
    note: buildNoteItem(organisation, {
      type: 'incident',
      body: MARKER,
      incident: {
        category: 'fall',
        severity: 'high',
        occurredAt: now,
        peopleInvolved: MARKER,
        immediateAction: MARKER,
        reportable: true,
      },
    }).payload,
    form_response: {
      templateId: template?.id ?? '',
      templateVersion: template?.version ?? 0,
      clientId,
      answers: { q1: MARKER },
      createdAt: now,
      submittedAt: now,
    },
    form_addendum: { responseId, clientId, body: MARKER, submittedAt: now },
    message: {
      conversationId: await getTeamConversationId(organisation),
      body: MARKER,
      sentAt: now,
    },
  };
  return Object.entries(payloads).map(([entity, payload]) => ({
    entity,
    payload,
    recordId: entity === 'form_response' ? responseId : crypto.randomUUID(),
  })) as NewOutboxItem[];
}

/** Picks a file with the marker in its name, content and caption, and returns its id. */
export async function stageMarkedFile(phone: Phone, draft: UploadDraft): Promise<string> {
  const { media } = phone.services;
  const bytes = new TextEncoder().encode(`%PDF-1.4 ${MARKER}`);
  phone.device.mediaPicker.chosenFiles = [
    { name: `${MARKER}.pdf`, mime: 'application/pdf', bytes },
  ];
  await media.pick('file', draft, { maxCount: 1, photosOnly: false });
  const id = media.uploads.getState().uploads.at(-1)?.id ?? '';
  await media.uploads.getState().setCaption(id, MARKER);
  return id;
}

/** Queues a team message with a marked file, and returns the file's id. */
export async function sendMarkedAttachment(
  organisation: TestOrganisation,
  phone: Phone,
): Promise<string> {
  const id = crypto.randomUUID();
  const conversationId = await getTeamConversationId(organisation);
  const mediaId = await stageMarkedFile(phone, { draftId: id, target: { conversationId } });
  await phone.services.messages.sendMessage({ id, conversationId, body: MARKER, mediaId });
  return mediaId;
}

export interface ClientRecordIds {
  changeRequestId: string;
  feedbackId: string;
}

export async function writeAsClient(
  organisation: TestOrganisation,
  phone: Phone,
): Promise<ClientRecordIds> {
  const { request } = phone.services.apiClient;
  const clientId = organisation.clientIds.maggie;
  const email = `${MARKER}@example.org`;
  const [visit] = await organisation.executeSql<{ id: string; start_at: string }>(
    `SELECT id, start_at FROM shifts
     WHERE client_id = :clientId AND id NOT IN (SELECT shift_id FROM change_requests)
     ORDER BY start_at DESC LIMIT 1`,
    { clientId },
  );

  const changeRequest = await request('post', '/change-requests', {
    body: {
      id: crypto.randomUUID(),
      shiftId: visit?.id ?? '',
      originalStart: new Date(visit?.start_at ?? '').toISOString(),
      kind: 'cancel',
      reason: MARKER,
    },
  });
  const feedback = await request('post', '/feedback', {
    body: { id: crypto.randomUUID(), clientId, kind: 'complaint', body: MARKER },
  });
  await request('put', '/clients/{client_id}/emergency-contacts/{contact_id}', {
    path: { client_id: clientId, contact_id: crypto.randomUUID() },
    body: { name: MARKER, relationship: MARKER, phone: '0491 570 159' },
  });
  await request('patch', '/clients/{client_id}/contact-details', {
    path: { client_id: clientId },
    body: { email },
  });
  const currentPassword = organisation.getCredentials('maggie.chen').password;
  await request('patch', '/profile', { body: { email, currentPassword } });
  await request('post', '/profile/password', {
    body: { currentPassword, newPassword: `lantern ${MARKER} pebble` },
  });
  await request('post', '/profile/deletion-request', {});
  return { changeRequestId: changeRequest.id, feedbackId: feedback.id };
}
