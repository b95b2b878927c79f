from collections.abc import Callable, Sequence
from dataclasses import replace

from sqlalchemy import Date, Numeric, cast

from triveni.companies.context import CompanyContext
from triveni.core.records import get_selected_model
from triveni.custom_fields.definitions import list_fields
from triveni.custom_fields.models import CustomField, CustomFieldType
from triveni.datasets import accounts, contacts, insurance, rental, sales, work
from triveni.datasets.fields import Dataset, DatasetField
from triveni.datasets.models import DatasetName
from triveni.datasets.schemas import FieldType
from triveni.datasets.visibility import DATASET_PERMISSIONS, is_field_visible

DATASET_BUILDERS: dict[DatasetName, Callable[[CompanyContext], Dataset]] = {
    DatasetName.LEADS: contacts.build_lead_dataset,
    DatasetName.CUSTOMERS: contacts.build_customer_dataset,
    DatasetName.POLICIES: insurance.build_policy_dataset,
    DatasetName.RENEWAL_OUTCOMES: insurance.build_renewal_outcome_dataset,
    DatasetName.CLAIMS: insurance.build_claim_dataset,
    DatasetName.COMMISSIONS: insurance.build_commission_dataset,
    DatasetName.ASSETS: rental.build_asset_dataset,
    DatasetName.CHALLANS: rental.build_challan_dataset,
    DatasetName.RENTAL_CHARGES: rental.build_rental_charge_dataset,
    DatasetName.INVOICES: accounts.build_invoice_dataset,
    DatasetName.SALES: sales.build_sales_dataset,
    DatasetName.QUOTES: accounts.build_quote_dataset,
    DatasetName.PAYMENTS: accounts.build_payment_dataset,
    DatasetName.EXPENSES: accounts.build_expense_dataset,
    DatasetName.TASKS: work.build_task_dataset,
    DatasetName.TICKETS: work.build_ticket_dataset,
}


def define_custom_field(dataset: Dataset, custom_field: CustomField) -> DatasetField:
    key = str(custom_field.id)
    text = get_selected_model(dataset.rows).custom[key].astext
    field = DatasetField(key, text, is_groupable=True, label=custom_field.label)
    if custom_field.type == CustomFieldType.NUMBER:
        return replace(field, value=cast(text, Numeric), type=FieldType.NUMBER)
    if custom_field.type == CustomFieldType.DATE:
        return replace(field, value=cast(text, Date), type=FieldType.DATE)
    return field


def build_dataset(context: CompanyContext, name: DatasetName, custom_fields: Sequence[CustomField]) -> Dataset:
    if name in DATASET_PERMISSIONS:
        context.require_permission(DATASET_PERMISSIONS[name])
    dataset = DATASET_BUILDERS[name](context)
    fields = [field for field in dataset.fields if is_field_visible(context, field.key)]
    fields += [define_custom_field(dataset, field) for field in custom_fields if field.entity == dataset.custom_entity]
    return replace(dataset, fields=fields)


def load_dataset(context: CompanyContext, name: DatasetName) -> Dataset:
    """Return the dataset as the member may see it, with the company's custom fields."""
    return build_dataset(context, name, list_fields(context))
