"""Creates and reads one organisation's rows, each call in its own committed transaction."""

import secrets
from contextlib import contextmanager
from datetime import date, timedelta
from functools import cache
from uuid import uuid4

from sqlalchemy import select

from tests.api import SITE_LAT, SITE_LNG, ApiClient, get_now
from verandah.access.tokens import TokenPurpose, create_token
from verandah.auth.passwords import hash_password
from verandah.database import organisation_transaction
from verandah.extensions import db
from verandah.models.clients import Client, ClientLink, Permission
from verandah.models.notes import Note, NoteType
from verandah.models.notifications import SocketConnection
from verandah.models.organisations import AustralianState, Organisation
from verandah.models.shifts import Shift
from verandah.models.teams import Team, TeamMembership
from verandah.models.users import STAFF_ROLES, AuthSession, User
from verandah.shifts.evidence import lock_shifts
from verandah.shifts.status import update_shift_states

PASSWORD = "correct horse battery"


@cache
def get_password_hash():
    return hash_password(PASSWORD)


class Factory:
    def __init__(self, app):
        self.app = app
        self.org_id = uuid4()
        self.organisation = Organisation(
            id=self.org_id,
            code=f"org-{secrets.token_hex(6)}",
            name="Test Care",
            timezone="Australia/Sydney",
            state=AustralianState.NSW,
            contact_email=f"office-{self.org_id}@example.org",
        )
        with self.transaction():
            db.session.add(self.organisation)
        self.team = self.create(Team, name="Main team")

    @contextmanager
    def transaction(self):
        with self.app.app_context(), organisation_transaction(self.org_id):
            yield

    def create(self, model, **values):
        record = model(org_id=self.org_id, **values)
        with self.transaction():
            db.session.add(record)
        return record

    def list_records(self, model, **filters):
        with self.transaction():
            return db.session.scalars(select(model).filter_by(**filters)).all()

    def reload(self, record):
        [stored_record] = self.list_records(type(record), id=record.id)
        return stored_record

    def update(self, record, **values):
        with self.transaction():
            stored_record = db.session.scalars(select(type(record)).filter_by(id=record.id)).one()
            for name, value in values.items():
                setattr(stored_record, name, value)

    def update_shift(self, shift, **values):
        self.update(shift, **values)
        with self.transaction():
            shifts = lock_shifts(self.org_id, [shift.id]).values()
            update_shift_states(self.org_id, shifts, get_now())

    def run_job(self, job, now=None):
        with self.transaction():
            job(db.session.get_one(Organisation, self.org_id), now or get_now())

    def create_user(self, role, team=None, **overrides):
        """Staff join `team`, or the organisation's first team."""
        username = f"{role}-{secrets.token_hex(4)}"
        values = {
            "username": username,
            "password_hash": get_password_hash(),
            "display_name": f"Test {role.title()}",
            "email": f"{username}@example.org",
        }
        user = self.create(User, role=role, **values | overrides)
        if role in STAFF_ROLES:
            self.create(TeamMembership, team_id=(team or self.team).id, user_id=user.id)
        return user

    def create_client(self, **overrides):
        values = {
            "team_id": self.team.id,
            "full_name": "Margaret Chen",
            "dob": date(1950, 3, 1),
            "address": "14 Wattle Street, Marrickville",
            "site_lat": SITE_LAT,
            "site_lng": SITE_LNG,
        }
        return self.create(Client, **values | overrides)

    def create_link(self, user, client, permissions=tuple(Permission), **overrides):
        return self.create(
            ClientLink,
            user_id=user.id,
            client_id=client.id,
            permissions=[permission.value for permission in permissions],
            **overrides,
        )

    def create_shift(self, worker, client, starts_in=timedelta(minutes=10), **overrides):
        start_at = overrides.pop("start_at", get_now() + starts_in)
        values = {"start_at": start_at, "end_at": start_at + timedelta(hours=2)}
        return self.create(Shift, worker_id=worker.id, client_id=client.id, **values | overrides)

    def create_note(self, author, client, **overrides):
        values = {
            "type": NoteType.PROGRESS,
            "body": "A settled day.",
            "thread_author_id": author.id,
            "payload_hash": "test",
            "created_at": get_now(),
            "submitted_at": get_now(),
            "received_at": get_now(),
        }
        return self.create(Note, author_id=author.id, client_id=client.id, **values | overrides)

    def create_socket_connection(self, user):
        return self.create(
            SocketConnection,
            auth_session_id=uuid4(),
            user_id=user.id,
            sid=str(user.id),
            connected_at=get_now(),
        )

    def sign_in(self, user):
        auth_session = self.create(AuthSession, user_id=user.id, created_at=get_now())
        with self.app.app_context():
            return ApiClient(self.app, create_token(auth_session, TokenPurpose.ACCESS))
