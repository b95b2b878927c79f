from fastapi import APIRouter

from triveni.billing import invoice_routes
from triveni.billing.advances import routes as advance_routes
from triveni.billing.credit_notes import routes as credit_note_routes
from triveni.billing.documents import routes as document_routes

router = APIRouter()
router.include_router(invoice_routes.router)
router.include_router(advance_routes.router)
router.include_router(credit_note_routes.router)
router.include_router(document_routes.router)
router.include_router(document_routes.public_router)
