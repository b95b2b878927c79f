"""Phone numbers and email addresses in their stored form."""

import re
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from triveni.core.schemas import BlankAsNone, constrain_text

DEFAULT_PHONE_REGION = "IN"
DEFAULT_COUNTRY_CODE = phonenumbers.country_code_for_region(DEFAULT_PHONE_REGION)
NATIONAL_NUMBER_PATTERN = re.compile(r"[6-9][0-9]{9}")


def parse_phone_number(value: str) -> phonenumbers.PhoneNumber:
    """Ten bare digits skip `phonenumbers.parse`, which is the slowest step of importing a contact."""
    if NATIONAL_NUMBER_PATTERN.fullmatch(value):
        return phonenumbers.PhoneNumber(DEFAULT_COUNTRY_CODE, int(value))
    return phonenumbers.parse(value, DEFAULT_PHONE_REGION)


def normalize_phone(value: str) -> str:
    """Return `value` in E.164."""
    error = PydanticCustomError("phone_invalid", "'{value}' is not a valid phone number", {"value": value})
    # phonenumbers would convert letters to keypad digits and so accept a typing error.
    if any(character.isalpha() for character in value):
        raise error
    try:
        number = parse_phone_number(value)
    except phonenumbers.NumberParseException:
        raise error from None
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise PydanticCustomError("email_invalid", "'{value}' is not a valid email address", {"value": value}) from None


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(value: str) -> str:
    return normalize_email(value) if is_email(value) else normalize_phone(value)


Phone = Annotated[str, constrain_text(40), AfterValidator(normalize_phone)]
Email = Annotated[str, constrain_text(254), AfterValidator(normalize_email)]
Identifier = Annotated[str, constrain_text(254), AfterValidator(normalize_identifier)]
OptionalPhone = Annotated[Phone | None, BlankAsNone]
OptionalEmail = Annotated[Email | None, BlankAsNone]
