"""The routes through which a test scripts faults and reads what the fake received."""

from fastapi import APIRouter

from fake_server.state import Fault, RequestLog, accounts_by_id

router = APIRouter()


@router.get("/health")
async def check_health():
    return {"status": "ok"}


@router.put("/fake/{user_id}/faults")
async def script_faults(user_id: str, faults: list[Fault]):
    accounts_by_id[user_id].faults = faults


@router.post("/fake/{user_id}/expire-access-token")
async def expire_access_token(user_id: str):
    accounts_by_id[user_id].access_generation += 1


@router.get("/fake/{user_id}/log")
async def read_log(user_id: str) -> RequestLog:
    return accounts_by_id[user_id].log
