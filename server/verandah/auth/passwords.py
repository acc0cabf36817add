"""Password strength and hashing, kept off the gevent loop."""

import secrets
from collections.abc import Callable
from functools import cache
from typing import TypeVar

from gevent import get_hub, monkey
from werkzeug.security import check_password_hash, generate_password_hash
from zxcvbn import zxcvbn

from verandah.errors import InvalidInputError

R = TypeVar("R")

MIN_PASSWORD_LENGTH = 12
# zxcvbn estimates at least 10^8 guesses from this score.
MIN_STRENGTH_SCORE = 3
# Scoring time grows quickly with length.
MAX_SCORED_LENGTH = 72


def check_password_strength(password: str, org_code: str, username: str) -> None:
    """Refuse a common password, a keyboard pattern, or one made from the account's names."""
    result = _run_blocking(
        lambda: zxcvbn(password[:MAX_SCORED_LENGTH], [org_code, username, "verandah"])
    )
    if result["score"] < MIN_STRENGTH_SCORE:
        raise InvalidInputError("password is too easy to guess", code="weak_password")


def hash_password(password: str) -> str:
    return _run_blocking(lambda: generate_password_hash(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Take the same time whether or not `password_hash` exists."""
    compared_hash = password_hash or _get_unmatchable_hash()
    return _run_blocking(lambda: check_password_hash(compared_hash, password))


@cache
def _get_unmatchable_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def _run_blocking(function: Callable[[], R]) -> R:
    # scrypt takes about 90 ms, during which a gevent worker would serve nothing else.
    if monkey.is_module_patched("threading"):
        return get_hub().threadpool.apply(function)
    return function()
