from collections.abc import Callable
from typing import Any, NamedTuple

from sqlalchemy import Select, SQLColumnExpression, func

from triveni.billing.models import CreditNote, Invoice
from triveni.billing.visibility import select_visible_credit_notes, select_visible_invoices, select_visible_quotes
from triveni.companies.context import CompanyContext
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import Policy
from triveni.insurance.visibility import select_visible_policies
from triveni.leads.models import Lead
from triveni.leads.visibility import select_visible_leads
from triveni.records.models import RecordType
from triveni.rental.models import Asset, Challan
from triveni.rental.visibility import select_visible_assets, select_visible_challans
from triveni.tasks.models import Task
from triveni.tasks.visibility import select_visible_tasks
from triveni.tickets.models import Ticket
from triveni.tickets.visibility import select_visible_tickets


class SearchSource(NamedTuple):
    record_type: RecordType
    # The model must have a lowercase `search_text` column with a trigram index.
    select_rows: Callable[[CompanyContext], Select[Any]]
    title: SQLColumnExpression[Any]
    detail: SQLColumnExpression[Any]
    compact_name: SQLColumnExpression[str] | None = None


# In the order of the results.
SEARCH_SOURCES = [
    SearchSource(
        RecordType.CUSTOMER,
        select_visible_customers,
        Customer.name,
        func.coalesce(Customer.phone, Customer.email),
        Customer.compact_name,
    ),
    SearchSource(
        RecordType.LEAD, select_visible_leads, Lead.name, func.coalesce(Lead.phone, Lead.email), Lead.compact_name
    ),
    SearchSource(
        RecordType.POLICY,
        select_visible_policies,
        Policy.policy_no,
        func.concat_ws(" · ", Policy.customer_name, func.coalesce(Policy.vehicle_no, Policy.insurer)),
    ),
    SearchSource(RecordType.ASSET, select_visible_assets, Asset.serial, Asset.model),
    SearchSource(RecordType.CHALLAN, select_visible_challans, Challan.number, Challan.customer_name),
    SearchSource(RecordType.INVOICE, select_visible_invoices, Invoice.number, Invoice.customer_name),
    SearchSource(RecordType.QUOTE, select_visible_quotes, Invoice.number, Invoice.customer_name),
    SearchSource(RecordType.CREDIT_NOTE, select_visible_credit_notes, CreditNote.number, CreditNote.reason),
    SearchSource(
        RecordType.TICKET,
        select_visible_tickets,
        Ticket.subject,
        func.concat_ws(" · ", Ticket.number, Ticket.customer_name),
    ),
    SearchSource(RecordType.TASK, select_visible_tasks, Task.title, Task.contact_name),
]
