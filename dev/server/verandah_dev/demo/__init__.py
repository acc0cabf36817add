"""Demo data: a small provider's week, and a second provider that must never see it."""

from datetime import date, datetime, time
from typing import Any
from uuid import UUID

from flask import current_app

from verandah.database import set_organisation
from verandah.extensions import db
from verandah.models.clients import Client, Permission
from verandah.models.organisations import AustralianState, Organisation
from verandah_dev.demo.api_keys import add_api_keys
from verandah_dev.demo.context import Demo, load_accounts
from verandah_dev.demo.documents import add_documents
from verandah_dev.demo.forms import add_forms
from verandah_dev.demo.incidents import add_incidents
from verandah_dev.demo.messages import add_messages
from verandah_dev.demo.people import add_link, add_people, add_team
from verandah_dev.demo.portal import add_portal
from verandah_dev.demo.roster import add_current_shift, add_roster, derive_states, get_current_start
from verandah_dev.demo.shift_reviews import add_shift_reviews

BANKSIA_ID = UUID("6b1f0c52-7a44-4d0e-9a53-3f1d2c8e7b01")
JACARANDA_ID = UUID("c94e2d17-58b3-4f6a-8c20-71a5e9d4f302")


def add_demo_data(now: datetime) -> None:
    # Each organisation needs a session of its own.
    with current_app.app_context():
        add_banksia(BANKSIA_ID, "banksia", "Australia/Sydney", now)
        db.session.commit()
    with current_app.app_context():
        _add_jacaranda(now)
        db.session.commit()


def add_banksia(org_id: UUID, code: str, timezone: str, now: datetime) -> Demo:
    demo = _start_demo(
        org_id,
        "banksia",
        now,
        code=code,
        name="Banksia Community Care",
        timezone=timezone,
        state=AustralianState.NSW,
    )
    add_people(demo)
    add_roster(demo)
    add_forms(demo)
    add_documents(demo)
    add_incidents(demo)
    add_shift_reviews(demo)
    add_messages(demo)
    add_portal(demo)
    add_api_keys(demo)
    return demo


def _add_jacaranda(now: datetime) -> None:
    demo = _start_demo(
        JACARANDA_ID,
        "jacaranda",
        now,
        code="jacaranda",
        name="Jacaranda Home Support",
        timezone="Australia/Brisbane",
        state=AustralianState.QLD,
    )
    demo.add_user("noah.kelly", "Noah Kelly", "+61491570156")
    demo.add_user("amira.haddad", "Amira Haddad", "+61491570006")
    demo.add_user("ruth.evans", "Ruth Evans", "+61491570158")
    demo.add_user("owen.evans", "Owen Evans", "+61491570159")
    team = add_team(demo, "northside", "Northside", ["noah.kelly", "amira.haddad"])
    demo.clients["ruth"] = demo.add(
        Client,
        "ruth",
        external_id="ruth",
        team_id=team.id,
        full_name="Ruth Evans",
        dob=date(1941, 5, 12),
        address="27 River Terrace, Nundah QLD 4012",
        site_lat=-27.4021,
        site_lng=153.0601,
    )
    add_link(demo, "ruth.evans", "ruth", list(Permission))
    add_link(demo, "owen.evans", "ruth", [Permission.VIEW_VISITS])
    add_current_shift(demo, "next", "noah.kelly", "ruth", get_current_start(demo, 10), 2)
    add_current_shift(demo, "later", "noah.kelly", "ruth", demo.get_local_time(3, time(9)), 2)
    derive_states(demo)
    add_api_keys(demo)


def _start_demo(org_id: UUID, accounts_code: str, now: datetime, **values: Any) -> Demo:
    set_organisation(org_id)
    organisation = db.session.get(Organisation, org_id)
    is_new = organisation is None
    if organisation is None:
        organisation = Organisation(
            id=org_id,
            on_call_phone="+61491570006",
            contact_email=f"office@{values['code']}.example",
            **values,
        )
        db.session.add(organisation)
        db.session.flush()
    return Demo(organisation, load_accounts(accounts_code), now, is_new)
