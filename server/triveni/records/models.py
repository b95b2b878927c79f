from enum import StrEnum, auto


class RecordType(StrEnum):
    """The kinds of record that activity entries, files, notifications and ledger entries can refer to."""

    ADVANCE = auto()
    ASSET = auto()
    ATTACHMENT = auto()
    AUTOMATION = auto()
    CAMPAIGN = auto()
    CLAIM = auto()
    COMMISSION = auto()
    CHALLAN = auto()
    COMPANY = auto()
    CREDIT_NOTE = auto()
    CUSTOMER = auto()
    CUSTOM_FIELD = auto()
    DEPOSIT = auto()
    EXPENSE = auto()
    INVITATION = auto()
    INVOICE = auto()
    JOURNAL = auto()
    LEAD = auto()
    LEAD_SOURCE = auto()
    MEMBER = auto()
    PAYMENT = auto()
    POLICY = auto()
    PREMIUM_PAYMENT = auto()
    PROJECT = auto()
    QUOTE = auto()
    TASK = auto()
    TEMPLATE = auto()
    TICKET = auto()
