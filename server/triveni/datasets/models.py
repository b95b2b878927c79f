from enum import StrEnum, auto


class DatasetName(StrEnum):
    LEADS = auto()
    CUSTOMERS = auto()
    POLICIES = auto()
    RENEWAL_OUTCOMES = auto()
    CLAIMS = auto()
    COMMISSIONS = auto()
    ASSETS = auto()
    CHALLANS = auto()
    RENTAL_CHARGES = auto()
    INVOICES = auto()
    SALES = auto()
    QUOTES = auto()
    PAYMENTS = auto()
    EXPENSES = auto()
    TASKS = auto()
    TICKETS = auto()
