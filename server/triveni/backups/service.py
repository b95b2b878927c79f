import datetime as dt
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from triveni.backups.archive import write_archive
from triveni.backups.models import Backup
from triveni.core.context import Context
from triveni.gateways.file_storage import UrlFileStorage
from triveni.gateways.protocols import FileStorage

BACKUP_TIME = dt.time(2, tzinfo=ZoneInfo("Asia/Kolkata"))


def get_last_backup_time(context: Context) -> dt.datetime | None:
    return context.session.scalar(select(func.max(Backup.created_at)))


def is_backup_due(context: Context) -> bool:
    """Whether there has been none since the latest 02:00, so that a missed night is caught up."""
    scheduled_time = dt.datetime.combine(context.now.astimezone(BACKUP_TIME.tzinfo).date(), BACKUP_TIME)
    if scheduled_time > context.now:
        scheduled_time -= dt.timedelta(days=1)
    last_backup_time = get_last_backup_time(context)
    return last_backup_time is None or last_backup_time < scheduled_time


def delete_expired_backups(context: Context, backup_url: str) -> None:
    oldest_kept_time = context.now - dt.timedelta(days=context.settings.backup_retention_days)
    for backup in context.session.scalars(select(Backup).where(Backup.created_at < oldest_kept_time)).all():
        UrlFileStorage(backup_url).delete_file(backup.file_name)
        context.session.delete(backup)


def create_backup(context: Context, storage: FileStorage) -> str:
    """Return the new archive's URL. Old backups are deleted only after it has been written."""
    settings = context.settings
    if not (settings.backup_url and settings.backup_public_key):
        raise ValueError("BACKUP_URL and BACKUP_PUBLIC_KEY are not set")
    file_name = f"triveni-{context.now:%Y%m%dT%H%M%SZ}.tar.age"
    archive_url = f"{settings.backup_url.rstrip('/')}/{file_name}"
    write_archive(settings.database_url, storage, archive_url, settings.backup_public_key)
    context.session.add(Backup(file_name=file_name, created_at=context.now))
    delete_expired_backups(context, settings.backup_url)
    return archive_url
