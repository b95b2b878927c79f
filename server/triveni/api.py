import asyncio
import gc
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from triveni.activity.router import router as activity_router
from triveni.attachments.router import router as attachments_router
from triveni.auth.router import router as auth_router
from triveni.automations.router import router as automations_router
from triveni.backups.router import router as backups_router
from triveni.billing.router import router as billing_router
from triveni.campaigns.router import router as campaigns_router
from triveni.companies.router import router as companies_router
from triveni.core.body_limit import BodyLimitMiddleware
from triveni.core.error_responses import ErrorBody, register_error_handlers
from triveni.core.request_logging import RequestLoggingMiddleware
from triveni.core.settings import Settings
from triveni.custom_fields.router import router as custom_fields_router
from triveni.custom_reports.router import router as custom_reports_router
from triveni.customer_overview.router import router as customer_overview_router
from triveni.customers.router import router as customers_router
from triveni.dashboard.router import router as dashboard_router
from triveni.expenses.router import router as expenses_router
from triveni.exports.router import router as exports_router
from triveni.gateways.protocols import Gateways
from triveni.home_layout.router import router as home_layout_router
from triveni.imports.router import router as imports_router
from triveni.insurance.router import router as insurance_router
from triveni.lead_capture.router import router as lead_capture_router
from triveni.leads.router import router as leads_router
from triveni.ledger.router import router as ledger_router
from triveni.messaging.router import router as messaging_router
from triveni.notes.router import router as notes_router
from triveni.notifications.router import router as notifications_router
from triveni.ocr.router import router as ocr_router
from triveni.onboarding.router import router as onboarding_router
from triveni.realtime.hub import EventHub
from triveni.realtime.router import router as realtime_router
from triveni.reminders.router import router as reminders_router
from triveni.rental.router import router as rental_router
from triveni.reports.router import router as reports_router
from triveni.runtime.resources import Runtime
from triveni.runtime.router import router as runtime_router
from triveni.search.router import router as search_router
from triveni.soft_deletion.router import router as soft_deletion_router
from triveni.sync.router import router as sync_router
from triveni.tasks.router import router as tasks_router
from triveni.team.router import router as team_router
from triveni.tickets.router import router as tickets_router
from triveni.today.router import router as today_router

# Routers are tried in order, so those that every mode uses most come first.
ROUTERS = [
    sync_router,
    customers_router,
    leads_router,
    billing_router,
    runtime_router,
    backups_router,
    activity_router,
    auth_router,
    automations_router,
    campaigns_router,
    companies_router,
    customer_overview_router,
    dashboard_router,
    expenses_router,
    imports_router,
    insurance_router,
    lead_capture_router,
    notes_router,
    reminders_router,
    search_router,
    tasks_router,
    tickets_router,
    today_router,
    ledger_router,
    rental_router,
    reports_router,
    custom_reports_router,
    exports_router,
    home_layout_router,
    onboarding_router,
    ocr_router,
    attachments_router,
    custom_fields_router,
    messaging_router,
    notifications_router,
    realtime_router,
    team_router,
    # Last, because its `/{collection}/{id}` routes match any path.
    soft_deletion_router,
]


@asynccontextmanager
async def manage_process(api: FastAPI) -> AsyncIterator[None]:
    # Otherwise each full collection scans every schema and route, and pauses a request for about 100 ms.
    gc.freeze()
    # A request allocates more than the default of 700 objects, and reference counting frees nearly all of them.
    gc.set_threshold(10_000)
    # `run_with_connection` needs one thread for each database connection.
    thread_count = api.state.runtime.settings.database_pool_size
    asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(thread_count))
    yield
    api.state.runtime.engine.dispose()


def create_api(settings: Settings, gateways: Gateways) -> FastAPI:
    api = FastAPI(
        lifespan=manage_process,
        title="Triveni",
        version=version("triveni"),
        # The generated client takes its function names from the operation ids.
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}},
        # `RequestLoggingMiddleware` does this job, without the exception messages that can quote personal data.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    api.state.runtime = Runtime(settings, gateways, settings.request_statement_timeout_seconds)
    api.state.connection_semaphore = asyncio.Semaphore(settings.database_pool_size)
    api.state.event_hub = EventHub()
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
