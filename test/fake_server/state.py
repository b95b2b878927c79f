"""State is kept per account, so concurrent tests do not affect each other."""

from dataclasses import dataclass, field
from typing import Literal
from uuid import uuid4

from pydantic import Field

from triveni.core.schemas import Schema


class Fault(Schema):
    path: str
    kind: Literal["none", "status", "lose_request", "lose_response", "hang", "mutation_status"]
    status: int = 500
    mutation_index: int = 0
    retry_after: int | None = None


class RequestLog(Schema):
    paths: list[str] = Field(default_factory=list)
    batch_sizes: list[int] = Field(default_factory=list)
    applied_ids: list[str] = Field(default_factory=list)
    replay_count: int = 0


@dataclass
class Account:
    name: str
    email: str
    password: str | None
    id: str = field(default_factory=lambda: str(uuid4()))
    access_generation: int = 0
    memberships: list = field(default_factory=list)
    # Maps (entity name, record id) to the record's fields.
    records: dict = field(default_factory=dict)
    mutation_statuses: dict = field(default_factory=dict)
    sockets: list = field(default_factory=list)
    faults: list[Fault] = field(default_factory=list)
    log: RequestLog = field(default_factory=RequestLog)

    @property
    def access_token(self):
        return f"{self.id}:{self.access_generation}"

    def pop_fault(self, path):
        fault = next((fault for fault in self.faults if path.endswith(fault.path)), None)
        if fault:
            self.faults.remove(fault)
        return fault


accounts_by_id: dict[str, Account] = {}


def find_token_account(token):
    """Return the account that a current or expired token belongs to."""
    return accounts_by_id.get(token.removeprefix("Bearer ").partition(":")[0])
