from typing import Annotated, Any
from uuid import UUID

from pydantic import ConfigDict, Field, PlainValidator, TypeAdapter, ValidationError

from triveni.billing.mutations import BillingMutation
from triveni.core.error_responses import ErrorBody, convert_validation_errors
from triveni.core.errors import ApiError, ErrorCode
from triveni.core.schemas import Schema
from triveni.customers.mutations import CustomerMutation
from triveni.expenses.mutations import ExpenseMutation
from triveni.insurance.mutations import InsuranceMutation
from triveni.leads.mutations import LeadMutation
from triveni.messaging.mutations import MessagingMutation
from triveni.notes.mutations import NoteMutation
from triveni.rental.mutations import RentalMutation
from triveni.tasks.mutations import TaskMutation
from triveni.tickets.mutations import TicketMutation

MAX_MUTATION_COUNT = 200

Mutation = Annotated[
    BillingMutation
    | CustomerMutation
    | ExpenseMutation
    | InsuranceMutation
    | LeadMutation
    | MessagingMutation
    | RentalMutation
    | NoteMutation
    | TaskMutation
    | TicketMutation,
    Field(discriminator="type"),
]

MUTATION_ADAPTER: TypeAdapter[Mutation] = TypeAdapter(Mutation)


class MutationEnvelope(Schema):
    """A mutation of which only `id` has been validated, so that an invalid one does not refuse its batch."""

    model_config = ConfigDict(extra="allow")

    id: UUID

    def parse_mutation(self) -> Mutation:
        try:
            return MUTATION_ADAPTER.validate_python(dict(self))
        except ValidationError as error:
            # Locations start with the mutation type and `payload`, which the REST route's errors do not have.
            raise convert_validation_errors(error.errors(), path_start_index=2) from None


def parse_envelope(value: Any) -> MutationEnvelope:
    return MutationEnvelope.model_validate(value)


class SyncRequest(Schema):
    mutations: list[Annotated[MutationEnvelope, PlainValidator(parse_envelope, json_schema_input_type=Mutation)]]

    def check_size(self) -> None:
        if len(self.mutations) > MAX_MUTATION_COUNT:
            message = f"mutations has {len(self.mutations)} items; the limit is {MAX_MUTATION_COUNT} per request"
            raise ApiError(413, ErrorCode.BATCH_TOO_LARGE, message)


class MutationResult(Schema):
    id: UUID
    status: int
    error: ErrorBody | None = None


class SyncResponse(Schema):
    results: list[MutationResult]
