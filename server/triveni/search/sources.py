from collections.abc import Callable
from typing import Any, NamedTuple

from sqlalchemy import Select, SQLColumnExpression, func

from triveni.billing.models import CreditNote, Invoice
from triveni.billing.visibility import select_visible_credit_notes, select_visible_invoices, select_visible_quotes
from triveni.companies.context import CompanyContext
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.insurance.models import Claim, Policy
from triveni.insurance.visibility import select_visible_claims, select_visible_policies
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
    select_rows: Callable[[CompanyContext], Select[Any]]
    # In lower case. It must hold each number in its form without separators.
    search_text: SQLColumnExpression[Any]
    title: SQLColumnExpression[Any]
    detail: SQLColumnExpression[Any]
    compact_name: SQLColumnExpression[str] | None = None


# In the order of the results.
SEARCH_SOURCES = [
    SearchSource(
        RecordType.CUSTOMER,
        select_visible_customers,
        Customer.search_text,
        Customer.name,
        func.coalesce(Customer.phone, Customer.email),
        Customer.compact_name,
    ),
    SearchSource(
        RecordType.LEAD,
        select_visible_leads,
        Lead.search_text,
        Lead.name,
        func.coalesce(Lead.phone, Lead.email),
        Lead.compact_name,
    ),
    SearchSource(
        RecordType.POLICY,
        select_visible_policies,
        Policy.search_text,
        Policy.policy_no,
        func.concat_ws(" · ", Policy.customer_name, func.coalesce(Policy.vehicle_no, Policy.insurer)),
    ),
    SearchSource(
        RecordType.CLAIM,
        select_visible_claims,
        Claim.search_text,
        Claim.claim_no,
        func.concat_ws(" · ", Claim.customer_name, Claim.policy_no),
    ),
    SearchSource(RecordType.ASSET, select_visible_assets, Asset.search_text, Asset.serial, Asset.model),
    SearchSource(
        RecordType.CHALLAN, select_visible_challans, Challan.search_text, Challan.number, Challan.customer_name
    ),
    SearchSource(
        RecordType.INVOICE, select_visible_invoices, Invoice.search_text, Invoice.number, Invoice.customer_name
    ),
    SearchSource(RecordType.QUOTE, select_visible_quotes, Invoice.search_text, Invoice.number, Invoice.customer_name),
    SearchSource(
        RecordType.CREDIT_NOTE,
        select_visible_credit_notes,
        CreditNote.search_text,
        CreditNote.number,
        CreditNote.reason,
    ),
    SearchSource(
        RecordType.TICKET,
        select_visible_tickets,
        Ticket.search_text,
        Ticket.subject,
        func.concat_ws(" · ", Ticket.number, Ticket.customer_name),
    ),
    SearchSource(RecordType.TASK, select_visible_tasks, Task.search_text, Task.title, Task.contact_name),
]
