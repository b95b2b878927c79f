from typing import Any

from triveni.attachments.service import DELETE_FILE_JOB
from triveni.core.context import Context
from triveni.gateways.protocols import Gateways


def delete_file(context: Context, gateways: Gateways, payload: dict[str, Any]) -> None:
    gateways.file_storage.delete_file(payload["key"])


JOB_HANDLERS = {DELETE_FILE_JOB: delete_file}
