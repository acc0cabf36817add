from datetime import datetime

import pytest

from tests.shared_cases import get_case_name, load_cases
from verandah.models.shifts import Shift
from verandah.shifts.location import Coordinates, calculate_distance_m, check_location
from verandah.shifts.status import is_in_clock_in_window


@pytest.mark.parametrize("case", load_cases("distance.json")["cases"], ids=get_case_name)
def test_distance_agrees_with_the_reference(case):
    distance_m = calculate_distance_m(Coordinates(**case["start"]), Coordinates(**case["end"]))

    assert distance_m == pytest.approx(case["expectedM"], abs=case["toleranceM"])


@pytest.mark.parametrize("case", load_cases("location-check.json"), ids=get_case_name)
def test_location_check(case):
    site = case["site"] and Coordinates(**case["site"])

    result = check_location(Coordinates(**case["fix"]), case["accuracyM"], site)

    assert (result.flag, result.distance_m) == (case["flag"], case["distanceM"])


@pytest.mark.parametrize("case", load_cases("clock-in-window.json"), ids=get_case_name)
def test_clock_in_window(case):
    start_at, end_at, now = (
        datetime.fromisoformat(case[key]) for key in ("startAt", "endAt", "now")
    )

    assert is_in_clock_in_window(Shift(start_at=start_at, end_at=end_at), now) == case["isOpen"]
