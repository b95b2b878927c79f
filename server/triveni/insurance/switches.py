"""The company's on/off switches for automatic messages."""

from sqlalchemy.dialects.postgresql import insert

from triveni.activity.service import Subject, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.records import apply_changes
from triveni.insurance.models import InsuranceSettings
from triveni.insurance.schemas import InsuranceSwitches
from triveni.records.models import RecordType


def get_switches(context: CompanyContext) -> InsuranceSwitches:
    return InsuranceSwitches.model_validate(context.session.get(InsuranceSettings, context.company_id) or {})


def update_switches(context: CompanyContext, payload: InsuranceSwitches) -> InsuranceSwitches:
    context.require_permission(Permission.COMPANY_MANAGE)
    context.session.execute(insert(InsuranceSettings).values(company_id=context.company_id).on_conflict_do_nothing())
    settings = context.session.get_one(InsuranceSettings, context.company_id)
    changes = apply_changes(settings, payload.model_dump(exclude_unset=True))
    log_update(context, Subject(RecordType.COMPANY, context.company_id, context.company.name), changes)
    return InsuranceSwitches.model_validate(settings)
