import os
from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, Request, UploadFile
from fastapi.concurrency import run_in_threadpool

from triveni.auth.dependencies import ClaimsDep
from triveni.auth.sessions import get_session_user
from triveni.core.errors import RateLimitError
from triveni.core.uploads import read_upload
from triveni.ocr.schemas import IdCardScan, PolicyScan
from triveni.runtime.dependencies import RuntimeDep, run_with_connection

ScanT = TypeVar("ScanT")

MAX_WAITING_SCAN_COUNT = 16
RETRY_AFTER_SECONDS = 10

# Scans have their own threads, so they cannot use up those that serve other requests.
scan_limiter = CapacityLimiter(max(1, (os.cpu_count() or 1) // 2))


async def authorize_scan(request: Request, claims: ClaimsDep, runtime: RuntimeDep) -> None:
    """Check the session in a transaction of its own, so that no connection is held during the scan."""

    def check_session() -> None:
        with runtime.begin_transaction() as context:
            get_session_user(context, claims)
        runtime.rate_limiter.count_attempt(runtime.settings.ocr_limit_per_user, f"ocr:{claims.user_id}")

    await run_with_connection(request, check_session)


# `service` loads NumPy and PDFium, whose memory a process saves until its first scan.
def read_policy(content: bytes) -> PolicyScan:
    from triveni.ocr import service

    return service.scan_policy(content)


def read_id_card(content: bytes) -> IdCardScan:
    from triveni.ocr import service

    return service.scan_id_card(content)


async def run_scan(scan: Callable[[bytes], ScanT], file: UploadFile) -> ScanT:
    if scan_limiter.statistics().tasks_waiting >= MAX_WAITING_SCAN_COUNT:
        raise RateLimitError(f"{MAX_WAITING_SCAN_COUNT} waiting scans", RETRY_AFTER_SECONDS)
    upload = await run_in_threadpool(read_upload, file)
    return await to_thread.run_sync(scan, upload.content, limiter=scan_limiter)


router = APIRouter(prefix="/ocr", tags=["ocr"], dependencies=[Depends(authorize_scan)])


@router.post("")
async def scan_policy(file: UploadFile) -> PolicyScan:
    """Read a policy schedule from a JPEG, PNG, WebP or PDF file. Nothing is stored."""
    return await run_scan(read_policy, file)


@router.post("/id-card")
async def scan_id_card(file: UploadFile) -> IdCardScan:
    """Read a PAN or Aadhaar card. Nothing is stored."""
    return await run_scan(read_id_card, file)
