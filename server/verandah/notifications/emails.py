"""The email for each kind of notification. None holds anything about a client."""

from verandah.integrations.mail import Email
from verandah.models.notifications import NotificationKind

_FOOTER = (
    "For privacy, the details are only in the Verandah app. Replies to this email are not read."
)

# The subject, and what the recipient should do.
_WORDING = {
    NotificationKind.INCIDENT_REPORTED: (
        "Urgent: an incident needs your review",
        "A serious or reportable incident has been reported. Open the Team tab to acknowledge it.",
    ),
    NotificationKind.INCIDENT_ESCALATED: (
        "Urgent: an incident has not been acknowledged",
        "A serious or reportable incident has been waiting for 30 minutes. Open the Team tab to "
        "acknowledge it, or contact the coordinators of the other teams.",
    ),
    NotificationKind.INCIDENT_ACKNOWLEDGED: (
        "Your incident report was acknowledged",
        "A coordinator has seen your incident report.",
    ),
    NotificationKind.INCIDENT_DEADLINE: (
        "Reminder: an incident reporting deadline is close",
        "Open the Team tab to check the deadline. Verandah does not notify the regulator for you.",
    ),
    NotificationKind.SHIFT_ASSIGNED: ("You have a new shift", "Please check your roster."),
    NotificationKind.SHIFT_MOVED: ("One of your shifts has moved", "Please check the new time."),
    NotificationKind.SHIFT_CANCELLED: (
        "One of your shifts was cancelled",
        "Please check your roster before you travel.",
    ),
    NotificationKind.SHIFT_UNASSIGNED: (
        "A shift was taken off your roster",
        "Please check your roster before you travel.",
    ),
    NotificationKind.SHIFT_TIMES_CORRECTED: (
        "Your shift times were corrected",
        "A coordinator changed the times of one of your shifts.",
    ),
    NotificationKind.ROSTER_CHANGED: (
        "Your roster has changed",
        "Please check your roster before you travel.",
    ),
    NotificationKind.CHANGE_REQUESTED: (
        "A visit change has been requested",
        "Open the Team tab to answer it.",
    ),
    NotificationKind.CHANGE_REQUEST_APPROVED: (
        "Your visit change was approved",
        "Open Visits to see the details.",
    ),
    NotificationKind.CHANGE_REQUEST_DECLINED: (
        "Your visit change was declined",
        "Open Visits to read the answer.",
    ),
    NotificationKind.FEEDBACK_RECEIVED: ("New feedback", "Open the Team tab to read it."),
    NotificationKind.FEEDBACK_ANSWERED: (
        "Your feedback has a reply",
        "Open Verandah to read it.",
    ),
    NotificationKind.DOCUMENT_PUBLISHED: ("You have a new document", "Open My plan to read it."),
}


def build_notification_email(recipient: str, kind: NotificationKind) -> Email:
    subject, instruction = _WORDING[kind]
    return Email(recipient, subject, f"{instruction}\n\n{_FOOTER}\n")
