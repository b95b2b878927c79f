from pydantic.alias_generators import to_camel

from triveni.activity.service import Subject, log_update
from triveni.billing.numbering import check_prefix_length, load_last_counters, raise_next_counter
from triveni.companies.context import CompanyContext
from triveni.companies.schemas import CompanyRead
from triveni.companies.service import update_company
from triveni.core.records import Change
from triveni.records.models import RecordType
from triveni.team.schemas import CompanySettings, CompanySettingsUpdate

SERIES_KINDS_BY_FIELD = {
    "next_invoice_no": RecordType.INVOICE,
    "next_quote_no": RecordType.QUOTE,
    "next_credit_note_no": RecordType.CREDIT_NOTE,
    "next_challan_no": RecordType.CHALLAN,
}


def load_next_counters(context: CompanyContext) -> dict[str, int]:
    last_counters = load_last_counters(context)
    return {field_name: last_counters.get(kind, 0) + 1 for field_name, kind in SERIES_KINDS_BY_FIELD.items()}


def get_settings(context: CompanyContext) -> CompanySettings:
    return CompanySettings(**CompanyRead.model_validate(context.company).model_dump(), **load_next_counters(context))


def update_settings(context: CompanyContext, payload: CompanySettingsUpdate) -> CompanySettings:
    company = context.company
    changes = update_company(context, payload)
    for field_name, old_counter in load_next_counters(context).items():
        new_counter = getattr(payload, field_name) or old_counter
        if new_counter != old_counter:
            raise_next_counter(context, SERIES_KINDS_BY_FIELD[field_name], new_counter, to_camel(field_name))
            changes[field_name] = Change(old_counter, new_counter)
    settings = get_settings(context)
    if changes.keys() & {"invoice_prefix", "next_invoice_no"}:
        check_prefix_length(settings.invoice_prefix, settings.next_invoice_no)
    log_update(context, Subject(RecordType.COMPANY, company.id, company.name), changes)
    return settings
