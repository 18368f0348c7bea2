"""Runs the production processes on free loopback ports, for fault tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from typing import Self
from urllib.request import urlopen

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 90
STOP_TIMEOUT_SECONDS = 10


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


class ManagedProcess:
    """A restartable child process in its own process group, with its output in `log_path`."""

    def __init__(
        self,
        command: Sequence[str],
        environment: Mapping[str, str],
        log_path: Path,
        is_ready: Callable[[], bool],
        user: str | None = None,
    ) -> None:
        self.command = command
        self.environment = environment
        self.log_path = log_path
        self.is_ready = is_ready
        self.user = user

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.stop()

    def start(self) -> None:
        """Start the process without waiting for it. A restart truncates the log."""
        with self.log_path.open("wb") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **self.environment},
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                user=self.user,
            )

    def wait_until_ready(self) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self.is_ready():
            if self.process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"{self.command} did not start:\n{self.log_path.read_text()}")
            time.sleep(0.1)

    def stop(self, signal_number: signal.Signals = signal.SIGTERM) -> None:
        """Send `signal_number` to the process, then kill whatever is left of its group."""
        self.process.send_signal(signal_number)
        with suppress(subprocess.TimeoutExpired):
            self.process.wait(STOP_TIMEOUT_SECONDS)
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def list_child_pids(self) -> list[int]:
        command = ["pgrep", "-P", str(self.process.pid)]
        output = subprocess.run(command, capture_output=True, text=True, check=False).stdout
        return [int(pid) for pid in output.split()]


class ProductionStack:
    """Creates the processes of one deployment on `database_url`, which must be migrated.

    Logs go to `output_directory`. `settings` override the default environment variables.
    """

    def __init__(self, database_url: str, output_directory: Path, **settings: str) -> None:
        self.output_directory = output_directory
        self.redis_port = find_free_port()
        self.environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.redis_port}",
            "SECRET_KEY": "loopback-only-secret-key-never-use-in-production",
            "SENTRY_DSN": "",
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(find_free_port()),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "summit@example.org",
            **settings,
        }

    def create_redis(self) -> ManagedProcess:
        command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.redis_port)]
        command += ["--save", "", "--dir", str(self.output_directory)]
        return self.create_process("redis", command, "Ready to accept connections")

    def create_gunicorn(
        self, port: int, worker_count: int = 2, app_uri: str = "wsgi:app"
    ) -> ManagedProcess:
        """Return gunicorn with gunicorn.conf.py. It is ready once `GET /health` answers 200."""
        environment = self.environment | {
            "BIND_ADDRESS": f"{LOOPBACK_HOST}:{port}",
            "WEB_CONCURRENCY": str(worker_count),
        }
        command = [sys.executable, "-m", "gunicorn", app_uri]
        log_path = self.output_directory / f"gunicorn-{port}.log"
        return ManagedProcess(command, environment, log_path, lambda: is_healthy(port))

    def create_celery_worker(self, name: str = "worker") -> ManagedProcess:
        command = [sys.executable, "-m", "celery", "-A", "worker", "worker", "--loglevel=INFO"]
        command += ["--concurrency=2", f"--hostname={name}@localhost"]
        return self.create_process(name, command, " ready.")

    def create_celery_beat(self) -> ManagedProcess:
        command = [sys.executable, "-m", "celery", "-A", "worker", "beat", "--loglevel=INFO"]
        command += [f"--schedule={self.output_directory / 'beat-schedule'}"]
        return self.create_process("beat", command, "beat: Starting")

    def create_process(self, name: str, command: Sequence[str], ready_text: str) -> ManagedProcess:
        """Return a process that is ready once its log contains `ready_text`."""
        log_path = self.output_directory / f"{name}.log"
        return ManagedProcess(
            command, self.environment, log_path, lambda: ready_text in log_path.read_text()
        )


def is_healthy(port: int) -> bool:
    try:
        with urlopen(f"http://{LOOPBACK_HOST}:{port}/health", timeout=5):
            return True
    except OSError:
        return False


@contextmanager
def run_processes(*processes: ManagedProcess) -> Iterator[None]:
    """Start `processes` together, wait until each is ready, and stop them in reverse order."""
    with ExitStack() as exit_stack:
        for process in processes:
            exit_stack.enter_context(process)
        for process in processes:
            process.wait_until_ready()
        yield
