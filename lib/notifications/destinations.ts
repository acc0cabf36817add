import type { NotificationTarget } from '@/lib/adapters/push';
import type { RootRoutes } from '@/lib/navigation/routes';
import { getCollection, type CachedRecords } from '@/lib/sync/records';

export type Destination = {
  [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];

const NOTIFICATION_LIST: Destination = { name: 'Notifications', params: undefined };
const ROSTER: Destination = { name: 'Tabs', params: { screen: 'Today' } };

/** Returns the screen that a tap opens. An unknown kind, from a newer server, opens the list. */
export function getDestination(target: NotificationTarget, records: CachedRecords): Destination {
  const id = target.recordId ?? '';
  switch (target.kind) {
    case 'message':
      return { name: 'Thread', params: { conversationId: id } };
    case 'incident_reported':
    case 'incident_escalated':
    case 'incident_deadline':
      return { name: 'IncidentReview', params: { noteId: id } };
    case 'incident_acknowledged':
      return { name: 'NoteDetail', params: { noteId: id } };
    case 'shift_assigned':
    case 'shift_moved':
    case 'shift_cancelled':
    case 'shift_times_corrected':
    case 'shift_reminder':
      // The phone holds only the shifts within a week of today.
      return id in getCollection(records, 'shifts')
        ? { name: 'ShiftDetail', params: { shiftId: id } }
        : ROSTER;
    case 'shift_unassigned':
    case 'roster_changed':
      return ROSTER;
    case 'change_requested':
      return { name: 'ChangeRequestReview', params: { changeRequestId: id } };
    case 'change_request_approved':
    case 'change_request_declined':
      return { name: 'VisitDetail', params: { shiftId: id } };
    case 'feedback_received':
    case 'feedback_answered':
      return { name: 'FeedbackReview', params: { feedbackId: id } };
    case 'document_published':
      return { name: 'DocumentViewer', params: { documentId: id } };
    default:
      return NOTIFICATION_LIST;
  }
}
