from collections.abc import Sequence

from sqlalchemy import or_

from triveni.companies.context import CompanyContext
from triveni.core.bulk_sql import match_texts
from triveni.core.errors import FieldErrorCode
from triveni.custom_fields.models import CustomEntity
from triveni.imports.cells.choices import LEAD_SOURCES, find_choice
from triveni.imports.cells.text import build_text_key
from triveni.imports.importers.base import Importer, Insertion, build_custom_values, collect_values
from triveni.imports.importers.customer_linking import list_contact_keys
from triveni.imports.problems import RefusedRowError, RowReason, SkippedRowError
from triveni.imports.rows import ImportPlan, RowValues
from triveni.leads.bulk_creation import build_lead, insert_leads
from triveni.leads.models import OPEN_STAGES, Lead, LeadSource
from triveni.leads.schemas import LeadCreate
from triveni.leads.visibility import select_visible_leads
from triveni.notifications.reminder_times import get_pending_reminder_time

MAX_SOURCE_NAME_LENGTH = 60


def resolve_source(text: str) -> tuple[str, str | None]:
    """Return the source and its name. `IndiaMART` is a directory, and `Walk-in` keeps its name as a manual source."""
    if len(text) > MAX_SOURCE_NAME_LENGTH:
        raise RefusedRowError("source", FieldErrorCode.TOO_LONG)
    source = find_choice(text, LEAD_SOURCES) or LeadSource.MANUAL
    keeps_name = source in (LeadSource.DIRECTORY, LeadSource.MANUAL) and build_text_key(text) != source
    return source, text if keeps_name else None


class LeadImporter(Importer):
    def __init__(self, context: CompanyContext, plan: ImportPlan, rows: Sequence[RowValues]) -> None:
        super().__init__(context, plan, rows)
        self.leads: list[Lead] = []
        has_same_address = or_(
            match_texts(Lead.phone, collect_values(rows, "phone")),
            match_texts(Lead.email, collect_values(rows, "email")),
        )
        contacts = context.session.execute(
            select_visible_leads(context).with_only_columns(Lead.name, Lead.phone, Lead.email).where(has_same_address)
        )
        self.contact_keys = {key for contact in contacts for key in list_contact_keys(*contact)}

    def add_row(self, values: RowValues) -> None:
        keys = list_contact_keys(values["name"], values.get("phone"), values.get("email"))
        if not self.contact_keys.isdisjoint(keys):
            raise SkippedRowError(RowReason.ALREADY_EXISTS)
        source, source_name = resolve_source(values.get("source", self.options.source))
        values["source"] = source_name or source
        values.setdefault("stage", self.options.stage)
        values.setdefault("agentId", self.options.agent_id or self.context.user_id)
        payload = LeadCreate.model_validate(
            values | {"source": source, "assigneeId": values["agentId"], "phone": None, "email": None}
        )
        # The row reader has validated these two, which is the slowest part of a row.
        payload.phone, payload.email = values.get("phone"), values.get("email")
        payload.consent_channels = self.options.consent_channels
        lead = build_lead(self.context, payload, build_custom_values(self.plan, CustomEntity.LEAD, values))
        lead.source_name = source_name
        self.leads.append(lead)
        self.contact_keys.update(keys)

    def insert_records(self) -> Insertion:
        insert_leads(self.context, self.leads)
        open_leads = [lead for lead in self.leads if lead.stage in OPEN_STAGES]
        return Insertion(
            held_record_ids=[
                lead.id for lead in open_leads if get_pending_reminder_time(lead.next_follow_up, self.context.now)
            ]
        )
