from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import AfterValidator, Field

ZERO = Decimal("0.00")
PAISA = Decimal("0.01")
MAX_AMOUNT = Decimal("999999999999.99")


def round_money(value: Decimal) -> Decimal:
    # Adding zero turns -0.00 into 0.00.
    return value.quantize(PAISA, ROUND_HALF_UP) + ZERO


def round_quantity(value: Decimal) -> Decimal:
    return value.quantize(Decimal("0.001"), ROUND_HALF_UP)


# Excess decimal places are refused. The validators only pad a value to the scale of its column.
Money = Annotated[Decimal, Field(ge=0, le=MAX_AMOUNT, decimal_places=2), AfterValidator(round_money)]
PositiveMoney = Annotated[Decimal, Field(gt=0, le=MAX_AMOUNT, decimal_places=2), AfterValidator(round_money)]
Percentage = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2), AfterValidator(round_money)]
Quantity = Annotated[Decimal, Field(gt=0, lt=10**9, decimal_places=3), AfterValidator(round_quantity)]
