"""The dev inbox, clock and job controls under `/dev`. They answer only on loopback."""

import datetime as dt
from pathlib import Path

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader
from sqlalchemy import select

from dev.environment import DevEnvironment
from dev.gateways import AdjustableClock
from dev.inbox import Inbox, InboxMessage
from triveni.celery_app import SCHEDULED_JOBS
from triveni.companies.models import Company
from triveni.core.errors import NotFoundError
from triveni.core.schemas import Instant, Schema
from triveni.messaging.callbacks import apply_event
from triveni.messaging.schemas import InboundCallback
from triveni.runtime.dependencies import ContextDep, RuntimeDep

LOOPBACK_HOSTS = {"127.0.0.1", "::1", "localhost"}

templates = Environment(loader=FileSystemLoader(Path(__file__).parent), autoescape=True)


class ClockSetting(Schema):
    """A null `now` returns to the system time."""

    now: Instant | None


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
