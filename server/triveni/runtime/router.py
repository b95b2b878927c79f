from fastapi import APIRouter, Response
from redis import RedisError
from sqlalchemy.exc import OperationalError

from triveni.core.schemas import Schema
from triveni.runtime.dependencies import ReservedRuntimeDep
from triveni.runtime.resources import Runtime

router = APIRouter(tags=["health"])


class Readiness(Schema):
    database: bool
    redis: bool


def is_database_reachable(runtime: Runtime) -> bool:
    try:
        runtime.engine.connect().close()
    except OperationalError:
        return False
    return True


def is_redis_reachable(runtime: Runtime) -> bool:
    try:
        return bool(runtime.redis.ping())
    except RedisError:
        return False


@router.get("/health")
async def check_health() -> dict[str, str]:
    """200 while the process can serve."""
    return {"status": "ok"}


@router.get("/ready")
def check_readiness(runtime: ReservedRuntimeDep, response: Response) -> Readiness:
    """503 without PostgreSQL. Without Redis requests still succeed, and only jobs and live events wait."""
    readiness = Readiness(database=is_database_reachable(runtime), redis=is_redis_reachable(runtime))
    response.status_code = 200 if readiness.database else 503
    return readiness
