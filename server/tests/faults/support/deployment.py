"""The production set-up, installed as docs/deployment.md describes, on private servers."""

import os
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import psycopg

from dev.stack import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    ProductionStack,
    find_free_port,
    run_processes,
)
from tests.faults.support.clients import HttpClient
from tests.faults.support.postgresql import run_postgresql
from tests.support.smtp import SmtpServer

ORGANIZER_EMAIL = "organizer@example.org"


class Deployment(ExitStack):
    """Two gunicorn instances of one worker each, so that a test chooses the worker by its port."""

    def __init__(self, output_directory):
        super().__init__()
        self.postgresql_port = find_free_port()
        self.database_url = self.get_database_url("postgres")
        self.stack = ProductionStack(self.database_url, output_directory)
        self.ports = [find_free_port(), find_free_port()]

    def get_database_url(self, name):
        return f"postgresql://postgres@{LOOPBACK_HOST}:{self.postgresql_port}/{name}"

    def start(self):
        stack = self.stack
        log_path = stack.output_directory / "postgresql.log"
        self.postgresql = self.enter_context(run_postgresql(self.postgresql_port, log_path))
        self.smtp = self.enter_context(SmtpServer(int(stack.environment["MAIL_PORT"])))
        self.redis = stack.create_redis()
        self.enter_context(run_processes(self.redis))
        self.run_flask("db", "upgrade")
        self.run_flask("create-organizer", ORGANIZER_EMAIL)
        self.gunicorns = [stack.create_gunicorn(port, worker_count=1) for port in self.ports]
        self.workers = [stack.create_celery_worker(f"worker-{index}") for index in range(2)]
        self.beat = stack.create_celery_beat()
        self.enter_context(run_processes(*self.gunicorns, *self.workers, self.beat))
        self.organizer = self.sign_in(ORGANIZER_EMAIL)
        self.organizer.put("/organizer/event", json=build_event_details())

    def run_flask(self, *arguments):
        command = [sys.executable, "-m", "flask", *arguments]
        environment = os.environ | self.stack.environment
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)

    def wait_until_healthy(self):
        """Wait for each worker. The first request on a stale database connection gets a 503."""
        for gunicorn in self.gunicorns:
            gunicorn.wait_until_ready()

    def query_column(self, sql):
        with psycopg.connect(self.database_url) as connection:
            return [value for (value,) in connection.execute(sql)]

    def register_participant(self):
        email = f"{uuid4().hex}@example.org"
        self.organizer.post("/organizer/participants", json={"name": "Maya", "email": email})
        return email

    def request_code(self, email):
        HttpClient(self.ports[0]).post("/auth/request", json={"email": email})

    def verify_code(self, email, code):
        body = HttpClient(self.ports[0]).post("/auth/verify", json={"email": email, "code": code})
        return HttpClient(self.ports[0], body["accessToken"], body["user"])

    def sign_in(self, email):
        self.request_code(email)
        client = self.verify_code(email, self.smtp.wait_for_code(email))
        client.post("/me/onboarding", json={"name": "Maya Lind", "acceptsCodeOfConduct": True})
        return client

    def create_attendee(self):
        return self.sign_in(self.register_participant())

    def read_logs(self, processes=None):
        processes = processes or [*self.gunicorns, *self.workers, self.beat]
        return "".join(process.log_path.read_text() for process in processes)


def build_event_details():
    today = datetime.now(UTC).date()
    return {
        "name": "Health Summit",
        "firstDay": today.isoformat(),
        "secondDay": (today + timedelta(days=1)).isoformat(),
        "timeZone": "UTC",
        "opensAt": "09:00",
        "closesAt": "18:00",
        "venueName": "Congress Centre",
        "meetingPoints": ["Lounge"],
        "supportEmail": "help@example.org",
    }


@contextmanager
def simulate_crash(process, signal_number=signal.SIGKILL):
    """End `process` with `signal_number`, and restart it after the block."""
    process.stop(signal_number)
    try:
        yield
    finally:
        process.start()
        process.wait_until_ready()


@contextmanager
def simulate_freeze(process):
    """Suspend `process` during the block: its connections stay open and get no answer."""
    os.killpg(process.process.pid, signal.SIGSTOP)
    try:
        yield
    finally:
        os.killpg(process.process.pid, signal.SIGCONT)
