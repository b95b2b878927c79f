from enum import StrEnum, auto


class RecordType(StrEnum):
    """The kinds of record that activity entries, files, notifications and ledger entries can refer to."""

    CUSTOMER = auto()
    EXPENSE = auto()
    INVOICE = auto()
    LEAD = auto()
    PAYMENT = auto()
