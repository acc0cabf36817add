"""Phone numbers, stored in E.164."""

from typing import Any

import phonenumbers
from marshmallow import ValidationError

from verandah.schemas import Text

DEFAULT_REGION = "AU"
MAX_INPUT_LENGTH = 40


def normalise_phone_number(value: str) -> str:
    """Return `value` in E.164, or raise `ValueError`. A number without `+` is Australian."""
    try:
        number = phonenumbers.parse(value, DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("Not a phone number.") from error
    if number.extension:
        raise ValueError("A phone number must not have an extension.")
    if not phonenumbers.is_valid_number(number):
        raise ValueError(
            "Not a valid phone number. A landline needs its area code, "
            "and an overseas number needs + and its country code."
        )
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone_number(value: str) -> str:
    """Return a stored number as it is dialled from Australia."""
    return phonenumbers.format_out_of_country_calling_number(
        phonenumbers.parse(value), DEFAULT_REGION
    )


class PhoneNumber(Text):
    """A mobile, landline, 13, 1300, 1800 or overseas number, however it is spaced."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_INPUT_LENGTH, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        try:
            return normalise_phone_number(super()._deserialize(value, attr, data, **kwargs))
        except ValueError as error:
            raise ValidationError(str(error)) from error
