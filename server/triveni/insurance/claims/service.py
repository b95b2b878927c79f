import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, func, or_

from triveni.activity.deletion import DeletionPolicy
from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity, log_update
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.core.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from triveni.core.pagination import RowPage, SortOrder, fetch_page
from triveni.core.records import CreateResult, apply_changes, find_replay, get_record, lock_record
from triveni.core.text_search import match_words_or_identifier
from triveni.insurance.claims.schemas import ClaimCreate, ClaimQuery, ClaimTotal, ClaimUpdate
from triveni.insurance.models import CLOSED_CLAIM_STATUSES, Claim, ClaimStatus, Policy
from triveni.insurance.queries import get_policy, lock_policy, match_parent_policy_search
from triveni.insurance.visibility import select_visible_claims
from triveni.records.models import RecordType

LATEST_FIRST = SortOrder(Claim.date, Claim.id, descending=True)


def describe_claim(claim: Claim) -> Subject:
    return Subject(
        RecordType.CLAIM,
        claim.id,
        claim.claim_no,
        claim.amount,
        parent_type=RecordType.POLICY,
        parent_id=claim.policy_id,
        customer_id=claim.customer_id,
    )


def get_claim(context: CompanyContext, claim_id: UUID) -> Claim:
    return get_record(context, select_visible_claims(context), claim_id)


def select_listed_claims(context: CompanyContext, query: ClaimQuery) -> Select[Claim]:
    claims = select_visible_claims(context)
    if query.q:
        has_matching_policy = match_parent_policy_search(context, Claim.policy_id, query.q)
        claims = claims.where(or_(match_words_or_identifier(Claim.search_text, query.q), has_matching_policy))
    if query.status:
        claims = claims.where(Claim.status.in_(query.status))
    if query.policy_id:
        claims = claims.where(Claim.policy_id == query.policy_id)
    return claims


def list_claims(context: CompanyContext, query: ClaimQuery) -> RowPage[Claim]:
    return fetch_page(context.session, select_listed_claims(context, query), LATEST_FIRST, query)


def summarize_claims(context: CompanyContext) -> list[ClaimTotal]:
    rows = context.session.execute(
        select_visible_claims(context)
        .with_only_columns(Claim.status, func.count().label("claim_count"))
        .group_by(Claim.status)
    )
    counts = {row.status: row.claim_count for row in rows}
    return [ClaimTotal(status=status, count=counts.get(status, 0)) for status in ClaimStatus]


def check_claim_date(date: dt.date, policy: Policy) -> None:
    """A claim can be filed after the cover has ended, but not before it began."""
    if date < policy.start_date:
        raise InvalidInputError(
            {"date": FieldErrorCode.BEFORE_POLICY_START},
            f"date={date} is before the policy's startDate={policy.start_date}",
        )


def resolve_settled_amount(claim: Claim) -> Decimal | None:
    if claim.status != ClaimStatus.SETTLED:
        return None
    if claim.settled_amount is None:
        return claim.amount
    if claim.settled_amount > claim.amount:
        raise InvalidInputError(
            {"settledAmount": FieldErrorCode.EXCEEDS_CLAIM},
            f"settledAmount={claim.settled_amount} exceeds amount={claim.amount}",
        )
    return claim.settled_amount


def create_claim(context: CompanyContext, payload: ClaimCreate) -> CreateResult[Claim]:
    policy = lock_policy(context, payload.policy_id)
    if replay := find_replay(context, select_visible_claims(context), payload.id):
        return replay
    check_claim_date(payload.date, policy)
    claim = Claim(**payload.model_dump())
    claim.settled_amount = resolve_settled_amount(claim)
    context.insert_record(claim)
    log_activity(context, Action.CREATED, describe_claim(claim))
    return CreateResult(claim)


def update_claim(context: CompanyContext, claim_id: UUID, payload: ClaimUpdate) -> Claim:
    context.require_permission(Permission.POLICY_WRITE)
    claim = lock_record(context, select_visible_claims(context), claim_id)
    values = payload.model_dump(exclude_unset=True)
    if claim.status in CLOSED_CLAIM_STATUSES and values.get("status") not in (None, claim.status, ClaimStatus.REVIEW):
        raise ConflictError(
            ErrorCode.CLAIM_CLOSED, f"a claim with status={claim.status} can only return to status=review"
        )
    if payload.date:
        check_claim_date(payload.date, get_policy(context, claim.policy_id))
    changes = apply_changes(claim, values)
    claim.settled_amount = resolve_settled_amount(claim)
    log_update(context, describe_claim(claim), changes)
    return claim


CLAIM_DELETION = DeletionPolicy(model=Claim, select_rows=select_visible_claims, describe=describe_claim)
