from enum import StrEnum, auto


class RecordType(StrEnum):
    """The kinds of record that activity entries, files, notifications and ledger entries can refer to."""

    ATTACHMENT = auto()
    COMPANY = auto()
    CUSTOMER = auto()
    CUSTOM_FIELD = auto()
    EXPENSE = auto()
    INVITATION = auto()
    INVOICE = auto()
    LEAD = auto()
    MEMBER = auto()
    PAYMENT = auto()
    TEMPLATE = auto()
