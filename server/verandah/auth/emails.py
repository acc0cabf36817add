"""The text of account emails."""

from datetime import timedelta

from verandah.auth.password_codes import ISSUED_CODE_LIFETIME, REQUESTED_CODE_LIFETIME
from verandah.integrations.mail import Email
from verandah.models.organisations import Organisation
from verandah.models.users import User
from verandah.phone_numbers import format_phone_number


def build_issued_code_email(
    recipient: str, organisation: Organisation, user: User, code: str
) -> Email:
    body = f"""Hello {user.display_name},

{organisation.name} has sent you a code to set your Verandah password.

1. Open the Verandah app and tap "Set or reset your password".
2. Enter these details, then tap "I already have a code".

Organisation code: {organisation.code}
Username: {user.username}
Your code: {code}

The code works once, for {ISSUED_CODE_LIFETIME.days} days. Do not share it.

{_build_help_line(organisation)}
"""
    return Email(recipient, "Set your Verandah password", body)


def build_requested_code_email(
    recipient: str, organisation: Organisation, user: User, code: str
) -> Email:
    minutes = REQUESTED_CODE_LIFETIME // timedelta(minutes=1)
    body = f"""Hello {user.display_name},

Enter this code in the Verandah app to set your password.

Your code: {code}

The code works once, for {minutes} minutes. Do not share it.
If you did not ask for it, you can ignore this email. Your password has not changed.

{_build_help_line(organisation)}
"""
    return Email(recipient, "Your Verandah code", body)


def build_change_email(
    recipient: str, organisation: Organisation, user: User, changed_detail: str
) -> Email:
    """`changed_detail` is "password" or "email address"."""
    body = f"""Hello {user.display_name},

The {changed_detail} for your Verandah account was just changed.
If you did not change it, tell {organisation.name} straight away.

{_build_help_line(organisation)}
"""
    return Email(recipient, f"Your Verandah {changed_detail} was changed", body)


def _build_help_line(organisation: Organisation) -> str:
    phone = organisation.on_call_phone
    call = f"call {format_phone_number(phone)} or " if phone else ""
    return f"For help, {call}email {organisation.contact_email}."
