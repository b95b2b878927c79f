from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Depends, Header

from fake_server.state import Account, accounts_by_id, find_token_account
from triveni.auth.schemas import (
    LoginRequest,
    OtpLoginRequest,
    OtpRequest,
    RefreshRequest,
    SessionRead,
    SignupRequest,
    UserRead,
)
from triveni.companies.permissions import Permission
from triveni.companies.schemas import CompanyCreate
from triveni.core.errors import ErrorCode, UnauthorizedError

FAKE_OTP = "123456"

router = APIRouter()


def get_account(authorization: Annotated[str, Header()] = ""):
    account = find_token_account(authorization)
    if account is None or authorization != f"Bearer {account.access_token}":
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "access token is invalid")
    return account


AccountDep = Annotated[Account, Depends(get_account)]


def find_account(email):
    return next((account for account in accounts_by_id.values() if account.email == email), None)


def build_user(account):
    return UserRead(
        id=account.id,
        name=account.name,
        email=account.email,
        phone=None,
        is_email_verified=True,
        has_password=account.password is not None,
        needs_new_password=False,
    )


def start_session(account):
    accounts_by_id[account.id] = account
    return SessionRead(
        access_token=account.access_token, refresh_token=f"{account.id}:refresh", user=build_user(account)
    )


@router.post("/auth/signup", status_code=201)
async def sign_up(payload: SignupRequest):
    return start_session(Account(payload.name, payload.email, payload.password))


@router.post("/auth/login")
async def log_in(payload: LoginRequest):
    account = find_account(payload.email)
    if account is None or account.password != payload.password:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return start_session(account)


@router.post("/auth/otp/request", status_code=202)
async def request_otp(payload: OtpRequest):
    """The code is always `FAKE_OTP`."""


@router.post("/auth/otp/verify")
async def verify_otp(payload: OtpLoginRequest):
    if payload.code != FAKE_OTP:
        raise UnauthorizedError(ErrorCode.INVALID_OTP, "code is incorrect")
    return start_session(find_account(payload.identifier) or Account(payload.name or "", payload.identifier, None))


@router.post("/auth/refresh")
async def refresh_session(payload: RefreshRequest):
    account = find_token_account(payload.refresh_token)
    if account is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "refresh token is invalid")
    return start_session(account)


@router.get("/me")
async def read_account(account: AccountDep):
    return build_user(account).model_dump(by_alias=True) | {"memberships": account.memberships}


@router.post("/workspaces", status_code=201)
async def create_workspace(account: AccountDep, payload: CompanyCreate):
    company = payload.model_dump(by_alias=True) | {"id": uuid4(), "timeZone": "Asia/Kolkata"}
    account.memberships.append(
        {
            "companyId": company["id"],
            "userId": account.id,
            "role": "admin",
            "permissions": list(Permission),
            "company": company,
        }
    )
    return {"id": uuid4(), "company": company}
