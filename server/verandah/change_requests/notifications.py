from verandah.access.teams import list_team_coordinators
from verandah.models.change_requests import ChangeRequest, ChangeRequestStatus
from verandah.models.notifications import NotificationKind
from verandah.notifications.service import create_notifications


def notify_coordinators(change_request: ChangeRequest) -> None:
    create_notifications(
        list_team_coordinators(change_request.org_id, change_request.client.team_id),
        NotificationKind.CHANGE_REQUESTED,
        record_id=change_request.id,
        client_id=change_request.client_id,
        event_at=change_request.original_start,
        send_email=True,
    )


def notify_requester(change_request: ChangeRequest) -> None:
    is_approved = change_request.status is ChangeRequestStatus.APPROVED
    create_notifications(
        [change_request.requester],
        NotificationKind.CHANGE_REQUEST_APPROVED
        if is_approved
        else NotificationKind.CHANGE_REQUEST_DECLINED,
        record_id=change_request.shift_id,
        client_id=change_request.client_id,
        event_at=change_request.original_start,
        send_email=True,
    )
