"""Entry for the app's tests and benchmarks: the development server with fixture routes."""

import json
import secrets
from dataclasses import asdict
from datetime import UTC, datetime
from typing import Any, cast
from uuid import UUID, uuid4

from flask import Response, jsonify, request
from sqlalchemy import CursorResult, text

from verandah.access.tokens import TokenPurpose, create_token
from verandah.database import set_organisation
from verandah.extensions import db, get_config
from verandah.integrations import get_integrations
from verandah.models.users import AuthSession
from verandah.shifts.evidence import lock_shifts
from verandah.shifts.status import update_shift_states
from verandah_dev.database import analyze_database
from verandah_dev.demo import add_banksia
from verandah_dev.mailer import FakeMailer
from verandah_dev.wsgi import app

LOCAL_HOUR = 9


def get_morning_timezone(now: datetime) -> str:
    """Return a zone where it is morning, so that the demo's current shifts fall on one day."""
    offset_hours = (LOCAL_HOUR - now.hour + 11) % 24 - 11
    # The sign in an Etc/GMT name is the opposite of its offset.
    return f"Etc/GMT{-offset_hours:+d}"


@app.post("/test/organisations")
def create_test_organisation() -> dict[str, Any]:
    """Add a private copy of the first demo organisation."""
    now = datetime.now(UTC)
    demo = add_banksia(uuid4(), f"test-{secrets.token_hex(6)}", get_morning_timezone(now), now)
    return {
        "id": demo.organisation.id,
        "code": demo.organisation.code,
        "userIds": {username: user.id for username, user in demo.users.items()},
        "clientIds": {key: client.id for key, client in demo.clients.items()},
        "shiftIds": {key: shift.id for key, shift in demo.shifts.items()},
    }


@app.post("/test/organisations/<uuid:org_id>/sql")
def execute_test_sql(org_id: UUID) -> Response:
    set_organisation(org_id)
    body = request.get_json()
    result = cast(CursorResult[Any], db.session.execute(text(body["sql"]), body["parameters"]))
    rows = [dict(row) for row in result.mappings()] if result.returns_rows else []
    return app.response_class(json.dumps(rows, default=str), mimetype="application/json")


@app.post("/test/organisations/<uuid:org_id>/shifts/<uuid:shift_id>/derive")
def derive_test_shift(org_id: UUID, shift_id: UUID) -> dict[str, Any]:
    set_organisation(org_id)
    update_shift_states(org_id, lock_shifts(org_id, [shift_id]).values(), datetime.now(UTC))
    return {}


@app.post("/test/organisations/<uuid:org_id>/tokens")
def create_test_tokens(org_id: UUID) -> list[str]:
    """Sign in each listed user id, without the cost of checking a password."""
    set_organisation(org_id)
    auth_sessions = [
        AuthSession(org_id=org_id, user_id=UUID(user_id), created_at=datetime.now(UTC))
        for user_id in request.get_json()
    ]
    db.session.add_all(auth_sessions)
    return [create_token(auth_session, TokenPurpose.ACCESS) for auth_session in auth_sessions]


@app.post("/test/analyze")
def analyze_test_database() -> dict[str, Any]:
    analyze_database(get_config())
    return {}


@app.get("/test/emails")
def list_test_emails() -> Response:
    mailer = cast(FakeMailer, get_integrations().mailer)
    return jsonify([asdict(email) for email in mailer.list_emails(request.args["recipient"])])
