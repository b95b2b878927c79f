"""The dev inbox, clock and job controls under `/dev`. They answer only on loopback."""

import datetime as dt
from pathlib import Path
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader
from sqlalchemy import select

from dev.environment import DevEnvironment
from dev.gateways import AdjustableClock
from dev.inbox import Inbox, InboxMessage
from triveni.celery_app import SCHEDULED_JOBS
from triveni.companies.models import Company
from triveni.companies.system_context import find_system_context
from triveni.core.context import Context
from triveni.core.errors import NotFoundError
from triveni.core.schemas import Instant, Schema
from triveni.lead_capture.deliveries import store_delivery
from triveni.lead_capture.models import CaptureKind, CaptureSource
from triveni.lead_capture.schemas import LeadSourceCreate
from triveni.lead_capture.sources import create_source
from triveni.lead_capture.visibility import select_visible_sources
from triveni.messaging.callbacks import apply_event
from triveni.messaging.schemas import InboundCallback
from triveni.runtime.dependencies import ContextDep, RuntimeDep

LOOPBACK_HOSTS = {"127.0.0.1", "::1", "localhost"}

templates = Environment(loader=FileSystemLoader(Path(__file__).parent), autoescape=True)


class ClockSetting(Schema):
    """A null `now` returns to the system time."""

    now: Instant | None


class SimulatedLead(Schema):
    company_id: UUID
    name: str = ""
    phone: str = ""
    note: str = ""


def deliver_simulated_lead(context: Context, lead: SimulatedLead) -> None:
    """Deliver through the company's first generic webhook, which is created if there is none."""
    company_context = find_system_context(context, lead.company_id)
    if company_context is None:
        raise NotFoundError(f"companyId={lead.company_id} does not exist")
    webhooks = select_visible_sources(company_context).filter_by(kind=CaptureKind.WEBHOOK, enabled=True)
    source = (
        context.session.scalar(webhooks.order_by(CaptureSource.created_at).limit(1))
        or create_source(company_context, LeadSourceCreate(kind=CaptureKind.WEBHOOK)).record
    )
    store_delivery(company_context, source, lead.model_dump_json(exclude={"company_id"}), str(uuid4()))


def require_loopback(request: Request) -> None:
    # The Host header is checked too: a web page can point its own domain name at 127.0.0.1.
    if not (request.client and request.client.host in LOOPBACK_HOSTS and request.url.hostname in LOOPBACK_HOSTS):
        raise NotFoundError("/dev routes answer only on loopback")


def create_controls_router(environment: DevEnvironment) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback)], include_in_schema=False)
    inbox = Inbox(environment)

    @router.get("/inbox", response_class=HTMLResponse)
    def render_inbox(context: ContextDep) -> str:
        companies = context.session.scalars(select(Company).order_by(Company.created_at)).all()
        return templates.get_template("inbox.html").render(messages=inbox.list_messages()[:200], companies=companies)

    @router.post("/inbound", status_code=204)
    def simulate_inbound_message(context: ContextDep, event: InboundCallback) -> None:
        apply_event(context, event)

    @router.post("/leads", status_code=204)
    def simulate_incoming_lead(context: ContextDep, lead: SimulatedLead) -> None:
        deliver_simulated_lead(context, lead)

    @router.get("/messages")
    def list_messages(to: str | None = None) -> list[InboxMessage]:
        return inbox.list_messages(to)

    @router.put("/clock", status_code=204)
    def set_clock(setting: ClockSetting) -> None:
        AdjustableClock(environment).set_current_time(setting.now or dt.datetime.now(dt.UTC))

    @router.post("/jobs/{name}", status_code=204)
    def run_scheduled_job(runtime: RuntimeDep, name: str) -> None:
        if name not in SCHEDULED_JOBS:
            raise NotFoundError(f"name={name} is not one of {', '.join(SCHEDULED_JOBS)}")
        SCHEDULED_JOBS[name].function(runtime)

    return router
