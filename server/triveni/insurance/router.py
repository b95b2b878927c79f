from typing import Annotated

from fastapi import APIRouter, Query, Response

from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.core.pagination import Page, RowPage
from triveni.insurance import phone_reminders, policies, queries, renewals, suggestions, switches
from triveni.insurance.claims.router import router as claims_router
from triveni.insurance.commissions.router import router as commissions_router
from triveni.insurance.premiums.router import router as premiums_router
from triveni.insurance.schemas import (
    DuePolicyQuery,
    InsuranceSwitches,
    PhoneQueue,
    PhoneQueueQuery,
    PolicyCreate,
    PolicyFilter,
    PolicyQuery,
    PolicyRead,
    PolicyRenewal,
    PolicySuggestions,
    PolicyUpdate,
    ReminderReference,
    ReminderRequest,
    ReminderResult,
    RenewalQuery,
    RenewalTotal,
    SuggestionQuery,
)

router = APIRouter(prefix=COMPANY_PATH, tags=["insurance"], route_class=CompanyRoute)
router.include_router(claims_router)
router.include_router(commissions_router)
router.include_router(premiums_router)


@router.get("/policies")
def list_policies(context: CompanyContext, query: Annotated[PolicyQuery, Query()]) -> Page[PolicyRead]:
    return Page[PolicyRead].model_validate(queries.list_policies(context, query))


@router.post("/policies", status_code=201)
def create_policy(context: CompanyContext, payload: PolicyCreate, response: Response) -> PolicyRead:
    result = policies.create_policy(context, payload)
    response.status_code = result.status
    return PolicyRead.model_validate(result.record)


@router.get("/policies/suggestions")
def get_policy_suggestions(context: CompanyContext, query: Annotated[SuggestionQuery, Query()]) -> PolicySuggestions:
    return suggestions.build_suggestions(context, query)


@router.get("/policies/{id}")
def get_policy(context: CompanyContext, policy_id: RecordId) -> PolicyRead:
    return PolicyRead.model_validate(queries.get_policy(context, policy_id))


@router.patch("/policies/{id}")
def update_policy(context: CompanyContext, policy_id: RecordId, payload: PolicyUpdate) -> PolicyRead:
    return PolicyRead.model_validate(policies.update_policy(context, policy_id, payload))


@router.post("/policies/{id}/renew", status_code=201)
def renew_policy(
    context: CompanyContext, policy_id: RecordId, payload: PolicyRenewal, response: Response
) -> PolicyRead:
    result = policies.renew_policy(context, policy_id, payload)
    response.status_code = result.status
    return PolicyRead.model_validate(result.record)


@router.get("/policies/{id}/chain")
def list_renewal_chain(context: CompanyContext, policy_id: RecordId) -> Page[PolicyRead]:
    return Page[PolicyRead].model_validate(RowPage(queries.list_renewal_chain(context, policy_id), None))


@router.get("/insurers")
def list_insurers(context: CompanyContext) -> Page[str]:
    return Page(items=list(queries.list_insurers(context)), next_cursor=None)


@router.get("/renewals")
def list_renewals(context: CompanyContext, query: Annotated[RenewalQuery, Query()]) -> Page[PolicyRead]:
    return renewals.list_renewals(context, query)


@router.get("/renewals/totals")
def summarize_renewals(context: CompanyContext, query: Annotated[PolicyFilter, Query()]) -> Page[RenewalTotal]:
    return Page(items=renewals.summarize_renewals(context, query), next_cursor=None)


@router.get("/premiums-due")
def list_premiums_due(context: CompanyContext, query: Annotated[DuePolicyQuery, Query()]) -> Page[PolicyRead]:
    """The policies whose next instalment is overdue or due within 30 days."""
    return renewals.list_premiums_due(context, query)


@router.post("/policy-reminders")
def send_policy_reminders(context: CompanyContext, payload: ReminderRequest) -> ReminderResult:
    return phone_reminders.send_requested_reminders(context, payload)


@router.get("/phone-reminders")
def get_phone_queue(context: CompanyContext, query: Annotated[PhoneQueueQuery, Query()]) -> PhoneQueue:
    return phone_reminders.get_phone_queue(context, query.kind, query.skip_count)


@router.post("/phone-reminders", status_code=204)
def log_phone_reminder(context: CompanyContext, payload: ReminderReference) -> None:
    phone_reminders.log_phone_reminder(context, payload)


@router.get("/insurance-settings")
def get_insurance_switches(context: CompanyContext) -> InsuranceSwitches:
    return switches.get_switches(context)


@router.patch("/insurance-settings")
def update_insurance_switches(context: CompanyContext, payload: InsuranceSwitches) -> InsuranceSwitches:
    return switches.update_switches(context, payload)
