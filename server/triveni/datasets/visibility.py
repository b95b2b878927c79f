from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.datasets.models import DatasetName

DATASET_PERMISSIONS = {DatasetName.LEADS: Permission.LEAD_ACCESS, DatasetName.COMMISSIONS: Permission.COMMISSION_READ}
FIELD_PERMISSIONS = {"commissionPct": Permission.COMMISSION_READ}


def list_visible_datasets(context: CompanyContext) -> list[DatasetName]:
    return [
        name
        for name in DatasetName
        if name not in DATASET_PERMISSIONS or context.has_permission(DATASET_PERMISSIONS[name])
    ]


def is_field_visible(context: CompanyContext, key: str) -> bool:
    return key not in FIELD_PERMISSIONS or context.has_permission(FIELD_PERMISSIONS[key])
