"""Who may call each operation. A new operation, push entity or id field needs an entry here."""

from tests.api import SITE_LAT, SITE_LNG
from tests.factories import PASSWORD
from tests.forms.builders import build_definition, build_field
from tests.media.builders import PDF
from tests.provider.builders import build_client_record, build_contact_record, build_user_record
from tests.security.client_records import ANONYMOUS, API_KEY, PHOTO
from tests.security.operations import OK, Expectation
from verandah.models.users import Role

PUBLIC = {ANONYMOUS}
PROVIDER = {API_KEY}
COORDINATOR = {Role.COORDINATOR}
STAFF = {Role.WORKER, Role.COORDINATOR}
PORTAL = {Role.CLIENT, Role.NOMINEE}
USERS = STAFF | PORTAL
HIDDEN_FROM_PORTAL = dict.fromkeys(PORTAL, "not_found")
HIDDEN_FROM_WORKER = {Role.WORKER: "not_found"}

NEW_PASSWORD = "violet kettle under the stairs"
ACCOUNT = {"orgCode": "$org_code", "username": "$username"}
WORKED_TIMES = {"clockInAt": "$shift_start", "clockOutAt": "$shift_end", "reason": "Flat phone"}
INCIDENT = {"note_id": "$incident_id"}
CLASSIFIED_INCIDENT = {"note_id": "$classified_incident_id"}
EVIDENCE = {"shiftId": "$assigned_shift_id", "recordedAt": "$now"}
SUBMISSION = {
    "clientId": "$client_id",
    "shiftId": "$assigned_shift_id",
    "createdAt": "$now",
    "submittedAt": "$now",
}


def expect_push(entity, callers, payload, **options):
    return Expectation("pushItems", callers, body=payload, entity=entity, **options)


def expect_upload(callers, **parent_ids):
    body = {"id": "$new_uuid"} | parent_ids
    return Expectation(
        "uploadMedia", callers, body=body, file=PHOTO, outcomes_by_role=HIDDEN_FROM_PORTAL
    )


def expect_batch(operation_id, record):
    body = {"records": [{"externalId": "NEW"} | record]}
    return Expectation(operation_id, PROVIDER, body=body, hidden_id_outcome="validation_failed")


ACCOUNTS = [
    Expectation("checkLiveness", PUBLIC),
    Expectation("checkReadiness", PUBLIC),
    Expectation("logIn", PUBLIC, body=ACCOUNT | {"password": PASSWORD}),
    Expectation("requestPasswordCode", PUBLIC, body=ACCOUNT),
    Expectation(
        "resetPassword",
        PUBLIC,
        body=ACCOUNT | {"password": NEW_PASSWORD, "code": "00000000"},
        outcome="invalid_code",
    ),
    Expectation(
        "refreshTokens", PUBLIC, body={"refreshToken": "unsigned"}, outcome="invalid_token"
    ),
    Expectation("logOut", USERS),
    Expectation("createSocketToken", USERS),
    Expectation("updateProfile", USERS, body={"phone": "0491 570 156"}),
    Expectation(
        "changeOwnPassword", USERS, body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    ),
    Expectation("listAuthSessions", USERS),
    Expectation("revokeAuthSession", USERS),
    Expectation("requestDataDeletion", USERS),
]

SHIFTS = [
    Expectation("getTeamDay", COORDINATOR, query={"day": "$shift_day"}),
    Expectation("getTeamShift", COORDINATOR),
    Expectation("correctShiftTimes", COORDINATOR, body=WORKED_TIMES | {"workerId": "$worker_id"}),
    Expectation("setClientSite", COORDINATOR, body={"clockEventId": "$clock_event_id"}),
    Expectation("listShiftReviews", COORDINATOR),
    Expectation(
        "acceptShiftReviews",
        COORDINATOR,
        body={"reviews": [{"shiftId": "$shift_id", "version": "$review_version"}]},
    ),
]

