from fastapi import APIRouter, Response

from triveni.auth import identities, otp, passwords, sessions
from triveni.auth.dependencies import AddressRateLimit, ClaimsDep, UserDep
from triveni.auth.schemas import (
    LoginRequest,
    OtpLoginRequest,
    OtpProof,
    OtpRequest,
    PasswordChange,
    ProfileUpdate,
    RefreshRequest,
    SessionRead,
    SignupRequest,
    UserRead,
)
from triveni.core.addresses import is_email
from triveni.core.error_responses import build_error_response
from triveni.core.errors import ConflictError, ErrorCode, UnauthorizedError
from triveni.gateways.system_messages import require_sms_gateway
from triveni.runtime.dependencies import ContextDep, RuntimeDep

INVALID_OTP_MESSAGE = "code is incorrect, expired or out of attempts"

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201, dependencies=[AddressRateLimit])
def sign_up(context: ContextDep, payload: SignupRequest) -> SessionRead:
    return sessions.start_session(context, passwords.register_user(context, payload))


@router.post("/auth/login", dependencies=[AddressRateLimit])
def log_in(runtime: RuntimeDep, context: ContextDep, payload: LoginRequest) -> SessionRead:
    limit, key = context.settings.login_limit_per_account, f"login:{payload.email}"
    runtime.rate_limiter.count_attempt(limit, key)
    user = passwords.authenticate_user(context, payload)
    runtime.rate_limiter.reset_attempts(limit, key)
    return sessions.start_session(context, user)


@router.post("/auth/otp/request", status_code=202, dependencies=[AddressRateLimit])
def request_otp(runtime: RuntimeDep, context: ContextDep, payload: OtpRequest) -> None:
    if not is_email(payload.identifier):
        require_sms_gateway(runtime.gateways)
    runtime.rate_limiter.count_attempt(context.settings.otp_limit_per_identifier, f"otp:{payload.identifier}")
    otp.request_otp(context, payload)


@router.post("/auth/otp/verify", response_model=SessionRead, dependencies=[AddressRateLimit])
def verify_otp(context: ContextDep, payload: OtpLoginRequest) -> SessionRead | Response:
    """Sign in, or sign up if the identifier has no account. `newPassword` resets the password."""
    if not otp.consume_otp(context, payload):
        return build_error_response(UnauthorizedError(ErrorCode.INVALID_OTP, INVALID_OTP_MESSAGE))
    return sessions.start_session(context, identities.resolve_verified_user(context, payload))


@router.post("/auth/refresh", response_model=SessionRead)
def refresh_session(context: ContextDep, payload: RefreshRequest) -> SessionRead | Response:
    rotated_session = sessions.rotate_session(context, payload.refresh_token)
    return rotated_session or build_error_response(sessions.RevokedSessionError())


@router.post("/auth/logout", status_code=204)
def log_out(context: ContextDep, payload: RefreshRequest) -> None:
    sessions.end_session(context, payload.refresh_token)


@router.patch("/me")
def update_profile(user: UserDep, payload: ProfileUpdate) -> UserRead:
    user.name = payload.name
    return UserRead.model_validate(user)


@router.post("/me/password", dependencies=[AddressRateLimit])
def change_password(claims: ClaimsDep, context: ContextDep, payload: PasswordChange) -> UserRead:
    """Set the password and sign out the user's other devices."""
    return UserRead.model_validate(passwords.change_password(context, claims, payload))


@router.post("/me/identifiers", response_model=UserRead, dependencies=[AddressRateLimit])
def verify_identifier(user: UserDep, context: ContextDep, payload: OtpProof) -> UserRead | Response:
    """Verify or change the user's email address or phone number with a code from `/auth/otp/request`."""
    if not otp.consume_otp(context, payload):
        return build_error_response(ConflictError(ErrorCode.INVALID_OTP, INVALID_OTP_MESSAGE))
    identities.attach_identifier(context, user, payload.identifier)
    return UserRead.model_validate(user)
