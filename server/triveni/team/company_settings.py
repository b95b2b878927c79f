from triveni.activity.service import Subject, log_update
from triveni.billing.models import InvoiceKind
from triveni.billing.numbering import check_prefix_length, get_next_counter, raise_next_counter
from triveni.companies.context import CompanyContext
from triveni.companies.schemas import CompanyRead
from triveni.companies.service import update_company
from triveni.core.records import Change
from triveni.records.models import RecordType
from triveni.team.schemas import CompanySettings, CompanySettingsUpdate


def get_settings(context: CompanyContext) -> CompanySettings:
    company = CompanyRead.model_validate(context.company)
    return CompanySettings(**company.model_dump(), next_invoice_no=get_next_counter(context, InvoiceKind.INVOICE))


def update_settings(context: CompanyContext, payload: CompanySettingsUpdate) -> CompanySettings:
    company = context.company
    changes = update_company(context, payload)
    old_counter = get_next_counter(context, InvoiceKind.INVOICE)
    new_counter = payload.next_invoice_no or old_counter
    if "invoice_prefix" in changes or new_counter != old_counter:
        check_prefix_length(company.invoice_prefix, new_counter)
    if new_counter != old_counter:
        raise_next_counter(context, InvoiceKind.INVOICE, new_counter)
        changes["next_invoice_no"] = Change(old_counter, new_counter)
    log_update(context, Subject(RecordType.COMPANY, company.id, company.name), changes)
    return get_settings(context)