NOTES = [
    Expectation("listNoteThreads", STAFF),
    Expectation(
        "listNoteThreads",
        STAFF,
        query={"clientId": "$client_id", "shiftId": "$shift_id", "authorId": "$worker_id"},
        hidden_id_outcome=OK,
    ),
    Expectation("listNoteFilterOptions", COORDINATOR),
    Expectation("getNoteThread", STAFF),
    Expectation("getNoteThread", STAFF, path=INCIDENT),
    Expectation("retractNote", COORDINATOR, body={"reason": "Wrong client"}),
    Expectation("listOpenIncidentReviews", COORDINATOR),
    Expectation("getIncidentReview", COORDINATOR, path=INCIDENT),
    Expectation("acknowledgeIncident", COORDINATOR, path=INCIDENT),
    Expectation(
        "recordIncidentAwareness", COORDINATOR, path=INCIDENT, body={"awareAt": "$shift_start"}
    ),
    Expectation("addIncidentClassification", COORDINATOR, path=INCIDENT, body={"scheme": "cims"}),
    Expectation("removeIncidentClassification", COORDINATOR, path=CLASSIFIED_INCIDENT),
    Expectation(
        "recordRegulatorNotice", COORDINATOR, path=CLASSIFIED_INCIDENT, body={"notifiedAt": "$now"}
    ),
    Expectation("closeIncident", COORDINATOR, path=INCIDENT, body={"outcome": "Resolved"}),
    Expectation("reopenIncident", COORDINATOR, path={"note_id": "$closed_incident_id"}),
    Expectation(
        "listClientFormResponses",
        STAFF,
        query={"shiftId": "$shift_id"},
        outcomes_by_hidden_id={"shift_id": OK},
    ),
    Expectation("getFormResponse", STAFF),
    Expectation("getFormTemplateVersion", STAFF, path={"version": "1"}),
]

FILES = [
    expect_upload(STAFF, clientId="$client_id"),
    expect_upload(STAFF, clientId="$client_id", noteId="$note_id"),
    expect_upload(STAFF, clientId="$client_id", formResponseId="$response_id"),
    expect_upload(USERS, conversationId="$conversation_id"),
    Expectation("getMediaUrl", STAFF, outcomes_by_role=HIDDEN_FROM_PORTAL),
    Expectation(
        "getMediaUrl", STAFF, query={"variant": "thumbnail"}, outcomes_by_role=HIDDEN_FROM_PORTAL
    ),
    Expectation("getMediaUrl", USERS, path={"media_id": "$attachment_id"}),
    Expectation(
        "listClientMedia",
        STAFF,
        query={"noteId": "$note_id"},
        outcomes_by_hidden_id={"note_id": OK},
    ),
    Expectation(
        "listClientMedia",
        STAFF,
        query={"formResponseId": "$response_id"},
        outcomes_by_hidden_id={"response_id": OK},
    ),
    Expectation("listClientDocuments", USERS),
    Expectation("getDocument", USERS),
    Expectation("getDocumentUrl", USERS),
    Expectation(
        "getDocumentUrl",
        PORTAL | COORDINATOR,
        path={"document_id": "$statement_id"},
        outcomes_by_role=HIDDEN_FROM_WORKER,
    ),
]

MESSAGES = [
    Expectation("openConversation", STAFF, body={"userId": "$colleague_id"}),
    Expectation(
        "openConversation",
        COORDINATOR,
        body={"clientId": "$client_id"},
        outcomes_by_role=HIDDEN_FROM_WORKER,
    ),
    Expectation("listMessageRecipients", STAFF),
    Expectation("listConversationMembers", USERS),
    Expectation("listMessages", USERS),
]

CLIENTS = [
    Expectation("getClient", USERS),
    Expectation("listEmergencyContacts", USERS),
    Expectation("listPastVisits", PORTAL),
    Expectation("listPeopleWithAccess", PORTAL),
    Expectation("updateClientContactDetails", PORTAL, body={"phone": "0491 570 156"}),
    Expectation(
        "saveEmergencyContact",
        PORTAL,
        path={"contact_id": "$new_uuid"},
        body={"name": "Grace Chen", "relationship": "Daughter", "phone": "0491 570 156"},
    ),
    Expectation("deleteEmergencyContact", PORTAL),
    Expectation(
        "orderEmergencyContacts",
        PORTAL,
        body={"contactIds": ["$contact_id"]},
        outcomes_by_hidden_id={"contact_id": "contacts_changed"},
    ),
    Expectation(
        "createChangeRequest",
        PORTAL,
        body={
            "id": "$new_uuid",
            "shiftId": "$visit_id",
            "originalStart": "$visit_start",
            "kind": "cancel",
            "reason": "Away",
        },
    ),
    Expectation("withdrawChangeRequest", PORTAL),
    Expectation("listChangeRequests", COORDINATOR),
    Expectation("reviewChangeRequest", COORDINATOR),
    Expectation(
        "approveChangeRequest",
        COORDINATOR,
        body={"acceptedClashIds": ["$visit_id"]},
        outcomes_by_hidden_id={"visit_id": OK},
    ),
    Expectation("declineChangeRequest", COORDINATOR, body={"note": "No cover"}),
    Expectation(
        "createFeedback",
        PORTAL,
        body={"id": "$new_uuid", "clientId": "$client_id", "kind": "compliment", "body": "Thanks"},
    ),
    Expectation("listFeedback", PORTAL | COORDINATOR),
    Expectation("getFeedback", PORTAL | COORDINATOR),
    Expectation("acknowledgeFeedback", COORDINATOR, body={"reply": "Thank you"}),
]

