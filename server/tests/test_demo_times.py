"""The demo data is built around the current time, and must be plausible at every hour."""

from datetime import UTC, datetime, timedelta
from itertools import combinations
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from verandah.extensions import db
from verandah_dev.demo import add_banksia

ZONE = ZoneInfo("Australia/Sydney")
# Daylight saving starts on the night after this day.
MIDNIGHT = datetime(2027, 10, 2, tzinfo=ZONE)


@pytest.fixture(scope="module", params=[0, 3, 9, 16, 21, 23])
def demo(request, app):
    now = MIDNIGHT + timedelta(hours=request.param, minutes=55)
    org_id = uuid4()
    with app.app_context():
        demo = add_banksia(org_id, org_id.hex, ZONE.key, now.astimezone(UTC))
        db.session.commit()
    return demo


def test_nobody_has_two_shifts_at_once(demo):
    overlaps = [
        (first.external_id, second.external_id)
        for first, second in combinations(demo.shifts.values(), 2)
        if (first.worker_id == second.worker_id or first.client_id == second.client_id)
        and first.start_at < second.end_at
        and second.start_at < first.end_at
    ]

    assert overlaps == []


def test_only_the_shifts_around_now_start_at_night(demo):
    night_keys = {
        key
        for key, shift in demo.shifts.items()
        if not 6 <= shift.start_at.astimezone(ZONE).hour < 22
    }

    assert night_keys <= {"finished", "next"}


def test_client_has_a_visit_that_is_too_soon_to_change(demo):
    assert timedelta(0) < demo.shifts["evening"].start_at - demo.now < timedelta(hours=24)
