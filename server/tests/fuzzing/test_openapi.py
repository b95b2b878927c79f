"""Sends valid and invalid requests to every route as the demo admin. FUZZ_EXAMPLE_COUNT lengthens the run."""

import os
import re

import httpx2
import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from pydantic.alias_generators import to_snake
from sqlalchemy import select

from dev.demo.loader import load_demo_data
from dev.demo.team import DEMO_PASSWORD, get_demo_email
from dev.environment import SERVER_DIRECTORY
from dev.isolation import create_isolated_environment
from tests.support.processes import run_dev_process
from triveni.core.database import Base
from triveni.core.engine import create_database_engine

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 4))

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": "FUZZ_EXAMPLE_COUNT" in os.environ}}})
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


class DemoApi:
    def __init__(self, environment, url):
        self.url = url
        session = httpx2.post(
            f"{url}/auth/login", json={"email": get_demo_email("admin"), "password": DEMO_PASSWORD}, timeout=60
        ).json()
        self.headers = {"Authorization": f"Bearer {session['accessToken']}"}
        self.company_id = httpx2.get(f"{url}/me", headers=self.headers).json()["memberships"][0]["companyId"]
        engine = create_database_engine(environment.database_url)
        with engine.connect() as connection:
            self.ids_by_table = {
                name: connection.scalar(select(table.c.id).filter_by(company_id=self.company_id).limit(1))
                for name, table in Base.metadata.tables.items()
                if {"id", "company_id"} <= set(table.c.keys())
            }
        engine.dispose()

    def insert_real_ids(self, case):
        """Random ids would stop nearly every request at a 404."""
        if "companyId" in case.path_parameters:
            case.path_parameters["companyId"] = self.company_id
        collection = re.search(r"([a-z-]+)/\{id\}", case.path)
        if collection and (record_id := self.ids_by_table.get(collection[1].replace("-", "_"))):
            case.path_parameters["id"] = str(record_id)
        for name in case.body if isinstance(case.body, dict) else []:
            table_name = f"{to_snake(name).removesuffix('_id')}s".replace("ys", "ies")
            if record_id := self.ids_by_table.get(table_name):
                case.body[name] = str(record_id)


@pytest.fixture(scope="module")
def demo_api():
    with create_isolated_environment() as environment:
        load_demo_data(environment)
        with run_dev_process(environment, environment.build_settings(), "api") as api:
            yield DemoApi(environment, api.url)


@schema.parametrize()
@seed(1)
@settings(max_examples=EXAMPLE_COUNT, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_route_never_answers_5xx(demo_api, case):
    demo_api.insert_real_ids(case)

    response = case.call(base_url=demo_api.url, headers=demo_api.headers)

    assert response.status_code < 500, f"query={case.query} body={case.body}"