SYNC = [
    Expectation("pullChanges", USERS),
    expect_push(
        "clock_event",
        STAFF,
        {
            "shiftId": "$assigned_shift_id",
            "kind": "clock_in",
            "occurredAt": "$now",
            "deviceTime": "$now",
            "lat": SITE_LAT,
            "lng": SITE_LNG,
            "accuracyM": 10,
        },
    ),
    expect_push("task_outcome", STAFF, EVIDENCE | {"task": "Laundry", "isDone": True}),
    expect_push(
        "shift_confirmation",
        STAFF,
        EVIDENCE | {"outcome": "delivered", "method": "not_confirmed", "reason": "Asleep"},
    ),
    expect_push("time_correction_request", STAFF, EVIDENCE | WORKED_TIMES),
    expect_push(
        "note", STAFF, SUBMISSION | {"type": "progress", "body": "More", "parentNoteId": "$note_id"}
    ),
    expect_push(
        "form_response",
        STAFF,
        SUBMISSION | {"templateId": "$template_id", "templateVersion": 1, "answers": {}},
    ),
    expect_push(
        "form_addendum",
        STAFF,
        {
            "responseId": "$response_id",
            "clientId": "$client_id",
            "body": "More",
            "submittedAt": "$now",
        },
    ),
    expect_push(
        "message",
        USERS,
        {"conversationId": "$conversation_id", "mediaId": "$attachment_id", "sentAt": "$now"},
    ),
    # A read mark for a hidden record is dropped, because a rejection asks the user to act.
    expect_push(
        "read_cursor",
        USERS,
        {"conversationId": "$conversation_id", "sequence": 1},
        hidden_id_outcome=OK,
    ),
    expect_push(
        "document_read",
        USERS,
        {"documentId": "$document_id", "readAt": "$now"},
        hidden_id_outcome=OK,
    ),
    expect_push(
        "notification_read", USERS, {"notificationIds": ["$notification_id"]}, hidden_id_outcome=OK
    ),
]

EXPORT_QUERY = {"from": "2020-01-01", "to": "2100-01-01"}
EXPORT_KINDS = [
    "timesheets",
    "service-logs",
    "notes",
    "incidents",
    "form-responses",
    "audit-events",
]
CLIENT_REFERENCE = {"clientExternalId": "$client_external_id"}

PROVIDERS = [
    expect_batch("upsertTeams", {"name": "North"}),
    expect_batch("upsertUsers", build_user_record(teamExternalIds=["$team_external_id"])),
    expect_batch("upsertClients", build_client_record(teamExternalId="$team_external_id")),
    expect_batch("upsertEmergencyContacts", build_contact_record(**CLIENT_REFERENCE)),
    expect_batch(
        "upsertClientLinks",
        CLIENT_REFERENCE | {"userExternalId": "$nominee_external_id", "permissions": []},
    ),
    expect_batch(
        "upsertShifts",
        CLIENT_REFERENCE
        | {
            "workerExternalId": "$worker_external_id",
            "startAt": "2100-01-01T09:00:00Z",
            "endAt": "2100-01-01T11:00:00Z",
            "formTemplateExternalIds": ["safety"],
        },
    ),
    expect_batch(
        "upsertFormTemplates",
        {"name": "Check", "kind": "checklist", "schema": build_definition(build_field())},
    ),
    expect_batch(
        "upsertFundingCategories",
        CLIENT_REFERENCE
        | {
            "name": "Transport",
            "periodStart": "2026-07-01",
            "periodEnd": "2027-06-30",
            "allocatedCents": 100,
            "spentCents": 0,
        },
    ),
    Expectation(
        "uploadDocument",
        PROVIDER,
        body=CLIENT_REFERENCE | {"externalId": "NEW", "kind": "other", "title": "Plan"},
        file=PDF,
        hidden_id_outcome="validation_failed",
    ),
    Expectation("withdrawDocument", PROVIDER, body={"externalId": "$document_external_id"}),
    Expectation("startImport", PROVIDER, path={"kind": "teams"}, file=b"external_id,name\nT,North"),
    Expectation("getImport", PROVIDER),
    Expectation("readChanges", PROVIDER),
    Expectation("createProviderMediaUrl", PROVIDER),
    *(
        Expectation("downloadExport", PROVIDER, path={"kind": kind}, query=EXPORT_QUERY)
        for kind in EXPORT_KINDS
    ),
    Expectation(
        "downloadExport", PROVIDER, path={"kind": "notes"}, query=EXPORT_QUERY | CLIENT_REFERENCE
    ),
    Expectation("downloadClientArchive", PROVIDER, query=CLIENT_REFERENCE),
]

EXPECTATIONS = [*ACCOUNTS, *SHIFTS, *NOTES, *FILES, *MESSAGES, *CLIENTS, *SYNC, *PROVIDERS]
