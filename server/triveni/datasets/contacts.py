from sqlalchemy import func

from triveni.companies.context import CompanyContext
from triveni.core.pagination import SortOrder
from triveni.custom_fields.models import CustomEntity
from triveni.customers.models import Customer
from triveni.customers.visibility import select_visible_customers
from triveni.datasets.fields import (
    Dataset,
    define_category,
    define_date,
    define_instant,
    define_member,
    define_money,
    define_rate,
    define_text,
)
from triveni.datasets.schemas import Vocabulary
from triveni.leads.models import Lead, LeadStage
from triveni.leads.visibility import select_visible_leads
from triveni.records.models import RecordType


def build_lead_dataset(context: CompanyContext) -> Dataset:
    return Dataset(
        rows=select_visible_leads(context),
        order=SortOrder(Lead.created_at, Lead.id, descending=True),
        record_type=RecordType.LEAD,
        record_id=Lead.id,
        title=Lead.name,
        subtitle=Lead.assignee_name,
        custom_entity=CustomEntity.LEAD,
        fields=[
            define_text("name", Lead.name),
            define_text("phone", Lead.phone),
            define_text("email", Lead.email),
            define_category("stage", Lead.stage, Vocabulary.LEAD_STAGE),
            define_category("source", Lead.source, Vocabulary.LEAD_SOURCE),
            define_category("sourceName", Lead.source_name),
            define_member("assigneeId", Lead.assignee_id),
            define_money("value", Lead.value),
            define_instant(context, "createdAt", Lead.created_at),
            define_instant(context, "nextFollowUp", Lead.next_follow_up),
            define_category("lostReason", Lead.lost_reason),
            define_text("note", Lead.note),
            define_rate("conversionRate", Lead.stage == LeadStage.WON),
        ],
    )


def build_customer_dataset(context: CompanyContext) -> Dataset:
    return Dataset(
        rows=select_visible_customers(context),
        order=SortOrder(Customer.created_at, Customer.id, descending=True),
        record_type=RecordType.CUSTOMER,
        record_id=Customer.id,
        title=Customer.name,
        subtitle=Customer.city,
        custom_entity=CustomEntity.CUSTOMER,
        fields=[
            define_text("name", Customer.name),
            define_text("phone", Customer.phone),
            define_text("email", Customer.email),
            define_text("gstin", Customer.gstin),
            define_text("address", Customer.address),
            define_category("city", Customer.city),
            define_category("stateCode", Customer.state_code, Vocabulary.STATE),
            define_text("tags", func.array_to_string(Customer.tags, ", ")),
            define_instant(context, "createdAt", Customer.created_at),
            define_member("createdById", Customer.created_by_id),
            define_date("dob", Customer.dob),
            define_text("note", Customer.note),
        ],
    )
