"""A PostgreSQL, a Redis, an API and a worker that the test itself starts, and so may kill."""

import glob
import os
import shutil
import signal
import subprocess
import tempfile
from pathlib import Path

import pytest

from dev.environment import SERVER_DIRECTORY, DevEnvironment
from dev.isolation import find_free_port
from dev.serve import build_commands
from dev.services import prepare_services
from tests.support.processes import is_healthy, wait_until

# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


def find_postgres_program(name):
    # Debian keeps the server's programs off PATH.
    search_path = os.pathsep.join([os.environ["PATH"], *glob.glob("/usr/lib/postgresql/*/bin")])
    return shutil.which(name, path=search_path) or pytest.fail(f"PostgreSQL's {name} is not on PATH")


class ManagedProcess:
    def __init__(self, command, crash_signal=signal.SIGKILL, **options):
        self.command, self.crash_signal, self.options = command, crash_signal, options
        self.start()

    def start(self):
        self.process = subprocess.Popen(self.command, **self.options)

    def crash(self):
        self.process.send_signal(self.crash_signal)
        self.process.wait()


class Stack:
    def __init__(self, directory):
        self.directory = directory
        self.postgres_port, self.redis_port = find_free_port(), find_free_port()
        self.environment = DevEnvironment(
            database_url=f"postgresql://triveni@127.0.0.1:{self.postgres_port}/triveni",
            redis_url=f"redis://127.0.0.1:{self.redis_port}",
            api_host="127.0.0.1",
            api_port=find_free_port(),
            smtp_sink_port=find_free_port(),
            dev_state_directory=directory / "state",
        )
        self.url = f"http://127.0.0.1:{self.environment.api_port}"
        self.processes = {}

    def start_postgres(self):
        data_directory, options = self.directory / "postgres", {"user": POSTGRES_USER, "cwd": self.directory}
        subprocess.run(
            [
                find_postgres_program("initdb"),
                "--username=triveni",
                "--auth=trust",
                "--no-sync",
                "-E",
                "UTF8",
                data_directory,
            ],
            check=True,
            **options,
        )
        command = [
            find_postgres_program("postgres"),
            "-D",
            data_directory,
            "-h",
            "127.0.0.1",
            "-p",
            str(self.postgres_port),
            "-k",
            "",
        ]
        # SIGQUIT stops PostgreSQL without a checkpoint, so it starts again with crash recovery.
        self.processes["postgres"] = ManagedProcess(command, signal.SIGQUIT, **options)
        wait_until(
            lambda: (
                subprocess.call([find_postgres_program("pg_isready"), "-h", "127.0.0.1", "-p", str(self.postgres_port)])
                == 0
            )
        )

    def start_processes(self):
        self.processes["redis"] = ManagedProcess(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", ""], cwd=self.directory
        )
        self.start_postgres()
        prepare_services(self.environment)
        self.environment.load_secret_key()
        for name, command in build_commands(self.environment, reloads=False).items():
            self.processes[name] = ManagedProcess(
                command, cwd=SERVER_DIRECTORY, env=os.environ | self.environment.export_variables()
            )
        wait_until(lambda: is_healthy(self.url))


@pytest.fixture
def stack():
    with tempfile.TemporaryDirectory() as directory:
        if POSTGRES_USER:
            shutil.chown(directory, POSTGRES_USER)
        own_stack = Stack(Path(directory))
        try:
            own_stack.start_processes()
            yield own_stack
        finally:
            for process in own_stack.processes.values():
                process.crash()
