"""A private PostgreSQL server, which a test may crash."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.stack import LOOPBACK_HOST, ManagedProcess


def find_program(name):
    """Return the path of the PostgreSQL program `name`. Debian keeps some of them off PATH."""
    if path := shutil.which(name):
        return path
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


@contextmanager
def run_postgresql(port, log_path):
    """Yield the process of a new cluster on `port`, which trusts the role `postgres`."""
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    with TemporaryDirectory() as data_directory:
        if user:
            shutil.chown(data_directory, user)
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run(
            [find_program("initdb"), *initdb_options, "--no-locale", data_directory],
            cwd=data_directory,
            user=user,
            stdout=subprocess.DEVNULL,
            check=True,
        )
        command = [find_program("postgres"), "-D", data_directory, "-h", LOOPBACK_HOST]
        command += ["-p", str(port), "-k", ""]

        def is_ready():
            return "ready to accept connections" in log_path.read_text()

        with ManagedProcess(command, {}, log_path, is_ready, user) as process:
            process.wait_until_ready()
            yield process
