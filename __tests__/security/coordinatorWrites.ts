import type { Phone, TestOrganisation } from '../support/phone';
import { MARKER, type ClientRecordIds } from './markerWrites';

export async function searchForMarker(phone: Phone): Promise<void> {
  const { request } = phone.services.apiClient;
  await request('get', '/notes', { query: { search: MARKER } });
  await request('get', '/conversations/recipients', { query: { search: MARKER } });
}

export async function correctShift(organisation: TestOrganisation, phone: Phone): Promise<void> {
  await phone.services.apiClient.request('post', '/team/shifts/{shift_id}/corrections', {
    path: { shift_id: organisation.shiftIds.next },
    body: {
      workerId: organisation.userIds['priya.nair'],
      clockInAt: new Date().toISOString(),
      reason: MARKER,
    },
  });
}

/** Classifies, reports, closes and then retracts the incident. */
export async function reviewIncident(phone: Phone, incidentId: string): Promise<void> {
  const { request } = phone.services.apiClient;
  const path = { note_id: incidentId };
  await request('put', '/incidents/{note_id}/acknowledgement', { path });
  const { deadlines } = await request('post', '/incidents/{note_id}/classifications', {
    path,
    body: { scheme: 'other', schemeName: MARKER, dueDate: '2099-01-01' },
  });
  await request('put', '/incidents/{note_id}/deadlines/{deadline_id}/notice', {
    path: { ...path, deadline_id: deadlines[0]?.id ?? '' },
    body: { notifiedAt: new Date().toISOString(), reference: MARKER },
  });
  await request('put', '/incidents/{note_id}/closure', { path, body: { outcome: MARKER } });
  await request('put', '/notes/{note_id}/retraction', { path, body: { reason: MARKER } });
}

export async function answerClient(phone: Phone, ids: ClientRecordIds): Promise<void> {
  const { request } = phone.services.apiClient;
  await request('post', '/change-requests/{change_request_id}/approve', {
    path: { change_request_id: ids.changeRequestId },
    body: { note: MARKER },
  });
  await request('post', '/feedback/{feedback_id}/acknowledge', {
    path: { feedback_id: ids.feedbackId },
    body: { reply: MARKER },
  });
}
