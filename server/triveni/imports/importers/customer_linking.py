"""Finds or creates the customer of a row. Family members share phones, so the name must match too."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import or_

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_texts
from triveni.custom_fields.models import CustomEntity
from triveni.customers.bulk_creation import build_customer, insert_customers
from triveni.customers.models import Customer
from triveni.customers.schemas import CustomerCreate
from triveni.customers.visibility import select_visible_customers
from triveni.imports.cells.text import build_name_key, is_blank, normalize_name
from triveni.imports.files.sheets import SheetRow
from triveni.imports.importers.base import build_custom_values, collect_values
from triveni.imports.models import ImportEntity
from triveni.imports.problems import RefusedRowError, RowReason
from triveni.imports.rows import ImportPlan, RowValues

ADDRESS_KEYS = ("phone", "email")
DETAIL_KEYS = ("name", "gstin", "stateCode", "address", "city", "dob", "tags")


class CustomerLink(NamedTuple):
    id: UUID
    # Set if the customer does not exist yet.
    new_customer: Customer | None = None


def list_contact_keys(name: str, phone: str | None, email: str | None) -> list[tuple[str, str]]:
    """Two contacts are the same person if they have a key in common."""
    name_key = build_name_key(name)
    return [(name_key, address) for address in (phone, email) if address]


def is_linked_by_name(plan: ImportPlan, row: SheetRow) -> bool:
    """Such a row is imported after the others, because a later row may give its customer's phone or email."""
    column_indexes = [plan.mapping[key] for key in ADDRESS_KEYS if key in plan.mapping]
    return bool(column_indexes) and all(is_blank(row.get_cell(index)) for index in column_indexes)


class CustomerLinker:
    def __init__(self, context: CompanyContext, plan: ImportPlan, rows: Sequence[RowValues]) -> None:
        self.context = context
        self.plan = plan
        self.new_customers: list[Customer] = []
        self.ids_by_contact_key: dict[tuple[str, str], UUID] = {}
        self.gstins_by_name_key: dict[str, dict[UUID, str | None]] = defaultdict(dict)
        names = {values["name"] for values in rows if values.keys().isdisjoint(ADDRESS_KEYS)}
        is_candidate = or_(
            match_texts(Customer.phone, collect_values(rows, "phone")),
            match_texts(Customer.email, collect_values(rows, "email")),
            match_texts(Customer.sort_name, {*map(str.lower, names), *map(normalize_name, names)}),
        )
        # The lock keeps a linked customer from being deleted until the transaction ends.
        for row in context.session.execute(
            select_visible_customers(context)
            .with_only_columns(Customer.id, Customer.name, Customer.phone, Customer.email, Customer.gstin)
            .where(is_candidate)
            .order_by(Customer.created_at, Customer.id)
            .with_for_update(of=Customer, read=True)
        ):
            self.index_customer(*row)

    def index_customer(
        self, customer_id: UUID, name: str, phone: str | None, email: str | None, gstin: str | None
    ) -> None:
        self.gstins_by_name_key[build_name_key(name)][customer_id] = gstin
        for key in list_contact_keys(name, phone, email):
            self.ids_by_contact_key.setdefault(key, customer_id)

    def find_customer_id(self, values: RowValues) -> UUID | None:
        """A row with no phone or email is linked to the only customer with its name and, if it has one, its GSTIN."""
        if keys := list_contact_keys(values["name"], values.get("phone"), values.get("email")):
            return next((self.ids_by_contact_key[key] for key in keys if key in self.ids_by_contact_key), None)
        customer_ids = [
            customer_id
            for customer_id, gstin in self.gstins_by_name_key[build_name_key(values["name"])].items()
            if gstin is None or values.get("gstin", gstin) == gstin
        ]
        if len(customer_ids) > 1:
            raise RefusedRowError("name", RowReason.CUSTOMER_AMBIGUOUS)
        return customer_ids[0] if customer_ids else None

    def link_customer(self, values: RowValues) -> CustomerLink:
        """A new customer is created only if the link is then passed to `accept_link`."""
        if customer_id := self.find_customer_id(values):
            return CustomerLink(customer_id)
        is_customer_sheet = self.plan.entity == ImportEntity.CUSTOMERS
        # On a policy sheet the note is the policy's.
        keys = DETAIL_KEYS if self.plan.entity == ImportEntity.POLICIES else (*DETAIL_KEYS, "note")
        payload = CustomerCreate.model_validate({key: values[key] for key in keys if key in values})
        # The row reader has validated these two, which is the slowest part of a row.
        payload.phone, payload.email = values.get("phone"), values.get("email")
        payload.consent_channels = self.plan.options.consent_channels
        custom_values = build_custom_values(self.plan, CustomEntity.CUSTOMER, values, checks_required=is_customer_sheet)
        default_state_code = self.plan.options.state_code or self.context.company.state_code
        customer = build_customer(self.context, payload, custom_values, default_state_code)
        return CustomerLink(customer.id, customer)

    def accept_link(self, link: CustomerLink) -> None:
        if customer := link.new_customer:
            self.new_customers.append(customer)
            self.index_customer(customer.id, customer.name, customer.phone, customer.email, customer.gstin)

    def insert_customers(self) -> list[Customer]:
        insert_customers(self.context, self.new_customers)
        return self.new_customers
