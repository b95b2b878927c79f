from dataclasses import replace
from typing import Any
from uuid import uuid4

from dev.demo.customers import get_demo_customer
from dev.demo.team import DemoTeam
from triveni.billing.queries import list_invoices
from triveni.billing.schemas import InvoiceQuery
from triveni.companies.models import Role
from triveni.core.channels import Channel
from triveni.messaging.inbound import receive_message
from triveni.messaging.models import FailureReason, MessageStatus, TemplatePurpose
from triveni.messaging.schemas import InboundCallback, MessageCreate
from triveni.messaging.sending import send_message
from triveni.messaging.statuses import set_status
from triveni.messaging.templates import get_built_in_template
from triveni.records.models import RecordType

MINUTES_PER_DAY = 24 * 60


def add_outbound(team: DemoTeam, minutes_ago: int, payload: MessageCreate, status: MessageStatus) -> None:
    context = team.build_context(Role.ADMIN, minutes_ago / MINUTES_PER_DAY)
    set_status(context, send_message(context, payload).record, status, FailureReason.TEMPLATE_REQUIRED)


def add_inbound(team: DemoTeam, minutes_ago: int, phone: str | None, body: str) -> None:
    context = replace(team.build_context(Role.ADMIN, minutes_ago / MINUTES_PER_DAY), is_automatic=True)
    fields = {
        "type": "inbound",
        "companyId": team.company.id,
        "providerId": uuid4().hex,
        "channel": Channel.CHAT,
        "from": phone,
        "body": body,
    }
    receive_message(context, InboundCallback.model_validate(fields))


def build_chat(team: DemoTeam, customer_name: str, **fields: Any) -> MessageCreate:
    return MessageCreate(customer_id=get_demo_customer(team, customer_name).id, channel=Channel.CHAT, **fields)


def load_messages(team: DemoTeam) -> None:
    context = team.build_context(Role.ADMIN)
    sunita = get_demo_customer(team, "Sunita Deshpande")
    invoice = list_invoices(context, InvoiceQuery(customer_id=sunita.id, status=["partial"])).items[0]
    invoice_template = get_built_in_template(context, TemplatePurpose.INVOICE)
    invoice_message = build_chat(
        team, sunita.name, template_id=invoice_template.id, record_type=RecordType.INVOICE, record_id=invoice.id
    )

    add_outbound(
        team,
        2900,
        build_chat(team, "Nimbus Labs", body="Your laptops will reach you by noon."),
        MessageStatus.DELIVERED,
    )
    add_outbound(
        team, 1500, build_chat(team, "Patel Textiles", body="Could you confirm the payment date?"), MessageStatus.FAILED
    )
    add_outbound(
        team,
        95,
        build_chat(team, sunita.name, body="Hello Sunita, your motor policy ends soon. Shall we renew it?"),
        MessageStatus.READ,
    )
    add_inbound(team, 83, sunita.phone, "Yes please. Send last month's bill too.")
    add_outbound(team, 80, invoice_message, MessageStatus.READ)
    add_inbound(team, 25, "9000000001", "Can you share the laptop rates today?")
