"""One client with a user of every role and a record of every kind."""

import secrets
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from tests.api import (
    ApiClient,
    build_clock_item,
    build_incident_item,
    build_item,
    build_note_item,
    get_now,
)
from tests.forms.builders import build_addendum_item, build_response_item, publish
from tests.media.builders import PDF, build_image, upload
from tests.messages.builders import build_message_item, build_read_item
from tests.portal.builders import build_feedback, create_contact, create_funding, send_request
from tests.provider_api import create_provider_api
from tests.shifts.builders import (
    build_confirmation_item,
    build_task_item,
    build_time_request_item,
    correct_times,
)
from verandah.models.incidents import IncidentDeadline
from verandah.models.notifications import Notification
from verandah.models.teams import Team
from verandah.models.users import AuthSession, Role

ANONYMOUS = "anonymous"
API_KEY = "api_key"
PHOTO = build_image(size=(8, 8))


def get_json(response):
    assert response.status_code < 300, response.json
    return response.json if response.data else None


class ClientRecords:
    """Each text holds `marker`, and `staff_marker` if clients and nominees must not read it."""

    def __init__(self, factory, teammate=None):
        """The client joins the team and coordinator of `teammate`, or gets new ones."""
        self.factory = factory
        self.marker = f"marker{secrets.token_hex(6)}"
        self.staff_marker = f"{self.marker}-staff"
        self.finance_marker = f"{self.marker}-finance"
        self._values = {}
        self._values_by_role = {role: {} for role in Role}
        self._add_people(teammate)
        self._add_shifts()
        self._add_notes()
        self._add_incidents()
        self._add_form_response()
        self._add_provider_files()
        self._add_messages()
        self._add_portal_records()
        self._add_account_records()

    def get_values(self, caller):
        """Return the ids and other values that `caller` puts in a request, by placeholder name."""
        values = self._values | self._values_by_role.get(caller, self._values_by_role[Role.CLIENT])
        return {name: str(value) for name, value in values.items()}

    def list_client_record_ids(self):
        names = ["client_id", "shift_id", "visit_id", "note_id", "incident_id", "response_id"]
        names += ["media_id", "document_id", "contact_id", "change_request_id", "feedback_id"]
        return [str(self._values[name]) for name in names]

    def _push(self, role, *items):
        results = self.apis[role].push(*items)
        assert {result["status"] for result in results} == {"ok"}, results

    def _create_user(self, role):
        return self.factory.create_user(role, self.team, external_id=str(uuid4()))

    def _add_people(self, teammate):
        factory = self.factory
        if teammate:
            self.team, coordinator = teammate.team, teammate.users[Role.COORDINATOR]
        else:
            self.team = factory.create(Team, name=str(uuid4()), external_id=str(uuid4()))
            coordinator = self._create_user(Role.COORDINATOR)
        self.users = {
            role: coordinator if role is Role.COORDINATOR else self._create_user(role)
            for role in Role
        }
        self.apis = {role: factory.sign_in(user) for role, user in self.users.items()}
        self.apis[API_KEY] = create_provider_api(factory)
        self.apis[ANONYMOUS] = ApiClient(factory.app)
        self.client = factory.create_client(
            team_id=self.team.id,
            external_id=str(uuid4()),
            full_name=self.marker,
            # A coordinator can set the site only of a client who has none.
            site_lat=None,
            site_lng=None,
            alerts=[self.staff_marker],
            entry_instructions=self.staff_marker,
        )
        factory.create_link(self.users[Role.CLIENT], self.client)
        factory.create_link(self.users[Role.NOMINEE], self.client)
        self._values |= {
            "org_code": factory.organisation.code,
            "username": self.users[Role.WORKER].username,
            "client_id": self.client.id,
            "client_external_id": self.client.external_id,
            "team_external_id": self.team.external_id,
            "worker_id": self.users[Role.WORKER].id,
            "worker_external_id": self.users[Role.WORKER].external_id,
            "nominee_external_id": self.users[Role.NOMINEE].external_id,
        }

    def _create_shift(self, starts_in):
        worker = self.users[Role.WORKER]
        return self.factory.create_shift(worker, self.client, starts_in, tasks=["Laundry"])

    def _add_shifts(self):
        corrected_shift = self._create_shift(timedelta(days=-9))
        get_json(
            correct_times(self.apis[Role.COORDINATOR], corrected_shift, reason=self.staff_marker)
        )
        shift = self.shift = self._create_shift(timedelta(hours=-3))
        clock_in = build_clock_item(shift, occurred_at=shift.start_at, reason=self.staff_marker)
        self._push(
            Role.WORKER,
            clock_in,
            build_clock_item(shift, "clock_out", shift.end_at),
            build_task_item(shift, isDone=False, reason=self.staff_marker),
            build_confirmation_item(shift, confirmerName=self.marker),
            build_time_request_item(shift, reason=self.staff_marker),
        )
        detail = get_json(self.apis[Role.COORDINATOR].get(f"/team/shifts/{shift.id}"))
        visit = self._create_shift(timedelta(days=3))
        self._values_by_role[Role.COORDINATOR]["assigned_shift_id"] = self.factory.create_shift(
            self.users[Role.COORDINATOR], self.client
        ).id
        self._values |= {
            "shift_id": shift.id,
            "assigned_shift_id": shift.id,
            "shift_start": shift.start_at.isoformat(),
            "shift_end": shift.end_at.isoformat(),
            "shift_day": shift.start_at.astimezone(self.factory.organisation.zone_info).date(),
            "review_version": detail["review"]["version"],
            "clock_event_id": clock_in["recordId"],
            "visit_id": visit.id,
            "visit_start": visit.start_at.isoformat(),
        }

    def _upload(self, role, caption, **parent_ids):
        return get_json(upload(self.apis[role], PHOTO, caption=caption, **parent_ids))["id"]

    def _add_notes(self):
        note, retracted_note = (
            build_note_item(self.shift, body=self.staff_marker) for _ in range(2)
        )
        self._push(Role.WORKER, note, retracted_note)
        retraction_path = f"/notes/{retracted_note['recordId']}/retraction"
        get_json(
            self.apis[Role.COORDINATOR].put(retraction_path, json={"reason": self.staff_marker})
        )
        self._values["note_id"] = note["recordId"]
        self._values["media_id"] = self._upload(
            Role.WORKER, self.staff_marker, clientId=self.client.id, noteId=note["recordId"]
        )

    def _add_incidents(self):
        texts = {"immediateAction": self.staff_marker, "handoverSummary": self.staff_marker}
        incidents = {
            name: build_incident_item(self.shift, **texts)
            for name in ("incident_id", "classified_incident_id", "closed_incident_id")
        }
        self._push(Role.WORKER, *incidents.values())
        self._values |= {name: item["recordId"] for name, item in incidents.items()}
        api = self.apis[Role.COORDINATOR]
        review_id = self._values["classified_incident_id"]
        classification = {"scheme": "ndis", "reportableType": "serious_injury"}
        get_json(api.post(f"/incidents/{review_id}/classifications", json=classification))
        closure_path = f"/incidents/{self._values['closed_incident_id']}/closure"
        get_json(api.put(closure_path, json={"outcome": self.staff_marker}))
        deadline = self.factory.list_records(IncidentDeadline, review_id=review_id)[0]
        self._values |= {
            "deadline_id": deadline.id,
            "classification_id": deadline.classification_id,
        }

    def _add_form_response(self):
        template = publish(self.factory).template
        response = build_response_item(self.shift, template, answers={"comment": self.staff_marker})
        self._push(Role.WORKER, response, build_addendum_item(response, body=self.staff_marker))
        self._values |= {"template_id": template.id, "response_id": response["recordId"]}

    def _publish_document(self, kind, title):
        fields = {
            "externalId": str(uuid4()),
            "clientExternalId": self.client.external_id,
            "kind": kind,
            "title": title,
            "file": (BytesIO(PDF), "document.pdf"),
        }
        return get_json(self.apis[API_KEY].post("/provider/documents", data=fields))

    def _add_provider_files(self):
        care_plan = self._publish_document("care_plan", self.marker)
        statement = self._publish_document("statement", self.finance_marker)
        read = {"documentId": care_plan["id"], "readAt": get_now().isoformat()}
        self._push(Role.CLIENT, build_item("document_read", read))
        file = (BytesIO(b"external_id,name\nT1,North"), "teams.csv")
        job = get_json(self.apis[API_KEY].post("/provider/imports/teams", data={"file": file}))
        self._values |= {
            "document_id": care_plan["id"],
            "document_external_id": care_plan["externalId"],
            "statement_id": statement["id"],
            "import_id": job["id"],
        }

    def _add_messages(self):
        recipient = {"userId": str(self.users[Role.COORDINATOR].id)}
        direct_id = get_json(self.apis[Role.WORKER].post("/conversations", json=recipient))["id"]
        for role in Role:
            is_direct = role is Role.WORKER
            conversation_id = direct_id if is_direct else self.client.id
            text = self.staff_marker if is_direct else self.marker
            attachment_id = self._upload(role, text, conversationId=conversation_id)
            self._push(role, build_message_item(conversation_id, text, mediaId=attachment_id))
            self._values_by_role[role] |= {
                "conversation_id": conversation_id,
                "attachment_id": attachment_id,
                "colleague_id": self.users[Role.COORDINATOR if is_direct else Role.WORKER].id,
            }
        self._push(Role.COORDINATOR, build_read_item(direct_id, 1))

    def _add_portal_records(self):
        self.factory.update(create_funding(self.factory, self.client), name=self.finance_marker)
        self._values["contact_id"] = create_contact(self.factory, self.client, self.marker, 1).id
        for days, role in enumerate([Role.CLIENT, Role.NOMINEE], start=4):
            api, visit = self.apis[role], self._create_shift(timedelta(days=days))
            feedback = build_feedback(self.client, body=self.marker)
            values = {
                "change_request_id": get_json(send_request(api, visit, reason=self.marker))["id"],
                "feedback_id": get_json(api.post("/feedback", json=feedback))["id"],
            }
            self._values_by_role[role] |= values
            self._values |= values

    def _add_account_records(self):
        for role, user in self.users.items():
            auth_session = self.factory.create(AuthSession, user_id=user.id, created_at=get_now())
            self._values_by_role[role]["auth_session_id"] = auth_session.id
        notifications = self.factory.list_records(Notification, user_id=self.users[Role.CLIENT].id)
        self._values["notification_id"] = notifications[0].id
