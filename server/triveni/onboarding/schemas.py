from enum import StrEnum, auto
from typing import Annotated

from triveni.auth.schemas import Language
from triveni.core.addresses import OptionalPhone
from triveni.core.schemas import CreateSchema, Schema, constrain_text


class SetupChecklist(Schema):
    has_customers: bool
    has_billing_details: bool
    has_team: bool


class SupportStatus(Schema):
    is_available: bool


class SupportRequestKind(StrEnum):
    SUPPORT = auto()
    TRAINING = auto()
    SETUP = auto()


class SupportRequestCreate(CreateSchema):
    kind: SupportRequestKind
    message: Annotated[str, constrain_text(2000, min_length=1)]
    phone: OptionalPhone = None
    language: Language = "en"
