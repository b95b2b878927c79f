"""The printable challan, and the note of each action."""

from typing import Any
from uuid import UUID

from fastapi.responses import HTMLResponse

from triveni.billing.documents.layout import Heading, render_document
from triveni.companies.context import CompanyContext
from triveni.core.records import get_record
from triveni.customers.models import Customer
from triveni.rental.assets.categories import find_default_hsn
from triveni.rental.challans.queries import load_challan
from triveni.rental.models import Challan, ChallanActionKind, ChallanStatus
from triveni.rental.visibility import select_visible_challan_actions

# Rule 138 of the CGST Rules. Some states set a higher limit for movement inside the state.
EWAY_BILL_THRESHOLD = 50_000
NOTE_TITLES = {
    ChallanActionKind.RETURN: "Return Note",
    ChallanActionKind.REPLACE: "Replacement Note",
    ChallanActionKind.UPGRADE: "Upgrade Note",
    ChallanActionKind.EXTEND: "Contract Extension",
}


def render_rental_document(
    context: CompanyContext, challan: Challan, template_name: str, title: str, **values: Any
) -> HTMLResponse:
    return render_document(
        context.company,
        f"rental/challans/templates/{template_name}",
        Heading(title, challan.number, "Cancelled" if challan.status == ChallanStatus.CANCELLED else None),
        challan=challan,
        customer=context.session.get_one(Customer, challan.customer_id),
        find_default_hsn=find_default_hsn,
        eway_bill_threshold=EWAY_BILL_THRESHOLD,
        **values,
    )


def render_challan(context: CompanyContext, challan_id: UUID) -> HTMLResponse:
    return render_rental_document(context, load_challan(context, challan_id), "challan.html", "Delivery Challan")


def render_action_note(context: CompanyContext, action_id: UUID) -> HTMLResponse:
    action = get_record(context, select_visible_challan_actions(context), action_id)
    challan = load_challan(context, action.challan_id)
    ended_lines = [line for line in challan.lines if line.ended_by_id == action.id]
    next_line_ids = {line.replaced_by_id for line in ended_lines}
    next_lines = [line for line in challan.lines if line.id in next_line_ids]
    values = {"action": action, "ended_lines": ended_lines, "next_lines": next_lines}
    return render_rental_document(context, challan, "action_note.html", NOTE_TITLES[action.kind], **values)
