"""The role table. `/me` returns each membership's permissions, so the app holds no copy of it."""

from enum import StrEnum, auto

from triveni.companies.models import Role


class Permission(StrEnum):
    BOOKS_LOCK = auto()
    BOOKS_MANAGE = auto()
    BULK_EXPORT = auto()
    CAMPAIGN_ACCESS = auto()
    CAMPAIGN_ACCESS_ALL = auto()
    COMMISSION_MANAGE = auto()
    COMMISSION_READ = auto()
    COMPANY_MANAGE = auto()
    EXPENSE_ACCESS_ALL = auto()
    INVOICE_WRITE = auto()
    LEAD_ACCESS = auto()
    LEAD_ACCESS_ALL = auto()
    PAYMENT_CREATE = auto()
    POLICY_READ_ALL = auto()
    POLICY_WRITE = auto()
    RECORD_DELETE = auto()
    RECORD_DELETE_OWN = auto()
    RENTAL_WRITE = auto()
    TASK_DELETE_OWN = auto()
    TEMPLATE_MANAGE = auto()


# Every member may also read and write customers, read invoices and payments, and keep their own expenses.
PERMISSIONS_BY_ROLE: dict[Role, set[Permission]] = {
    Role.ADMIN: set(Permission),
    Role.MANAGER: set(Permission) - {Permission.COMPANY_MANAGE, Permission.BOOKS_LOCK},
    Role.AGENT: {
        Permission.CAMPAIGN_ACCESS,
        Permission.COMMISSION_READ,
        Permission.POLICY_WRITE,
        Permission.LEAD_ACCESS,
        Permission.INVOICE_WRITE,
        Permission.PAYMENT_CREATE,
        Permission.RECORD_DELETE_OWN,
        Permission.RENTAL_WRITE,
        Permission.TASK_DELETE_OWN,
    },
    Role.ACCOUNTANT: {
        Permission.COMMISSION_MANAGE,
        Permission.COMMISSION_READ,
        Permission.POLICY_READ_ALL,
        Permission.INVOICE_WRITE,
        Permission.PAYMENT_CREATE,
        Permission.BOOKS_LOCK,
        Permission.BOOKS_MANAGE,
        Permission.BULK_EXPORT,
        Permission.EXPENSE_ACCESS_ALL,
    },
    Role.SUPPORT: {Permission.POLICY_READ_ALL, Permission.TASK_DELETE_OWN},
}
