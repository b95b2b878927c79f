from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func

from triveni.core.money import ZERO


def prorate_over_rows(
    amount: SQLColumnExpression[Decimal],
    weight: SQLColumnExpression[Decimal],
    *,
    partition_by: Sequence[SQLColumnExpression[Any]],
    order_by: SQLColumnExpression[Any],
) -> ColumnElement[Decimal]:
    """Return each row's share of its partition's `amount`, in proportion to `weight`. `order_by` must be unique.

    A share is the difference between two rounded running totals, so the shares sum to `amount` exactly.
    """
    total_weight = func.nullif(func.sum(weight).over(partition_by=partition_by), 0)
    running_weight = func.sum(weight).over(partition_by=partition_by, order_by=order_by)
    running_share = func.round(amount * running_weight / total_weight, 2)
    earlier_share = func.round(amount * (running_weight - weight) / total_weight, 2)
    return func.coalesce(running_share - earlier_share, ZERO)
