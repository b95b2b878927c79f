"""One-time codes: requesting, generating and checking them."""

import datetime as dt
import hmac
import secrets
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from triveni.auth.models import OtpChallenge
from triveni.auth.schemas import OtpProof, OtpRequest
from triveni.core.context import Context
from triveni.core.outbox import enqueue_job
from triveni.core.signing import derive_secret

DELIVER_OTP_JOB = "auth.deliver_otp"
OTP_LIFETIME = dt.timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def request_otp(context: Context, payload: OtpRequest) -> None:
    """Replace the identifier's challenge. The job generates the code, so it is never stored in clear text."""
    challenge_id = uuid4()
    values = {
        "id": challenge_id,
        "code_hash": None,
        "attempt_count": 0,
        "created_at": context.now,
        "expires_at": context.now + OTP_LIFETIME,
    }
    context.session.execute(
        insert(OtpChallenge)
        .values(identifier=payload.identifier, **values)
        .on_conflict_do_update(index_elements=[OtpChallenge.identifier], set_=values)
    )
    enqueue_job(context, DELIVER_OTP_JOB, {"challenge_id": str(challenge_id), "language": payload.language})


def hash_code(context: Context, challenge: OtpChallenge, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by trying them all.
    return derive_secret(context.settings, "otp", f"{challenge.id}:{code}").hex()


def generate_code(context: Context, challenge: OtpChallenge) -> str:
    code = f"{secrets.randbelow(1_000_000):06d}"
    challenge.code_hash = hash_code(context, challenge, code)
    return code


def consume_otp(context: Context, proof: OtpProof) -> bool:
    """Return whether the code is correct. The caller must commit either way, so that a wrong attempt is counted."""
    challenge = context.session.scalar(
        select(OtpChallenge).where(OtpChallenge.identifier == proof.identifier).with_for_update()
    )
    if challenge is None or challenge.code_hash is None:
        return False
    if challenge.expires_at <= context.now or challenge.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    if not hmac.compare_digest(challenge.code_hash, hash_code(context, challenge, proof.code)):
        challenge.attempt_count += 1
        return False
    context.session.delete(challenge)
    return True
