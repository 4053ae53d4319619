"""Rendering of the server's web pages, with the security headers that every page carries."""

from collections.abc import Mapping
from http import HTTPStatus
from pathlib import Path

from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.responses import HTMLResponse

STATIC_DIRECTORY = Path(__file__).parent / "static"

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "img-src 'self' blob:",
        "connect-src 'self'",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
)

# A page's URL holds a secret token, so it must reach no cache, search index or other site.
PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

_environment = Environment(
    loader=PackageLoader("zaguan.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_page(
    template_name: str, context: Mapping[str, object], *, status_code: int = HTTPStatus.OK
) -> HTMLResponse:
    """Render `template_name`, a path under `templates/`, escaping every value in `context`."""
    content = _environment.get_template(template_name).render(context)
    return HTMLResponse(content, status_code=status_code, headers=PAGE_HEADERS)
