import os
import subprocess
import sys
import zipfile

import httpx2

from dev.environment import SERVER_DIRECTORY
from dev.isolation import find_free_port
from dev.serve import stop_processes
from dev.services import create_database, drop_database
from tests.support.processes import is_healthy, wait_until


def test_unpacked_wheel_migrates_and_serves_with_the_production_entry(settings, tmp_path, request):
    subprocess.run(["poetry", "build", "--format=wheel", f"--output={tmp_path}"], cwd=SERVER_DIRECTORY, check=True)
    zipfile.ZipFile(next(tmp_path.glob("*.whl"))).extractall(tmp_path)
    database_url, port = settings.database_url.replace("triveni_test_", "triveni_test_wheel_"), find_free_port()
    create_database(database_url)
    request.addfinalizer(lambda: drop_database(database_url))
    variables = {
        name.upper(): str(getattr(settings, name))
        for name in ["redis_url", "redis_key_prefix", "public_url", "file_storage_url", "smtp_host", "smtp_sender"]
    }
    # Python imports from the working directory first, so these commands use the wheel's files and not the checkout's.
    options = {"cwd": tmp_path, "env": os.environ | variables | {"DATABASE_URL": database_url, "SECRET_KEY": "k" * 32}}

    subprocess.run([sys.executable, "-c", "from triveni.cli import main; main()", "migrate"], check=True, **options)
    api = subprocess.Popen([sys.executable, "-m", "uvicorn", "triveni.main:api", f"--port={port}"], **options)
    request.addfinalizer(lambda: stop_processes([api]))
    wait_until(lambda: is_healthy(f"http://127.0.0.1:{port}"))

    assert "This invitation is no longer valid" in httpx2.get(f"http://127.0.0.1:{port}/join/UNKNOWN", timeout=60).text
