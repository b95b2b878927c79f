import datetime as dt
from decimal import Decimal
from uuid import UUID

from triveni.core.schemas import Schema
from triveni.records.models import RecordType
from triveni.soft_deletion.policies import Collection


class TrashItem(Schema):
    id: UUID
    collection: Collection
    record_type: RecordType
    title: str | None
    amount: Decimal | None
    deleted_at: dt.datetime
    restorable_until: dt.datetime


class RestoredRecord(Schema):
    id: UUID
