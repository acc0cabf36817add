"""Limits on guessing passwords and requesting codes.

No limit applies to a token, so failures at the sign-in screen never affect a signed-in phone.
Counters are keyed by what the caller typed, so they do not reveal whether an account exists.
"""

import logging
import math
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from ipaddress import IPv6Address, ip_address, ip_network
from typing import TypeVar, cast
from uuid import UUID

from flask import Flask, current_app, request
from limits import RateLimitItem, parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError
from werkzeug.exceptions import TooManyRequests

from verandah.auth.hashing import calculate_keyed_hash
from verandah.config import Config
from verandah.errors import ApiError
from verandah.models.users import normalise_identifier

R = TypeVar("R")

SIGN_INS_PER_ACCOUNT_AND_ADDRESS = parse("10 per 15 minutes")
SIGN_INS_PER_ACCOUNT = parse("50 per hour")
# Only failures count, so any number of people behind one address can sign in.
FAILURES_PER_ADDRESS = parse("300 per 15 minutes")
CODE_REQUESTS_PER_ACCOUNT_AND_ADDRESS = parse("3 per 15 minutes")
CODE_REQUESTS_PER_ACCOUNT = parse("20 per day")
CODE_REQUESTS_PER_ADDRESS = parse("300 per hour")
PASSWORD_CHECKS_PER_AUTH_SESSION = parse("5 per 15 minutes")

# One subscriber controls a whole /64.
IPV6_PREFIX_LENGTH = 64

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class _Limiters:
    shared: RateLimiter
    # Counts in this process while Redis is unavailable.
    local: RateLimiter


def init_throttling(app: Flask, config: Config) -> None:
    storage = RedisStorage(
        config.redis_url,
        connection_pool=app.extensions["redis"].connection_pool,
        key_prefix=f"{config.redis_key_prefix}throttle",
    )
    app.extensions["verandah_limiters"] = _Limiters(
        FixedWindowRateLimiter(storage), FixedWindowRateLimiter(MemoryStorage())
    )


class _Counter:
    def __init__(self, limit: RateLimitItem, *key_parts: str) -> None:
        self._limit = limit
        self._key = calculate_keyed_hash(*key_parts)

    def increment(self) -> None:
        """Count an attempt, and raise 429 if it exceeds the limit."""
        if not _call_limiter(lambda limiter: limiter.hit(self._limit, self._key)):
            raise self._build_error()

    def check(self) -> None:
        if not _call_limiter(lambda limiter: limiter.test(self._limit, self._key)):
            raise self._build_error()

    def clear(self) -> None:
        _call_limiter(lambda limiter: limiter.clear(self._limit, self._key))

    def _build_error(self) -> TooManyRequests:
        stats = _call_limiter(lambda limiter: limiter.get_window_stats(self._limit, self._key))
        retry_after = max(1, math.ceil(stats.reset_time - time.time()))
        return TooManyRequests(f"attempts exceed {self._limit}", retry_after=retry_after)


@contextmanager
def throttle_sign_in(org_code: str, username: str) -> Iterator[None]:
    with (
        throttle_address_failures(),
        _throttle_attempts(*_build_sign_in_counters(org_code, username)),
    ):
        yield


def clear_sign_in_throttle(org_code: str, username: str) -> None:
    for counter in _build_sign_in_counters(org_code, username):
        counter.clear()


@contextmanager
def throttle_address_failures() -> Iterator[None]:
    counter = _Counter(FAILURES_PER_ADDRESS, "failure", _get_address())
    counter.check()
    try:
        yield
    except ApiError:
        counter.increment()
        raise


@contextmanager
def throttle_password_check(auth_session_id: UUID) -> Iterator[None]:
    with _throttle_attempts(_Counter(PASSWORD_CHECKS_PER_AUTH_SESSION, str(auth_session_id))):
        yield


def throttle_code_request(org_code: str, username: str) -> None:
    account = ("code", normalise_identifier(org_code), normalise_identifier(username))
    _Counter(CODE_REQUESTS_PER_ACCOUNT_AND_ADDRESS, *account, _get_address()).increment()
    _Counter(CODE_REQUESTS_PER_ADDRESS, "code", _get_address()).increment()
    _Counter(CODE_REQUESTS_PER_ACCOUNT, *account).increment()


@contextmanager
def _throttle_attempts(*counters: _Counter) -> Iterator[None]:
    """Count before the block, so that parallel guesses cannot pass together. Success clears."""
    for counter in counters:
        counter.increment()
    yield
    for counter in counters:
        counter.clear()


def _build_sign_in_counters(org_code: str, username: str) -> list[_Counter]:
    account = ("sign_in", normalise_identifier(org_code), normalise_identifier(username))
    # In this order, one address cannot use up the account's limit.
    return [
        _Counter(SIGN_INS_PER_ACCOUNT_AND_ADDRESS, *account, _get_address()),
        _Counter(SIGN_INS_PER_ACCOUNT, *account),
    ]


def _get_address() -> str:
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        # A Unix socket has no address.
        return ""
    if not isinstance(address, IPv6Address):
        return str(address)
    return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))


def _call_limiter(operation: Callable[[RateLimiter], R]) -> R:
    limiters = cast(_Limiters, current_app.extensions["verandah_limiters"])
    try:
        return operation(limiters.shared)
    except RedisError:
        logger.warning("Redis is unavailable; throttling per process")
        return operation(limiters.local)
