"""The base of the writes that `POST /sync` accepts. Each feature declares its own in `mutations.py`."""

from abc import abstractmethod
from typing import TypeVar
from uuid import UUID

from triveni.companies.context import CompanyContext
from triveni.core.schemas import CreateSchema, Schema

CreateT = TypeVar("CreateT", bound=CreateSchema)


class BaseMutation(Schema):
    id: UUID
    company_id: UUID
    record_id: UUID

    @abstractmethod
    def apply_write(self, context: CompanyContext) -> int:
        """Call the service function of the matching REST route and return that route's status."""

    def add_record_id(self, payload: CreateT) -> CreateT:
        return payload.model_copy(update={"id": self.record_id})
