"""Calls every company route of the OpenAPI document from outside the demo company, so new routes need no edit here."""

from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.api import create_dev_api
from dev.demo.loader import load_demo_data
from dev.isolation import create_isolated_environment
from tests.support.openapi import list_company_operations
from tests.support.server import Server
from triveni.companies.models import Company
from triveni.core.database import Base

COMPANY_TABLES = [table for table in Base.metadata.tables.values() if "company_id" in table.c]

parametrize_operations = pytest.mark.parametrize(
    "operation", list_company_operations(), ids=lambda operation: operation.name
)


class DemoCompany:
    def __init__(self, server):
        self.server = server
        [(self.id,)] = server.execute_statement(select(Company.id).order_by(Company.created_at).limit(1))
        self.rows_by_table = self.read_rows()
        identified_rows = [rows for table, rows in self.rows_by_table.items() if rows and "id" in table.c]
        self.record_ids = {str(row.id) for rows in identified_rows for row in rows if isinstance(row.id, UUID)}
        self.sample_ids = [str(rows[0].id) for rows in identified_rows if isinstance(rows[0].id, UUID)]

    def read_rows(self):
        return {
            table: self.server.execute_statement(
                select(table).filter_by(company_id=self.id).order_by(*table.primary_key)
            )
            for table in COMPANY_TABLES
        }


@pytest.fixture(scope="module")
def demo_company():
    with create_isolated_environment() as environment, TestClient(create_dev_api(environment)) as client:
        load_demo_data(environment)
        yield DemoCompany(Server(client, client.app.state.runtime))


@pytest.fixture
def outsider(demo_company):
    return demo_company.server.create_company(name="Another company")


@parametrize_operations
def test_request_without_a_token_gets_401(demo_company, operation):
    request = operation.build_requests(demo_company.id, demo_company.sample_ids[0])[0]

    assert demo_company.server.client.request(operation.method, request.path, **request.options).status_code == 401


@parametrize_operations
def test_member_of_another_company_gets_403(demo_company, outsider, operation):
    request = operation.build_requests(demo_company.id, demo_company.sample_ids[0])[0]

    assert outsider.request(operation.method, request.path, **request.options).status_code == 403


@parametrize_operations
def test_another_companys_record_ids_reveal_and_change_nothing(demo_company, outsider, operation):
    for record_id in demo_company.sample_ids if operation.takes_record_id else demo_company.sample_ids[:1]:
        for request in operation.build_requests(outsider.company_id, record_id):
            response = outsider.request(operation.method, request.path, **request.options)

            assert response.status_code < 500
            if record_id in request.path:
                assert response.status_code in (404, 422), f"{request.path}: {response.text}"
            if response.is_success:
                assert [leaked_id for leaked_id in demo_company.record_ids if leaked_id in response.text] == []
    assert demo_company.read_rows() == demo_company.rows_by_table
