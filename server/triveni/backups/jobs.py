from sqlalchemy import func, select

from triveni.backups.service import create_backup, is_backup_due
from triveni.runtime.resources import Runtime


def create_nightly_backup(runtime: Runtime) -> None:
    if not runtime.settings.backup_url:
        return
    with runtime.begin_transaction() as context:
        # A backup can outlast the job's interval, and the next run must not wait for it.
        has_lock = context.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtextextended("backup", 0))))
        if has_lock and is_backup_due(context):
            create_backup(context, runtime.gateways.file_storage)
