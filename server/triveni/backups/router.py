import datetime as dt

from fastapi import APIRouter

from triveni.backups.service import get_last_backup_time
from triveni.companies.context import CompanyContext
from triveni.companies.permissions import Permission
from triveni.companies.routing import COMPANY_PATH, CompanyRoute
from triveni.core.schemas import Schema

router = APIRouter(prefix=COMPANY_PATH, tags=["backups"], route_class=CompanyRoute)


class BackupStatus(Schema):
    last_backup_at: dt.datetime | None


@router.get("/backup-status")
def get_backup_status(context: CompanyContext) -> BackupStatus:
    context.require_permission(Permission.COMPANY_MANAGE)
    return BackupStatus(last_backup_at=get_last_backup_time(context))
