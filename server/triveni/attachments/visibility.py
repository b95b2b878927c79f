from sqlalchemy import Select, select

from triveni.attachments.models import Attachment
from triveni.companies.context import CompanyContext
from triveni.records.visibility import is_record_visible


def select_visible_attachments(context: CompanyContext, *, deleted: bool = False) -> Select[Attachment]:
    return select(Attachment).where(
        Attachment.company_id == context.company.id,
        Attachment.match_deleted(deleted),
        is_record_visible(context, Attachment.record_type, Attachment.record_id),
    )
