from datetime import timedelta
from uuid import uuid4

import pytest

from tests.api import get_now
from verandah.extensions import db
from verandah_dev.demo import add_banksia


@pytest.fixture
def start_demo(app):
    org_id = uuid4()

    def add_data(now):
        with app.app_context():
            demo = add_banksia(org_id, org_id.hex, "Australia/Sydney", now)
            db.session.commit()
            return demo

    return add_data


@pytest.mark.parametrize("delay", [timedelta(minutes=5), timedelta(days=30)])
def test_every_start_has_a_finished_shift_and_one_in_10_minutes(start_demo, delay):
    start_demo(get_now())
    now = (get_now() + delay).replace(second=0, microsecond=0)

    shifts = start_demo(now).shifts

    assert shifts["finished"].status == "completed"
    assert (shifts["next"].status, shifts["next"].start_at) == (
        "scheduled",
        now + timedelta(minutes=10),
    )


def test_restart_moves_an_unused_shift_instead_of_adding_one(start_demo):
    first_id = start_demo(get_now()).shifts["next"].id

    assert start_demo(get_now() + timedelta(minutes=5)).shifts["next"].id == first_id
