from fastapi import APIRouter

from triveni.rental.assets.routes import router as asset_router
from triveni.rental.challans.routes import router as challan_router
from triveni.rental.invoicing.routes import router as invoicing_router

router = APIRouter()
router.include_router(asset_router)
router.include_router(challan_router)
router.include_router(invoicing_router)
