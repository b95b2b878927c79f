"""GST state codes and GSTIN validation."""

import re
import string
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError
from stdnum import luhn

from triveni.core.errors import FieldErrorCode, InvalidInputError
from triveni.core.schemas import BlankAsNone, constrain_text

STATE_CODES = frozenset(f"{code:02d}" for code in [*range(1, 25), 26, 27, *range(29, 39), 97])

# State code, PAN (or a deductor's TAN), registration index, Z (D or C for deductors and collectors), check character.
GSTIN_PATTERN = re.compile(r"[0-9]{2}[A-Z]{4}[A-Z0-9][0-9]{4}[A-Z][1-9A-Z][ZDC][0-9A-Z]")
GSTIN_ALPHABET = string.digits + string.ascii_uppercase


def check_state_code(value: str) -> str:
    if value not in STATE_CODES:
        raise PydanticCustomError("state_invalid", "'{value}' is not a GST state code", {"value": value})
    return value


def normalize_gstin(value: str) -> str:
    gstin = value.upper()
    if not (GSTIN_PATTERN.fullmatch(gstin) and gstin[:2] in STATE_CODES and luhn.is_valid(gstin, GSTIN_ALPHABET)):
        raise PydanticCustomError(
            "gstin_invalid", "'{value}' has a wrong layout, state code or check character", {"value": value}
        )
    return gstin


def check_gstin_state(gstin: str | None, state_code: str) -> None:
    if gstin and gstin[:2] != state_code:
        raise InvalidInputError(
            {"gstin": FieldErrorCode.GSTIN_STATE_MISMATCH}, f"gstin={gstin} does not start with stateCode={state_code}"
        )


StateCode = Annotated[str, constrain_text(2), AfterValidator(check_state_code)]
Gstin = Annotated[str, constrain_text(40), AfterValidator(normalize_gstin)]
OptionalGstin = Annotated[Gstin | None, BlankAsNone]
