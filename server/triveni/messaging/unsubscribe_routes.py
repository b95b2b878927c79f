from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from triveni.core.context import Context
from triveni.core.pages import render_page
from triveni.messaging.unsubscribe_texts import UNSUBSCRIBE_TEXTS
from triveni.messaging.unsubscribing import (
    delete_unsubscription,
    find_subscriber,
    is_unsubscribed,
    store_unsubscription,
)
from triveni.runtime.dependencies import ContextDep

router = APIRouter(include_in_schema=False)


def render_subscription_page(context: Context, token: str, *, has_resubscribed: bool = False) -> HTMLResponse:
    subscriber = find_subscriber(context, token)
    if subscriber is None:
        return render_page("messaging/unsubscribe_invalid.html", 404)
    company, email = subscriber
    texts = UNSUBSCRIBE_TEXTS[company.message_language]
    if is_unsubscribed(context, company.id, email):
        page_texts, action_url = texts.unsubscribed, f"../resubscribe/{token}"
    else:
        page_texts = texts.resubscribed if has_resubscribed else texts.subscribed
        action_url = f"../unsubscribe/{token}"
    return render_page(
        "messaging/unsubscribe.html",
        business_name=company.name,
        language=company.message_language,
        email=email,
        texts=page_texts,
        action_url=action_url,
        is_confirmation=page_texts != texts.subscribed,
    )


@router.get("/unsubscribe/{token}")
@router.get("/resubscribe/{token}")
def show_subscription(context: ContextDep, token: str) -> HTMLResponse:
    """Changes nothing, because mail scanners open every link."""
    return render_subscription_page(context, token)


@router.post("/unsubscribe/{token}")
def unsubscribe_email(context: ContextDep, token: str) -> HTMLResponse:
    """The target of the page's button and of a mail app's one-click unsubscribe."""
    if subscriber := find_subscriber(context, token):
        store_unsubscription(context, subscriber)
    return render_subscription_page(context, token)


@router.post("/resubscribe/{token}")
def resubscribe_email(context: ContextDep, token: str) -> HTMLResponse:
    if subscriber := find_subscriber(context, token):
        delete_unsubscription(context, subscriber)
    return render_subscription_page(context, token, has_resubscribed=True)
