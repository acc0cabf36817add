"""Phones that write concurrently. Each repeats a request until it is acknowledged, never after."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event
from uuid import uuid4

import requests

from resilience.phone import build_clock_item, build_incident_item, build_note_item, build_pdf
from resilience.processes import POLL_INTERVAL_SECONDS, wait_until
from tests.release_entry import TIMEOUT_SECONDS

MAX_ROUND_COUNT_PER_PHONE = 300
ROUND_COUNT_PER_PHASE = 6


class Load:
    """A round is one push of a note and a high-severity incident, then one upload."""

    def __init__(self):
        self.acknowledged_items = []
        self.acknowledged_files = {}
        # The status code of each failed attempt, or None where no response arrived.
        self.failure_statuses = []
        self.is_stopping = Event()

    @property
    def incident_ids(self):
        items = self.acknowledged_items
        return [item["recordId"] for item in items if "incident" in item["payload"]]

    def wait_for_rounds(self):
        target_count = len(self.acknowledged_files) + ROUND_COUNT_PER_PHASE
        wait_until(lambda: len(self.acknowledged_files) >= target_count, "the load progresses")

    def wait_for_failures(self):
        target_count = len(self.failure_statuses) + ROUND_COUNT_PER_PHASE
        wait_until(lambda: len(self.failure_statuses) >= target_count, "requests fail")

    def work_shift(self, phone, shift):
        self._push(phone, [build_clock_item(shift, "clock_in")])
        for _ in range(MAX_ROUND_COUNT_PER_PHONE):
            if self.is_stopping.is_set():
                break
            self._push(phone, [build_note_item(shift), build_incident_item(shift)])
            self._upload(phone, shift)
        self._push(phone, [build_clock_item(shift, "clock_out")])

    def _push(self, phone, items):
        results = self._retry_request(partial(phone.send_push, items)).json()["results"]
        assert [result["status"] for result in results] == ["ok"] * len(items), results
        self.acknowledged_items.extend(items)

    def _upload(self, phone, shift):
        media_id, content = str(uuid4()), build_pdf()
        self._retry_request(partial(phone.send_upload, shift, media_id, content))
        self.acknowledged_files[media_id] = content

    def _retry_request(self, send_request):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = send_request()
            except requests.RequestException:
                self.failure_statuses.append(None)
            else:
                if response.ok:
                    return response
                # The app marks an item as failed after a 4xx, and does not send it again.
                assert response.status_code >= 500, response.text
                self.failure_statuses.append(response.status_code)
            time.sleep(POLL_INTERVAL_SECONDS)
        raise TimeoutError(f"no acknowledgement in {TIMEOUT_SECONDS} s: {self.failure_statuses}")


@contextmanager
def run_load(shifts_by_phone):
    """Run the block under load, with acknowledged rounds both before and after it."""
    load = Load()
    with ThreadPoolExecutor(len(shifts_by_phone)) as executor:
        futures = [executor.submit(load.work_shift, *entry) for entry in shifts_by_phone.items()]
        try:
            load.wait_for_rounds()
            yield load
            load.wait_for_rounds()
        finally:
            load.is_stopping.set()
            for future in futures:
                future.result()
