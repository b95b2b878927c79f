"""Replays queued mutations in order, each in its own transaction and at most once."""

import logging

from sqlalchemy import bindparam, insert, select

from triveni.auth.sessions import get_session_user
from triveni.auth.tokens import AccessClaims
from triveni.companies.context import load_company_context
from triveni.core.context import Context
from triveni.core.error_responses import ErrorBody
from triveni.core.errors import ApiError, ErrorCode, UnauthorizedError
from triveni.runtime.resources import Runtime
from triveni.sync.models import AppliedMutation
from triveni.sync.schemas import MutationEnvelope, MutationResult, SyncRequest
from triveni.sync.statistics import analyze_doubled_tables

LARGE_BATCH_SIZE = 50

# Every mutation runs these statements, so they are built once and bypass the ORM.
SELECT_APPLIED_STATUS = select(AppliedMutation.status).filter_by(
    user_id=bindparam("user_id"), mutation_id=bindparam("mutation_id")
)
INSERT_APPLIED_MUTATION = insert(AppliedMutation)

logger = logging.getLogger(__name__)


def apply_batch(runtime: Runtime, claims: AccessClaims, request: SyncRequest) -> list[MutationResult]:
    request.check_size()
    with runtime.begin_transaction() as context:
        get_session_user(context, claims)
    results: list[MutationResult] = []
    for envelope in request.mutations:
        if results and results[-1].status >= 500:
            # The failed mutation will be retried, and later ones must not overtake it.
            error = ApiError(503, ErrorCode.NOT_ATTEMPTED, "an earlier mutation of the batch failed")
            results.append(build_failure(envelope, error))
        else:
            results.append(commit_mutation(runtime, claims, envelope))
    if len(results) >= LARGE_BATCH_SIZE:
        analyze_doubled_tables(runtime)
    return results


def commit_mutation(runtime: Runtime, claims: AccessClaims, envelope: MutationEnvelope) -> MutationResult:
    try:
        with runtime.begin_transaction() as context:
            status = apply_mutation_once(context, claims, envelope)
    except UnauthorizedError:
        raise
    except ApiError as error:
        return build_failure(envelope, error)
    except Exception:
        logger.exception("mutation id=%s failed", envelope.id)
        return build_failure(envelope, ApiError(500, ErrorCode.INTERNAL_ERROR, "unexpected server error"))
    return MutationResult(id=envelope.id, status=status)


def apply_mutation_once(context: Context, claims: AccessClaims, envelope: MutationEnvelope) -> int:
    # A retry can arrive while the first attempt is still running.
    context.acquire_lock(f"mutation:{claims.user_id}:{envelope.id}")
    connection, key = context.session.connection(), {"user_id": claims.user_id, "mutation_id": envelope.id}
    if applied_status := connection.scalar(SELECT_APPLIED_STATUS, key):
        return applied_status
    mutation = envelope.parse_mutation()
    status = mutation.apply_write(load_company_context(context, claims, mutation.company_id))
    connection.execute(INSERT_APPLIED_MUTATION, {**key, "status": status, "applied_at": context.now})
    return status


def build_failure(envelope: MutationEnvelope, error: ApiError) -> MutationResult:
    return MutationResult(id=envelope.id, status=error.status, error=ErrorBody.model_validate(error))
