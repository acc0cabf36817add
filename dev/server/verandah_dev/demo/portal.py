"""Maggie's funding, a change request for the coordinator to decide, and some feedback."""

from datetime import date, timedelta

from verandah.models.change_requests import ChangeRequest, ChangeRequestKind
from verandah.models.feedback import Feedback, FeedbackKind
from verandah.models.funding import FundingCategory
from verandah_dev.demo.context import Demo

ONE_DAY = timedelta(days=1)


def add_portal(demo: Demo) -> None:
    _add_funding(demo)
    _add_change_request(demo)
    demo.add(
        Feedback,
        "compliment",
        client_id=demo.clients["maggie"].id,
        author_id=demo.users["grace.chen"].id,
        kind=FeedbackKind.COMPLIMENT,
        body="Mum has been so much more confident on her walks. Please thank Priya for "
        "letting her set the pace.",
        created_at=demo.now - ONE_DAY,
    )


def _get_period(day: date, month_count: int, first_month: int = 1) -> tuple[date, date]:
    """Return the first and last day of the `month_count`-month period that holds `day`."""
    month_index = day.year * 12 + day.month - 1
    start_index = month_index - (day.month - first_month) % month_count
    start, next_start = (
        date(index // 12, index % 12 + 1, 1) for index in (start_index, start_index + month_count)
    )
    return start, next_start - ONE_DAY


def _add_funding(demo: Demo) -> None:
    quarter = _get_period(demo.today, 3)
    previous_quarter = _get_period(quarter[0] - ONE_DAY, 3)
    financial_year = _get_period(demo.today, 12, first_month=7)
    for client_key, name, (start, end), allocated_cents, spent_cents in (
        ("maggie", "Daily life", quarter, 795_000, 79_500),
        ("maggie", "Community", financial_year, 1_000_000, 1_025_000),
        ("maggie", "Daily life", previous_quarter, 795_000, 761_240),
        ("henry", "Everyday living", quarter, 549_100, 64_800),
    ):
        demo.add(
            FundingCategory,
            f"{client_key}/{name}/{start}",
            client_id=demo.clients[client_key].id,
            name=name,
            period_start=start,
            period_end=end,
            allocated_cents=allocated_cents,
            spent_cents=spent_cents,
            updated_at=demo.now - 3 * ONE_DAY,
        )


def _add_change_request(demo: Demo) -> None:
    shift = demo.shifts["maggie+6"]
    delay = timedelta(hours=5)
    demo.add(
        ChangeRequest,
        "reschedule",
        shift_id=shift.id,
        client_id=shift.client_id,
        requester_id=demo.users["grace.chen"].id,
        kind=ChangeRequestKind.RESCHEDULE,
        original_start=shift.start_at,
        original_end=shift.end_at,
        proposed_start=shift.start_at + delay,
        proposed_end=shift.end_at + delay,
        reason="Mum has a hearing test that morning. Could Sam come after lunch?",
        created_at=demo.now - timedelta(hours=2),
    )
