import os
import subprocess

from sqlalchemy import make_url


def run_postgres_tool(program: str, database_url: str, *arguments: str) -> None:
    url = make_url(database_url)
    # The password goes in the environment, because other users of the machine can read a command line.
    public_url = url._replace(drivername="postgresql", password=None).render_as_string()
    variables = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    subprocess.run(
        [program, f"--dbname={public_url}", "--no-owner", "--no-privileges", *arguments], env=variables, check=True
    )
