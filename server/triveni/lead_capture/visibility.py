from sqlalchemy import Select, false, select

from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import select_company_rows
from triveni.lead_capture.models import CaptureSource, LeadDelivery


def select_visible_sources(context: CompanyContext, *, deleted: bool = False) -> Select[CaptureSource]:
    """A source's URL is a secret, so only admins see sources."""
    sources = select_company_rows(CaptureSource, context.company_id, deleted)
    return sources if context.has_permission(Permission.COMPANY_MANAGE) else sources.where(false())


def select_visible_deliveries(context: CompanyContext) -> Select[LeadDelivery]:
    source_ids = select_visible_sources(context).with_only_columns(CaptureSource.id)
    return select(LeadDelivery).where(LeadDelivery.source_id.in_(source_ids))
