from collections import defaultdict
from contextlib import suppress
from uuid import UUID

from pydantic_core import PydanticCustomError
from sqlalchemy import select

from triveni.auth.models import User
from triveni.companies.context import CompanyContext
from triveni.companies.models import Membership
from triveni.companies.permissions import PERMISSIONS_BY_ROLE, Permission
from triveni.core.addresses import normalize_phone
from triveni.imports.cells.text import build_name_key, normalize_name
from triveni.imports.models import ImportEntity
from triveni.imports.problems import CellError, RowReason
from triveni.imports.visibility import PERMISSION_BY_ENTITY

# The permission to give a record to another member.
ASSIGNMENT_PERMISSIONS = {
    ImportEntity.LEADS: Permission.LEAD_ACCESS_ALL,
    ImportEntity.POLICIES: Permission.POLICY_READ_ALL,
}


class MemberDirectory:
    """Finds the member who may own a record of `entity` by full name, first name, email or phone."""

    def __init__(self, context: CompanyContext, entity: ImportEntity) -> None:
        self.own_id = context.user_id
        self.can_assign = context.has_permission(ASSIGNMENT_PERMISSIONS[entity])
        self.ids_by_key: dict[str, set[UUID]] = defaultdict(set)
        roles = [role for role, granted in PERMISSIONS_BY_ROLE.items() if PERMISSION_BY_ENTITY[entity] in granted]
        members = select(User).join(Membership, Membership.user_id == User.id)
        for user in context.session.scalars(
            members.where(Membership.company_id == context.company_id, Membership.active, Membership.role.in_(roles))
        ):
            first_name = normalize_name(user.name).partition(" ")[0]
            for text in filter(None, [user.name, first_name, user.email, user.phone]):
                self.ids_by_key[build_name_key(text)].add(user.id)

    def parse_member(self, text: str) -> UUID:
        with suppress(PydanticCustomError):
            text = normalize_phone(text)
        user_ids = self.ids_by_key.get(build_name_key(text), set())
        if len(user_ids) != 1:
            raise CellError(RowReason.MEMBER_UNKNOWN)
        [user_id] = user_ids
        if user_id != self.own_id and not self.can_assign:
            raise CellError(RowReason.MEMBER_NOT_ALLOWED)
        return user_id
