"""PostgreSQL encodes the items of these lists, and Pydantic encodes a single record. Both must agree."""

import pytest

from tests.support.records import create_customer, create_lead

CONTACT = {"name": 'सुनीता "Sunu" \\ 100%', "note": "Line 1\nLine 2", "consentChannels": ["sms", "chat"]}


@pytest.fixture(autouse=True, params=[0, 120_000])
def microseconds(server, request):
    server.clock.advance_time(microseconds=request.param)


def test_listed_customer_equals_its_detail(admin):
    customer = create_customer(admin, **CONTACT, dob="1990-03-21", tags=["vip", "a,b"])

    assert admin.get_json("customers")["items"] == [admin.get_json(f"customers/{customer['id']}")]


def test_listed_lead_equals_its_detail(admin):
    lead = create_lead(admin, **CONTACT, value="1500.50", nextFollowUp="2026-06-20T16:00:00+05:30")

    assert admin.get_json("leads")["items"] == [admin.get_json(f"leads/{lead['id']}")]
