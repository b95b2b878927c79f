import datetime as dt
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import and_, bindparam, select

from triveni.auth.models import DeviceSession
from triveni.auth.sessions import RevokedSessionError
from triveni.auth.tokens import AccessClaims
from triveni.companies.models import Company, Membership, Role
from triveni.companies.permissions import PERMISSIONS_BY_ROLE, Permission
from triveni.core.context import Context
from triveni.core.database import CompanyRecord
from triveni.core.errors import ErrorCode, ForbiddenError


@dataclass(frozen=True)
class CompanyContext(Context):
    """One transaction on behalf of one active member of one company."""

    company_id: UUID
    time_zone: ZoneInfo
    user_id: UUID
    role: Role
    # True when a job or callback acts, and not the user in person.
    is_automatic: bool = False

    @cached_property
    def company(self) -> Company:
        """Loaded on first use, because most requests need only `company_id`."""
        with self.session.no_autoflush:
            return self.session.get_one(Company, self.company_id)

    @property
    def today(self) -> dt.date:
        return self.now.astimezone(self.time_zone).date()

    def has_permission(self, permission: Permission) -> bool:
        return permission in PERMISSIONS_BY_ROLE[self.role]

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError(ErrorCode.PERMISSION_DENIED, f"role={self.role} lacks permission={permission}")

    def insert_records(self, records: Iterable[CompanyRecord]) -> None:
        """Insert `records` into this company, as created now by this member."""
        for record in records:
            record.id = record.id or uuid4()
            record.company_id = self.company_id
            record.created_by_id = self.user_id
            record.created_at = self.now
            self.session.add(record)
        self.session.flush()

    def insert_record(self, record: CompanyRecord) -> None:
        self.insert_records([record])


def build_company_context(
    context: Context, company_id: UUID, time_zone: str, user_id: UUID, role: Role
) -> CompanyContext:
    return CompanyContext(
        context.session, context.settings, context.now, company_id, ZoneInfo(time_zone), user_id, role
    )


def build_member_context(context: Context, membership: Membership) -> CompanyContext:
    """`membership.company` must be loaded."""
    company = membership.company
    return build_company_context(context, company.id, company.time_zone, membership.user_id, membership.role)


# Every company request runs this statement, so it is built once and checks session and membership together.
SELECT_SESSION_MEMBERSHIP = (
    select(Membership.role, Company.time_zone)
    .select_from(DeviceSession)
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == DeviceSession.user_id,
            Membership.company_id == bindparam("company_id"),
            Membership.active,
        ),
    )
    .outerjoin(Company, Company.id == Membership.company_id)
    .where(DeviceSession.id == bindparam("device_session_id"))
)


def load_company_context(context: Context, claims: AccessClaims, company_id: UUID) -> CompanyContext:
    parameters = {"company_id": company_id, "device_session_id": claims.device_session_id}
    row = context.session.connection().execute(SELECT_SESSION_MEMBERSHIP, parameters).first()
    if row is None:
        raise RevokedSessionError
    role, time_zone = row
    if role is None:
        raise ForbiddenError(ErrorCode.MEMBERSHIP_REQUIRED, f"no active membership in companyId={company_id}")
    return build_company_context(context, company_id, time_zone, claims.user_id, role)
