from sqlalchemy import Select

from triveni.attachments.models import Attachment
from triveni.companies.context import CompanyContext
from triveni.core.records import select_company_rows
from triveni.records.visibility import match_visible_record


def select_visible_attachments(context: CompanyContext, *, deleted: bool = False) -> Select[Attachment]:
    return select_company_rows(Attachment, context.company_id, deleted).where(
        match_visible_record(context, Attachment.record_type, Attachment.record_id),
    )
