"""Password hashing, kept off the gevent loop."""

import secrets
from collections.abc import Callable
from functools import cache
from typing import TypeVar

from gevent import get_hub, monkey
from werkzeug.security import check_password_hash, generate_password_hash

R = TypeVar("R")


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
