import pytest

from verandah.phone_numbers import format_phone_number, normalise_phone_number


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("0491 570 006", "+61491570006"),
        ("491570006", "+61491570006"),
        ("+61 (0)491-570-006", "+61491570006"),
        ("(02) 5550 1234", "+61255501234"),
        ("13 11 14", "+61131114"),
        ("1300 975 707", "+611300975707"),
        ("1800 160 401", "+611800160401"),
        ("+44 20 7946 0958", "+442079460958"),
    ],
)
def test_number_is_stored_in_e164(value, expected):
    assert normalise_phone_number(value) == expected


@pytest.mark.parametrize("value", ["", "ask Dana", "0491 570", "5550 1234", "02 5550 1234 ext 5"])
def test_incomplete_or_ambiguous_number_is_refused(value):
    with pytest.raises(ValueError, match="phone number"):
        normalise_phone_number(value)


def test_australian_number_is_formatted_without_its_country_code():
    assert format_phone_number("+61491570006") == "0491 570 006"
