"""The A4 template family. A template extends `billing/documents/templates/base.html`."""

from dataclasses import dataclass
from typing import Any

from fastapi.responses import HTMLResponse

from triveni.billing.documents.formats import build_qr_data_uri, format_amount, format_quantity, spell_rupees
from triveni.billing.schemas import Party
from triveni.billing.states import format_state, get_state_tax_name
from triveni.companies.logos import get_logo_data_uri
from triveni.companies.models import Company
from triveni.core.formatting import format_date
from triveni.core.pages import render_page, templates

TEMPLATE_DIRECTORY = "billing/documents/templates"

templates.filters.update(
    amount=format_amount,
    date=format_date,
    qr_code=build_qr_data_uri,
    quantity=format_quantity,
    rupees_in_words=spell_rupees,
    state=format_state,
    state_tax_name=get_state_tax_name,
)


@dataclass(frozen=True)
class Heading:
    title: str
    # The document's number, or a report's period.
    reference: str | None = None
    # A status such as Paid or Cancelled.
    stamp: str | None = None
    # The company's details as they were at issue. None prints the current ones.
    seller: dict[str, Any] | None = None


def render_document(company: Company, template_path: str, heading: Heading, **values: Any) -> HTMLResponse:
    seller = Party.model_validate(heading.seller or company)
    return render_page(
        template_path, company=company, seller=seller, logo_uri=get_logo_data_uri(company), heading=heading, **values
    )
