"""Why a row is refused or skipped."""

from enum import StrEnum, auto

from triveni.core.errors import FieldErrorCode
from triveni.core.schemas import Schema
from triveni.imports.models import RowOutcome


class RowReason(StrEnum):
    """The reasons that only an import has. A rule that a form also has reports its `FieldErrorCode`."""

    ALREADY_EXISTS = auto()
    ALREADY_RETURNED = auto()
    AMOUNT_AMBIGUOUS = auto()
    BOOKS_LOCKED = auto()
    CELL_ERROR = auto()
    CHOICE_UNKNOWN = auto()
    CUSTOMER_AMBIGUOUS = auto()
    DATE_AMBIGUOUS = auto()
    DATE_SWAPPED = auto()
    EXTRA_CELLS = auto()
    MEMBER_NOT_ALLOWED = auto()
    MEMBER_UNKNOWN = auto()
    NOTHING_DUE = auto()
    NOT_A_RECORD = auto()
    NUMBER_DESTROYED = auto()
    NUMBER_INVALID = auto()
    PERCENTAGE_AMBIGUOUS = auto()
    PERCENTAGE_INVALID = auto()
    TEXT_DESTROYED = auto()


class RowProblem(Schema):
    code: RowReason | FieldErrorCode
    field: str | None = None


class CellError(Exception):
    def __init__(self, code: RowReason | FieldErrorCode) -> None:
        super().__init__(f"cell refused with code={code}")
        self.code = code


class RowError(Exception):
    def __init__(self, outcome: RowOutcome, problems: list[RowProblem]) -> None:
        super().__init__(f"row has outcome={outcome}")
        self.outcome = outcome
        self.problems = problems


class RefusedRowError(RowError):
    def __init__(self, field_key: str | None, code: RowReason | FieldErrorCode) -> None:
        super().__init__(RowOutcome.REFUSED, [RowProblem(field=field_key, code=code)])


class SkippedRowError(RowError):
    def __init__(self, code: RowReason) -> None:
        super().__init__(RowOutcome.SKIPPED, [RowProblem(code=code)])
