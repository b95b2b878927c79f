"""Runs the API, the Celery worker, Celery beat and the SMTP sink until one exits or a signal arrives."""

import argparse
import os
import signal
import subprocess
import sys
import threading

from dev.demo.loader import load_demo_data
from dev.environment import SERVER_DIRECTORY, DevEnvironment
from dev.isolation import create_isolated_environment
from dev.smtp_sink import run_smtp_sink

SHUTDOWN_TIMEOUT_SECONDS = 10


def build_commands(environment: DevEnvironment, reloads: bool) -> dict[str, list[str]]:
    api = ["uvicorn", "dev.api:create_dev_api", "--factory", "--log-level=warning", "--timeout-keep-alive=75"]
    api += [f"--host={environment.api_host}", f"--port={environment.api_port}", "--ws-per-message-deflate=false"]
    if reloads:
        api += ["--reload", "--reload-dir=triveni", "--reload-dir=dev"]
    celery = ["celery", "--quiet", "--app=dev.worker"]
    worker = [*celery, "worker", "--pool=threads", "--concurrency=4", "--without-mingle", "--without-gossip"]
    beat = [*celery, "beat", f"--schedule={environment.get_state_path('beat_schedule')}"]
    python = [sys.executable, "-m"]
    return {"api": python + api, "worker": python + worker, "beat": python + beat}


def stop_processes(processes: list[subprocess.Popen[bytes]]) -> None:
    for process in processes:
        process.terminate()
    for process in processes:
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()


def run_stack(environment: DevEnvironment, reloads: bool) -> None:
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    # Created here, so that the child processes do not each generate their own.
    environment.load_secret_key()
    variables = os.environ | environment.export_variables()
    with run_smtp_sink(environment):
        processes = [
            subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=variables)
            for command in build_commands(environment, reloads).values()
        ]
        try:
            while not stop_requested.wait(timeout=0.5):
                for process in processes:
                    if process.poll() is not None:
                        sys.exit(f"{process.args!r} exited with status {process.returncode}")
        finally:
            stop_processes(processes)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--isolated", action="store_true", help="use a temporary database and free ports")
    parser.add_argument("--demo", action="store_true", help="load the demo company into the temporary database")
    arguments = parser.parse_args()
    if not arguments.isolated:
        run_stack(DevEnvironment(), reloads=True)
        return
    with create_isolated_environment() as environment:
        if arguments.demo:
            load_demo_data(environment)
        print(f"http://127.0.0.1:{environment.api_port}", flush=True)
        run_stack(environment, reloads=False)


if __name__ == "__main__":
    main()
