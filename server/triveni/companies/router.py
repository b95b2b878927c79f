from typing import Annotated

from fastapi import APIRouter, Query, Response, UploadFile

from triveni.auth.dependencies import UserDep
from triveni.auth.schemas import UserRead
from triveni.companies import logos, memberships, service
from triveni.companies.context import CompanyContext
from triveni.companies.routing import COMPANY_PATH, CompanyRoute, RecordId
from triveni.companies.schemas import (
    AccountRead,
    CompanyCreate,
    CompanyRead,
    LogoRead,
    MemberRead,
    MembershipRead,
    WorkspaceRead,
)
from triveni.core.pagination import Page, PageQuery
from triveni.core.uploads import read_upload
from triveni.runtime.dependencies import ContextDep

router = APIRouter(tags=["companies"], route_class=CompanyRoute)


@router.get("/me")
def get_account(user: UserDep, context: ContextDep) -> AccountRead:
    user_memberships = memberships.list_user_memberships(context, user.id)
    return AccountRead(
        **UserRead.model_validate(user).model_dump(),
        memberships=[MembershipRead.model_validate(membership) for membership in user_memberships],
    )


@router.post("/workspaces", status_code=201)
def create_workspace(user: UserDep, context: ContextDep, payload: CompanyCreate, response: Response) -> WorkspaceRead:
    company = service.find_replayed_company(context, user.id, payload.id)
    if company:
        response.status_code = 200
    else:
        company = service.create_workspace(context, user, payload)
    return WorkspaceRead(id=company.workspace_id, company=CompanyRead.model_validate(company))


@router.get(f"{COMPANY_PATH}/members")
def list_members(context: CompanyContext, query: Annotated[PageQuery, Query()]) -> Page[MemberRead]:
    return Page[MemberRead].model_validate(memberships.list_members(context, query))


@router.post("/workspaces/{id}/companies", status_code=201)
def add_company(
    user: UserDep, context: ContextDep, workspace_id: RecordId, payload: CompanyCreate, response: Response
) -> CompanyRead:
    company = service.find_replayed_company(context, user.id, payload.id)
    if company:
        response.status_code = 200
    return CompanyRead.model_validate(company or service.add_company(context, user, workspace_id, payload))


@router.get(f"{COMPANY_PATH}/logo")
def get_logo(context: CompanyContext) -> LogoRead:
    return LogoRead(data_uri=logos.get_logo_data_uri(context.company))


@router.put(f"{COMPANY_PATH}/logo", status_code=204)
def set_logo(context: CompanyContext, file: UploadFile) -> None:
    logos.set_logo(context, read_upload(file))


@router.delete(f"{COMPANY_PATH}/logo", status_code=204)
def remove_logo(context: CompanyContext) -> None:
    logos.set_logo(context, None)
