"""Sends a member's training or support request to the operator's `SUPPORT_EMAIL`."""

from uuid import uuid4, uuid5

from triveni.auth.models import User
from triveni.companies.context import CompanyContext
from triveni.core.errors import ConflictError, ErrorCode
from triveni.core.outbox import enqueue_job
from triveni.core.rate_limiter import RateLimiter
from triveni.gateways.protocols import CompanyEnvelope
from triveni.onboarding.schemas import SupportRequestCreate

DELIVER_SUPPORT_REQUEST_JOB = "onboarding.deliver_support_request"


def format_request_body(context: CompanyContext, user: User, payload: SupportRequestCreate) -> str:
    details = {
        "From": f"{user.name} ({context.role})",
        "Email" if user.is_email_verified else "Email (not verified)": user.email,
        "Phone": payload.phone or user.phone,
        "Language": payload.language,
        "Company": f"{context.company.name} ({context.company_id})",
        "Modes": ", ".join(context.company.modes),
    }
    detail_lines = [f"{name}: {value}" for name, value in details.items() if value]
    return "\n".join([*detail_lines, "", payload.message])


def send_support_request(context: CompanyContext, rate_limiter: RateLimiter, payload: SupportRequestCreate) -> None:
    if not context.settings.support_email:
        raise ConflictError(ErrorCode.SUPPORT_UNAVAILABLE, "SUPPORT_EMAIL is not set")
    rate_limiter.count_attempt(context.settings.support_limit_per_user, f"support:{context.user_id}")
    user = context.session.get_one(User, context.user_id)
    body = format_request_body(context, user, payload)
    envelope = CompanyEnvelope(
        # A repeated request has the same Message-ID, which lets the operator's mail server drop the copy.
        message_id=uuid5(payload.id or uuid4(), body),
        company_id=context.company_id,
        company_name=context.company.name,
        reply_email=user.email,
    )
    mail = {
        "to": context.settings.support_email,
        "subject": f"Triveni {payload.kind} request from {context.company.name}",
        "body": body,
        "envelope": envelope.model_dump(mode="json"),
    }
    enqueue_job(context, DELIVER_SUPPORT_REQUEST_JOB, mail)
