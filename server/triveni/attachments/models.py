from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from triveni.core.database import DeletableRecord, build_trash_index
from triveni.records.models import RecordType


class Attachment(DeletableRecord):
    __tablename__ = "attachments"
    __table_args__ = (
        UniqueConstraint("id", "company_id"),
        Index(None, "record_id", "created_at", "id"),
        build_trash_index(),
    )

    record_type: Mapped[RecordType]
    record_id: Mapped[UUID]
    file_name: Mapped[str]
    content_type: Mapped[str]
    byte_count: Mapped[int]

    @property
    def storage_key(self) -> str:
        return f"{self.company_id}/attachments/{self.id}"
