import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.json_pages import build_json_object, encode_json_page, fetch_json_page
from triveni.core.money import ZERO
from triveni.core.pagination import SortOrder
from triveni.core.records import get_record
from triveni.core.text_search import match_search_text
from triveni.custom_fields.models import CustomEntity
from triveni.custom_fields.values import match_custom_filters
from triveni.leads.models import OPEN_STAGES, Lead, LeadStage
from triveni.leads.schemas import LeadQuery, LeadRead, LeadSort, Pipeline, StageTotal
from triveni.leads.visibility import select_visible_leads

SORT_ORDERS = {
    LeadSort.NEWEST: SortOrder(Lead.created_at, Lead.id, descending=True),
    LeadSort.FOLLOW_UP: SortOrder(Lead.sort_follow_up, Lead.id),
    LeadSort.VALUE: SortOrder(Lead.sort_value, Lead.id, descending=True),
    LeadSort.NAME: SortOrder(Lead.sort_name, Lead.id),
}


def get_lead(context: CompanyContext, lead_id: UUID) -> Lead:
    context.require_permission(Permission.LEAD_ACCESS)
    return get_record(context, select_visible_leads(context), lead_id)


def select_followed_leads(context: CompanyContext) -> Select[Lead]:
    """The leads whose follow-up counts. One that was promised before a conversion is still owed after it."""
    return select_visible_leads(context).where(Lead.stage != LeadStage.LOST)


def list_customer_lead_ids(context: CompanyContext, customer_id: UUID) -> Sequence[UUID]:
    leads = select_visible_leads(context).where(Lead.customer_id == customer_id)
    return context.session.scalars(leads.with_only_columns(Lead.id)).all()


def select_filtered_leads(context: CompanyContext, query: LeadQuery) -> Select[Lead]:
    """Apply every filter of `query` except `q`."""
    context.require_permission(Permission.LEAD_ACCESS)
    leads = select_visible_leads(context)
    if query.custom:
        leads = leads.where(*match_custom_filters(context, CustomEntity.LEAD, Lead, query.custom))
    if query.stage:
        leads = leads.where(Lead.stage.in_(query.stage))
    if query.source:
        leads = leads.where(Lead.source.in_(query.source))
    if query.assignee_id:
        leads = leads.where(Lead.assignee_id == query.assignee_id)
    if query.unassigned:
        leads = leads.where(Lead.assignee_id.is_(None))
    if query.customer_id:
        leads = leads.where(Lead.customer_id == query.customer_id)
    if query.follow_up_due:
        end_of_today = dt.datetime.combine(context.today, dt.time.max, context.time_zone)
        leads = leads.where(Lead.stage.in_(OPEN_STAGES), Lead.sort_follow_up <= end_of_today)
    return leads


def select_listed_leads(context: CompanyContext, query: LeadQuery) -> Select[Lead]:
    leads = select_filtered_leads(context, query)
    return leads.where(match_search_text(Lead.search_text, query.q)) if query.q else leads


def list_leads_as_json(context: CompanyContext, query: LeadQuery) -> str:
    leads, json_object = select_filtered_leads(context, query), build_json_object(Lead, LeadRead)
    return encode_json_page(fetch_json_page(context.session, leads, SORT_ORDERS[query.sort], query, json_object))


def summarize_pipeline(context: CompanyContext) -> Pipeline:
    rows = context.session.execute(
        select_visible_leads(context)
        .with_only_columns(Lead.stage, func.count(), func.sum(Lead.value))
        .group_by(Lead.stage)
    )
    totals = {stage: StageTotal(stage=stage, count=0, value=ZERO) for stage in LeadStage}
    for stage, count, value in rows:
        totals[stage] = StageTotal(stage=stage, count=count, value=value or ZERO)
    return Pipeline(
        stages=list(totals.values()),
        open_count=sum(totals[stage].count for stage in OPEN_STAGES),
        open_value=sum((totals[stage].value for stage in OPEN_STAGES), ZERO),
    )
