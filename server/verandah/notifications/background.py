"""Runs calls to Redis outside the request, so that an outage cannot delay a response."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore
from typing import cast

from flask import current_app

from verandah.database import run_after_commit

THREAD_COUNT = 8
MAX_PENDING_CALL_COUNT = 5000

logger = logging.getLogger(__name__)


class BackgroundPublisher:
    """A call may be lost: a socket event is only a hint, and periodic jobs repeat the rest."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="publisher")
        self._capacity = BoundedSemaphore(MAX_PENDING_CALL_COUNT)

    def submit_call(self, call: Callable[[], object]) -> None:
        if self._capacity.acquire(blocking=False):
            self._executor.submit(self._run_call, call)
        else:
            logger.warning("call dropped: %d calls to Redis are pending", MAX_PENDING_CALL_COUNT)

    def _run_call(self, call: Callable[[], object]) -> None:
        try:
            call()
        except Exception as error:
            logger.warning("call to Redis failed: %s", type(error).__name__)
        finally:
            self._capacity.release()


def publish_after_commit(call: Callable[[], object]) -> None:
    """Run `call` in another thread once the transaction commits. It has no app context."""
    publisher = cast(BackgroundPublisher, current_app.extensions["verandah_publisher"])
    run_after_commit(lambda: publisher.submit_call(call))
