import os
import subprocess
import time
from contextlib import contextmanager

import httpx2

from dev.environment import SERVER_DIRECTORY
from dev.isolation import find_free_port
from dev.serve import build_commands, stop_processes


def wait_until(get_result, timeout_seconds=60):
    """Return the first truthy result of `get_result`, which depends on another process."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result within timeout_seconds={timeout_seconds}"
        time.sleep(0.05)
    return result


def is_healthy(url):
    try:
        return httpx2.get(f"{url}/health").is_success
    except httpx2.TransportError:
        return False


@contextmanager
def run_dev_process(environment, settings, name):
    """Run the `api`, `worker` or `beat` dev process on the test's database and Redis prefix."""
    process_environment = environment.model_copy(
        update={"redis_key_prefix": settings.redis_key_prefix, "api_port": find_free_port()}
    )
    command = build_commands(process_environment, reloads=False)[name]
    process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ | process_environment.export_variables())
    process.url = f"http://127.0.0.1:{process_environment.api_port}"
    try:
        if name == "api":
            wait_until(lambda: is_healthy(process.url))
        yield process
    finally:
        stop_processes([process])
