import os
import signal
import socket
import subprocess
import time
from contextlib import suppress
from pathlib import Path

from tests.release_entry import TIMEOUT_SECONDS

LOOPBACK = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server((LOOPBACK, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK, port)) == 0


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"not true after {TIMEOUT_SECONDS} s: {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


class ManagedProcess:
    """A restartable process in its own process group. Its output is appended to `log_path`."""

    def __init__(self, arguments, log_path: Path, **popen_options):
        self.log_path = log_path
        self._arguments = arguments
        self._popen_options = popen_options
        self._process = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._arguments,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **self._popen_options,
            )

    def send_signal(self, signal_number):
        os.killpg(self._process.pid, signal_number)

    def kill(self, signal_number=signal.SIGKILL):
        """Signal the process and its children, and wait for the process to exit."""
        if self._process is None:
            return
        with suppress(ProcessLookupError):
            self.send_signal(signal_number)
        self._process.wait(TIMEOUT_SECONDS)
        self._process = None

    def list_child_ids(self):
        arguments = ["pgrep", "-P", str(self._process.pid)]
        return [int(line) for line in subprocess.check_output(arguments).split()]
