from typing import Annotated

from fastapi import APIRouter, Query, Response
from fastapi.responses import HTMLResponse

from triveni.auth.dependencies import AddressRateLimit, UserDep
from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.companies.schemas import MemberRead, MembershipRead
from triveni.core.pages import render_page
from triveni.core.pagination import Page, PageQuery
from triveni.gateways.system_messages import require_sms_gateway
from triveni.runtime.dependencies import ContextDep, RuntimeDep
from triveni.team import account_deletion, company_settings, invitations, joining, members
from triveni.team.schemas import (
    AccountDeletion,
    CompanySettings,
    CompanySettingsUpdate,
    InvitationAcceptance,
    InvitationCreate,
    InvitationRead,
    MemberUpdate,
)

router = APIRouter(tags=["team"], route_class=CompanyRoute)


@router.get(COMPANY_PATH)
def get_company_settings(context: CompanyContext) -> CompanySettings:
    return company_settings.get_settings(context)


@router.patch(COMPANY_PATH)
def update_company_settings(context: CompanyContext, payload: CompanySettingsUpdate) -> CompanySettings:
    return company_settings.update_settings(context, payload)


@router.patch(COMPANY_PATH + "/members/{id}")
def update_member(context: CompanyContext, membership_id: RecordId, payload: MemberUpdate) -> MemberRead:
    return MemberRead.model_validate(members.update_member(context, membership_id, payload))


@router.get(f"{COMPANY_PATH}/invitations")
def list_invitations(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[InvitationRead]:
    return invitations.list_invitations(context, query)


@router.post(f"{COMPANY_PATH}/invitations", status_code=201)
def create_invitation(
    context: CompanyContext, runtime: RuntimeDep, payload: InvitationCreate, response: Response
) -> InvitationRead:
    if payload.phone:
        require_sms_gateway(runtime.gateways)
    if payload.phone or payload.email:
        runtime.rate_limiter.count_attempt(context.settings.invitation_limit_per_user, f"invitation:{context.user_id}")
    result = invitations.create_invitation(context, payload)
    response.status_code = result.status
    return invitations.build_invitation_response(context.settings, result.record)


@router.post(COMPANY_PATH + "/invitations/{id}/revoke", status_code=204)
def revoke_invitation(context: CompanyContext, invitation_id: RecordId) -> None:
    invitations.revoke_invitation(context, invitation_id)


@router.post("/invitations/accept", dependencies=[AddressRateLimit])
def accept_invitation(user: UserDep, context: ContextDep, payload: InvitationAcceptance) -> MembershipRead:
    return MembershipRead.model_validate(joining.accept_invitation(context, user, payload.code))


@router.get("/join/{code}", include_in_schema=False, dependencies=[AddressRateLimit])
def render_invitation_page(context: ContextDep, code: str) -> HTMLResponse:
    invitation = invitations.find_invitation(context, code)
    if invitation is None or invitation.accepted_by_id:
        return render_page("team/join.html", status_code=404, company_name=None)
    return render_page(
        "team/join.html", company_name=context.session.get_one(Company, invitation.company_id).name, code=code
    )


@router.post("/me/deletion", status_code=204, dependencies=[AddressRateLimit])
def delete_account(user: UserDep, context: ContextDep, payload: AccountDeletion) -> None:
    account_deletion.delete_account(context, user, payload)
