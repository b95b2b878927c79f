import base64
import datetime as dt
import re
from uuid import UUID, uuid4

from sqlalchemy import Select, select

from triveni.activity.models import Action
from triveni.activity.service import Subject, log_activity
from triveni.companies.context import CompanyContext
from triveni.companies.models import Membership, Role
from triveni.companies.permissions import Permission
from triveni.core.context import Context
from triveni.core.outbox import enqueue_job
from triveni.core.pagination import Page, PageQuery, SortOrder, fetch_page
from triveni.core.records import CreateResult, find_replay, lock_record
from triveni.core.settings import Settings
from triveni.core.signing import derive_secret, hash_text
from triveni.records.models import RecordType
from triveni.team.models import Invitation
from triveni.team.schemas import InvitationCreate, InvitationRead

DELIVER_INVITATION_JOB = "team.deliver_invitation"
INVITATION_LIFETIME = dt.timedelta(days=7)
# 80 bits in base 32.
CODE_LENGTH = 16
NEWEST_FIRST = SortOrder(Invitation.created_at, Invitation.id, descending=True)


def derive_code(settings: Settings, invitation_id: UUID) -> str:
    return base64.b32encode(derive_secret(settings, "invitation", invitation_id)).decode()[:CODE_LENGTH]


def build_invitation_response(settings: Settings, invitation: Invitation) -> InvitationRead:
    code = derive_code(settings, invitation.id)
    return InvitationRead(
        id=invitation.id,
        code=code,
        url=settings.build_public_url(f"/join/{code}"),
        role=invitation.role,
        email=invitation.email,
        phone=invitation.phone,
        expires_at=invitation.expires_at,
    )


def describe_invitation(invitation: Invitation) -> Subject:
    return Subject(RecordType.INVITATION, invitation.id, invitation.email or invitation.phone)


def select_open_invitations(context: CompanyContext) -> Select[Invitation]:
    return select(Invitation).where(
        Invitation.company_id == context.company_id,
        Invitation.accepted_by_id.is_(None),
        Invitation.expires_at > context.now,
    )


def list_invitations(context: CompanyContext, query: PageQuery) -> Page[InvitationRead]:
    context.require_permission(Permission.COMPANY_MANAGE)
    page = fetch_page(context.session, select_open_invitations(context), NEWEST_FIRST, query)
    return Page(
        items=[build_invitation_response(context.settings, row) for row in page.items], next_cursor=page.next_cursor
    )


def create_invitation(context: CompanyContext, payload: InvitationCreate) -> CreateResult[Invitation]:
    context.require_permission(Permission.COMPANY_MANAGE)
    if replay := find_replay(context, select_open_invitations(context), payload.id):
        return replay
    invitation_id = payload.id or uuid4()
    invitation = Invitation(
        **payload.model_dump(include={"role", "email", "phone"}),
        id=invitation_id,
        code_hash=hash_text(derive_code(context.settings, invitation_id)),
        expires_at=context.now + INVITATION_LIFETIME,
    )
    context.insert_record(invitation)
    for address in filter(None, [invitation.email, invitation.phone]):
        enqueue_job(
            context, DELIVER_INVITATION_JOB, {"id": str(invitation.id), "to": address, "language": payload.language}
        )
    log_activity(context, Action.CREATED, describe_invitation(invitation))
    return CreateResult(invitation)


def revoke_invitation(context: CompanyContext, invitation_id: UUID) -> None:
    context.require_permission(Permission.COMPANY_MANAGE)
    invitation = lock_record(context, select_open_invitations(context), invitation_id)
    invitation.expires_at = context.now
    log_activity(context, Action.CANCELLED, describe_invitation(invitation))


def revoke_known_invitations(context: CompanyContext, membership: Membership) -> None:
    """Revoke every open invitation whose code the member can know, so that they cannot use one to regain access."""
    user = membership.user
    for invitation in context.session.scalars(select_open_invitations(context).with_for_update()):
        is_addressee = bool({invitation.email, invitation.phone} & {user.email, user.phone} - {None})
        # An admin can list the codes of all open invitations, not only of their own.
        if membership.role == Role.ADMIN or is_addressee:
            invitation.expires_at = context.now


def find_invitation(context: Context, code: str) -> Invitation | None:
    """Return the unexpired invitation with `code`, which may be typed in any case and with spaces or hyphens."""
    code_hash = hash_text(re.sub(r"[\s-]", "", code).upper())
    return context.session.scalar(
        select(Invitation)
        .where(Invitation.code_hash == code_hash, Invitation.expires_at > context.now)
        .with_for_update()
    )
