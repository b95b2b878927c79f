from fastapi import APIRouter

from triveni.auth.dependencies import ClaimsDep
from triveni.runtime.dependencies import ReservedRuntimeDep
from triveni.sync import service
from triveni.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model_exclude_none=True)
def sync_mutations(claims: ClaimsDep, runtime: ReservedRuntimeDep, payload: SyncRequest) -> SyncResponse:
    """Apply up to 200 mutations in order. Replaying an applied one returns its first status and changes nothing."""
    return SyncResponse(results=service.apply_batch(runtime, claims, payload))
