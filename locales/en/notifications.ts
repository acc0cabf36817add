/** A locked phone shows this text, so none of it may name a client. */
export const notifications = {
  title: 'Notifications',
  channelName: 'Alerts and messages',
  unread: '{{count}} new',
  new: 'New',
  markAllRead: 'Mark all as read',
  emptyTitle: 'Nothing new',
  emptyStaff: 'Roster changes and incident alerts will appear here.',
  emptyPortal: 'Answers to your requests and new documents will appear here.',
  deniedTitle: 'Notifications are off on this phone.',
  deniedMessage: 'You will only see them here, when you open the app.',
  shiftTime: 'Shift: {{time}}',
  visitTime: 'Visit: {{time}}',
  deadlineTime: 'Due: {{time}}',
  message: { title: 'New message', body: 'Open Verandah to read it.' },
  summary: { title: '{{count}} new notifications', body: 'Open Verandah to see them.' },
  kinds: {
    incident_reported: {
      title: 'Incident needs review',
      body: 'A serious or reportable incident was reported.',
    },
    incident_escalated: {
      title: 'Incident not acknowledged',
      body: 'A serious or reportable incident has waited 30 minutes.',
    },
    incident_acknowledged: {
      title: 'Incident report acknowledged',
      body: 'A coordinator has seen your report.',
    },
    incident_deadline: {
      title: 'Reporting deadline is close',
      body: 'Check whether the regulator has been notified.',
    },
    shift_assigned: { title: 'New shift', body: 'A shift was added to your roster.' },
    shift_moved: { title: 'Shift moved', body: 'One of your shifts has a new time.' },
    shift_cancelled: { title: 'Shift cancelled', body: 'You do not need to attend.' },
    shift_unassigned: { title: 'Shift removed', body: 'A shift was taken off your roster.' },
    shift_times_corrected: {
      title: 'Shift times corrected',
      body: 'A coordinator changed your clock times.',
    },
    roster_changed: { title: 'Roster changed', body: 'Several of your shifts have changed.' },
    change_requested: { title: 'Visit change requested', body: 'A request needs your answer.' },
    change_request_approved: { title: 'Visit change approved', body: 'Your team said yes.' },
    change_request_declined: {
      title: 'Visit change declined',
      body: 'Your team could not make the change.',
    },
    feedback_received: { title: 'New feedback', body: 'A client or nominee sent feedback.' },
    feedback_answered: { title: 'Reply to your feedback', body: 'Your team has replied.' },
    document_published: { title: 'New document', body: 'There is a new document to read.' },
  },
} as const;
