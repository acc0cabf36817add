"""Handles requests in a child process whose memory and processor time the kernel limits.

Unlike tracemalloc, the limit covers native allocations, such as Pillow's pixel buffers.
"""

import re
import resource
import time
from concurrent.futures import ProcessPoolExecutor
from functools import cache
from multiprocessing import get_context
from pathlib import Path

from PIL import Image

from tests.api import ApiClient
from verandah_dev.app import create_dev_app

MEGABYTE = 1024 * 1024
MAX_PROCESSOR_SECONDS = 5


class CappedProcess:
    def __init__(self, config):
        self._config = config
        self._executor = ProcessPoolExecutor(1, get_context("spawn"))

    def call_function(self, function, *arguments, max_bytes):
        """Past `max_bytes` of new memory, allocation fails. Past the time, the process dies."""
        future = self._executor.submit(_call_capped, self._config, max_bytes, function, *arguments)
        return future.result()

    def post_request(self, api, path, *, max_bytes, **options):
        """Return the status code and JSON body. A failed allocation answers 500."""
        arguments = self._config, api.token, path, options
        return self.call_function(_post_request, *arguments, max_bytes=max_bytes)

    def close(self):
        self._executor.shutdown()


@cache
def _get_app(config):
    Image.init()
    return create_dev_app(config)


def _post_request(config, token, path, options):
    response = ApiClient(_get_app(config), token).post(path, **options)
    return response.status_code, response.json


def _call_capped(config, max_bytes, function, *arguments):
    # Start-up does not count towards the limits.
    _get_app(config)
    limits = {
        resource.RLIMIT_DATA: _read_data_bytes() + max_bytes,
        resource.RLIMIT_CPU: int(time.process_time()) + 1 + MAX_PROCESSOR_SECONDS,
    }
    previous_limits = {name: resource.getrlimit(name) for name in limits}
    for name, limit in limits.items():
        resource.setrlimit(name, (limit, previous_limits[name][1]))
    try:
        return function(*arguments)
    finally:
        for name, previous_limit in previous_limits.items():
            resource.setrlimit(name, previous_limit)


def _read_data_bytes():
    return int(re.search(r"VmData:\s+(\d+) kB", Path("/proc/self/status").read_text())[1]) * 1024
