import json
from typing import Any
from urllib.parse import parse_qsl

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from triveni.companies.context import CompanyContext
from triveni.companies.models import Company
from triveni.core.context import Context
from triveni.core.errors import RateLimitError
from triveni.core.pages import render_page
from triveni.lead_capture.deliveries import decode_payload, find_open_source, store_delivery
from triveni.lead_capture.form import check_answers, list_questions
from triveni.lead_capture.form_texts import FORM_TEXTS
from triveni.lead_capture.models import CaptureKind, CaptureSource
from triveni.lead_capture.webhook_routes import PayloadDep
from triveni.runtime.dependencies import ContextDep, RuntimeDep

# People never see this input, so a submission that fills it is a robot's.
HONEYPOT_NAME = "homepage"

router = APIRouter(include_in_schema=False)


def find_form_source(context: Context, token: str) -> tuple[CompanyContext, CaptureSource] | None:
    match = find_open_source(context, token)
    return match if match and match[1].kind == CaptureKind.WEB_FORM else None


def render_closed_form() -> HTMLResponse:
    return render_page("lead_capture/form_closed.html", 404)


def build_page_values(company: Company) -> dict[str, Any]:
    language = company.message_language
    return {"business_name": company.name, "language": language, "texts": FORM_TEXTS[language]}


def render_form(
    context: CompanyContext, source: CaptureSource, status_code: int, answers: dict[str, str], errors: dict[str, str]
) -> HTMLResponse:
    return render_page(
        "lead_capture/form.html",
        status_code,
        **build_page_values(context.company),
        intro=source.form_intro,
        questions=list_questions(context, source),
        honeypot_name=HONEYPOT_NAME,
        answers=answers,
        errors=errors,
    )


@router.get("/enquire/{token}")
def show_enquiry_form(token: str, context: ContextDep) -> HTMLResponse:
    match = find_form_source(context, token)
    return render_form(*match, 200, answers={}, errors={}) if match else render_closed_form()


@router.post("/enquire/{token}")
def submit_enquiry_form(
    token: str, request: Request, body: PayloadDep, runtime: RuntimeDep, context: ContextDep
) -> HTMLResponse:
    match = find_form_source(context, token)
    if match is None:
        return render_closed_form()
    company_context, source = match
    fields = dict(parse_qsl(decode_payload(body)))
    client_address = request.client.host if request.client else "unknown"
    try:
        runtime.rate_limiter.count_attempt(
            context.settings.enquiry_limit_per_address, f"enquiry:{source.id}:{client_address}"
        )
    except RateLimitError as error:
        response = render_form(company_context, source, 429, fields, {"form": "rate_limited"})
        response.headers.update(error.headers)
        return response

    answers, errors = check_answers(list_questions(company_context, source), fields)
    if errors:
        return render_form(company_context, source, 422, fields, errors)
    if HONEYPOT_NAME not in fields:
        store_delivery(company_context, source, json.dumps(answers, ensure_ascii=False))
    return render_page("lead_capture/form_sent.html", **build_page_values(company_context.company))
