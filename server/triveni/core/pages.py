"""HTML for people who are not signed in. A template is named by its path inside the `triveni` package."""

from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

templates = Environment(loader=PackageLoader("triveni", "."), autoescape=True, undefined=StrictUndefined)

# A public page's URL holds a secret, so it must not be cached, indexed or sent as a referrer.
PUBLIC_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'",
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def render_page(template_path: str, status_code: int = 200, **values: Any) -> HTMLResponse:
    return HTMLResponse(templates.get_template(template_path).render(values), status_code, PUBLIC_PAGE_HEADERS)
