"""A crash during writes loses nothing that was acknowledged, and needs no operator."""

import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest
import requests

from tests.faults.support.deployment import simulate_crash
from tests.support.polling import wait_until

WRITER_COUNT = 2
WRITE_INTERVAL_SECONDS = 0.1


class Writers:
    """Register participants and request their codes, and record what the server acknowledged."""

    def __init__(self, deployment):
        self.deployment = deployment
        self.stop_requested = Event()
        self.registered_emails = []
        self.mailed_emails = []
        self.attempt_count = 0

    def write_until_stopped(self):
        while not self.stop_requested.wait(WRITE_INTERVAL_SECONDS):
            self.attempt_count += 1
            try:
                email = self.deployment.register_participant()
                self.registered_emails.append(email)
                self.deployment.request_code(email)
                self.mailed_emails.append(email)
            except requests.HTTPError as error:
                if error.response.status_code != 503:
                    raise
            except requests.ConnectionError:
                pass

    def wait_for_attempts(self):
        target_count = self.attempt_count + 6
        wait_until(lambda: self.attempt_count >= target_count)

    def wait_for_acknowledgements(self):
        target_count = len(self.mailed_emails) + 6
        wait_until(lambda: len(self.mailed_emails) >= target_count)

    @contextmanager
    def run_in_background(self):
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            futures = [executor.submit(self.write_until_stopped) for _ in range(WRITER_COUNT)]
            try:
                yield
            finally:
                self.stop_requested.set()
                for future in futures:
                    future.result()


@contextmanager
def kill_children(process):
    """Kill the workers that `process` supervises. It replaces them by itself."""
    for pid in process.list_child_pids():
        os.kill(pid, signal.SIGKILL)
    yield


FAULTS = {
    "web_worker": lambda deployment: kill_children(deployment.gunicorns[0]),
    "celery_worker": lambda deployment: simulate_crash(deployment.workers[0]),
    "redis": lambda deployment: simulate_crash(deployment.redis),
    # An immediate shutdown: the restart replays the write-ahead log.
    "postgresql": lambda deployment: simulate_crash(deployment.postgresql, signal.SIGQUIT),
}


@pytest.mark.parametrize("simulate_fault", FAULTS.values(), ids=FAULTS)
def test_acknowledged_writes_and_mail_survive(deployment, simulate_fault):
    writers = Writers(deployment)

    with writers.run_in_background():
        writers.wait_for_acknowledgements()
        with simulate_fault(deployment):
            writers.wait_for_attempts()
        writers.wait_for_acknowledgements()

    deployment.wait_until_healthy()
    wait_until(lambda: not deployment.query_column("SELECT id FROM jobs"))
    assert set(writers.registered_emails) <= set(deployment.query_column("SELECT email FROM users"))
    assert set(writers.mailed_emails) <= set(deployment.smtp.subjects_by_recipient)
