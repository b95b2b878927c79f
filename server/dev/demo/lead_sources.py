import json
from collections.abc import Mapping
from typing import Any

from dev.demo.team import DemoTeam
from triveni.companies.context import CompanyContext
from triveni.companies.models import Role
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import load_fields_by_id
from triveni.lead_capture.deliveries import store_delivery
from triveni.lead_capture.models import CaptureKind, CaptureSource
from triveni.lead_capture.processing import process_delivery
from triveni.lead_capture.schemas import LeadSourceCreate
from triveni.lead_capture.sources import create_source

INDIAMART_PAYLOAD = {
    "CODE": 200,
    "STATUS": "SUCCESS",
    "RESPONSE": {
        "UNIQUE_QUERY_ID": "621654886",
        "SENDER_NAME": "Mahesh Pawar",
        "SENDER_MOBILE": "+91-9000000051",
        "SENDER_CITY": "Satara",
        "QUERY_PRODUCT_NAME": "Laptop on rent",
        "QUERY_MESSAGE": "Need 8 laptops for a training batch.",
    },
}
UNREACHABLE_PAYLOAD = {"CODE": 200, "RESPONSE": {"UNIQUE_QUERY_ID": "621654102", "SENDER_NAME": "IndiaMART Buyer"}}
FORM_ANSWERS = {"name": "Shalini Bhat", "phone": "+919000000052", "note": "Health cover for parents.", "consent": "yes"}


def deliver_demo_payload(context: CompanyContext, source: CaptureSource, fields: Mapping[str, Any]) -> None:
    if delivery := store_delivery(context, source, json.dumps(fields)):
        process_delivery(context, delivery.id)


def load_lead_sources(team: DemoTeam) -> None:
    context = team.build_context(Role.ADMIN, days_ago=60)
    assignee_ids = [team.users[Role.AGENT].id, team.users[Role.MANAGER].id]
    indiamart = create_source(context, LeadSourceCreate(kind=CaptureKind.INDIAMART, assignee_ids=assignee_ids)).record
    deliver_demo_payload(team.build_context(Role.ADMIN, days_ago=6), indiamart, UNREACHABLE_PAYLOAD)
    deliver_demo_payload(team.build_context(Role.ADMIN, days_ago=3.5), indiamart, INDIAMART_PAYLOAD)
    form = LeadSourceCreate(
        kind=CaptureKind.WEB_FORM,
        assignee_ids=assignee_ids[1:],
        form_fields=["email", *load_fields_by_id(context, CustomEntity.LEAD), "note"],
    )
    form_source = create_source(team.build_context(Role.ADMIN, days_ago=59), form).record
    deliver_demo_payload(team.build_context(Role.ADMIN, days_ago=7.5), form_source, FORM_ANSWERS)
