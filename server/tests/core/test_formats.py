from pydantic import TypeAdapter, ValidationError

from tests.support.cases import parametrize_cases
from triveni.core.addresses import Phone
from triveni.core.gstin import Gstin


def parse_or_none(field_type, value):
    try:
        return TypeAdapter(field_type).validate_python(value)
    except ValidationError:
        return None


@parametrize_cases("phones.json")
def test_phone_is_normalized_or_refused(case):
    assert parse_or_none(Phone, case["input"]) == case["expected"]


@parametrize_cases("gstins.json")
def test_gstin_is_normalized_or_refused(case):
    assert parse_or_none(Gstin, case["input"]) == case["expected"]
