"""The rows of each exportable list, from the same function that its route calls."""

from collections.abc import Callable
from typing import Any, NamedTuple

from sqlalchemy import Select

from triveni.billing import queries as billing
from triveni.billing.models import InvoiceKind
from triveni.billing.schemas import InvoiceQuery, PaymentQuery
from triveni.companies.context import CompanyContext
from triveni.core.pagination import SortOrder
from triveni.core.schemas import Schema
from triveni.customers import service as customers
from triveni.customers.schemas import CustomerQuery
from triveni.datasets.models import DatasetName
from triveni.expenses import queries as expenses
from triveni.expenses.schemas import ExpenseQuery
from triveni.exports.models import ExportKind
from triveni.insurance import queries as policies
from triveni.insurance import renewals
from triveni.insurance.claims import service as claims
from triveni.insurance.claims.schemas import ClaimQuery
from triveni.insurance.models import Policy
from triveni.insurance.schemas import DuePolicyQuery, PolicyQuery, RenewalQuery
from triveni.leads import queries as leads
from triveni.leads.schemas import LeadQuery
from triveni.rental.assets import queries as assets
from triveni.rental.assets.schemas import AssetQuery
from triveni.rental.challans import queries as challans
from triveni.rental.challans.schemas import ChallanQuery
from triveni.tasks import queries as tasks
from triveni.tasks.schemas import TaskQuery
from triveni.tickets import queries as tickets
from triveni.tickets.schemas import TicketQuery


class ListSource(NamedTuple):
    # Supplies the columns.
    dataset_name: DatasetName
    query_class: type[Schema]
    select_rows: Callable[[CompanyContext, Any], Select[Any]]
    get_order: Callable[[Any], SortOrder]


class QuoteQuery(InvoiceQuery):
    kind: InvoiceKind = InvoiceKind.QUOTE


LIST_SOURCES = {
    ExportKind.LEADS: ListSource(
        DatasetName.LEADS, LeadQuery, leads.select_listed_leads, lambda query: leads.SORT_ORDERS[query.sort]
    ),
    ExportKind.CUSTOMERS: ListSource(
        DatasetName.CUSTOMERS,
        CustomerQuery,
        customers.select_listed_customers,
        lambda query: customers.SORT_ORDERS[query.sort],
    ),
    ExportKind.POLICIES: ListSource(
        DatasetName.POLICIES,
        PolicyQuery,
        policies.select_listed_policies,
        lambda query: policies.SORT_ORDERS[query.sort],
    ),
    ExportKind.RENEWALS: ListSource(
        DatasetName.POLICIES,
        RenewalQuery,
        renewals.select_listed_renewals,
        lambda _: SortOrder(Policy.end_date, Policy.id),
    ),
    ExportKind.PREMIUMS_DUE: ListSource(
        DatasetName.POLICIES,
        DuePolicyQuery,
        renewals.select_listed_premiums_due,
        lambda _: SortOrder(Policy.next_premium_date, Policy.id),
    ),
    ExportKind.CLAIMS: ListSource(
        DatasetName.CLAIMS, ClaimQuery, claims.select_listed_claims, lambda _: claims.LATEST_FIRST
    ),
    ExportKind.ASSETS: ListSource(
        DatasetName.ASSETS, AssetQuery, assets.select_listed_assets, lambda _: assets.ASSET_SORT_ORDER
    ),
    ExportKind.CHALLANS: ListSource(
        DatasetName.CHALLANS, ChallanQuery, challans.select_listed_challans, lambda _: challans.CHALLAN_SORT_ORDER
    ),
    ExportKind.INVOICES: ListSource(
        DatasetName.INVOICES,
        InvoiceQuery,
        billing.select_listed_invoices,
        lambda query: billing.INVOICE_SORT_ORDERS[query.sort],
    ),
    ExportKind.QUOTES: ListSource(
        DatasetName.QUOTES,
        QuoteQuery,
        billing.select_listed_invoices,
        lambda query: billing.INVOICE_SORT_ORDERS[query.sort],
    ),
    ExportKind.PAYMENTS: ListSource(
        DatasetName.PAYMENTS, PaymentQuery, billing.select_listed_payments, lambda _: billing.PAYMENT_SORT_ORDER
    ),
    ExportKind.EXPENSES: ListSource(
        DatasetName.EXPENSES,
        ExpenseQuery,
        expenses.select_filtered_expenses,
        lambda query: expenses.SORT_ORDERS[query.sort],
    ),
    ExportKind.TASKS: ListSource(DatasetName.TASKS, TaskQuery, tasks.select_listed_tasks, tasks.get_task_order),
    ExportKind.TICKETS: ListSource(
        DatasetName.TICKETS, TicketQuery, tickets.select_listed_tickets, lambda query: tickets.SORT_ORDERS[query.sort]
    ),
}
