from sqlalchemy.orm import Mapped

from triveni.core.database import Record


class Backup(Record):
    """A completed backup of the whole server."""

    __tablename__ = "backups"

    file_name: Mapped[str]
