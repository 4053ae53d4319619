"""The content of an e-mail, and its rendering as plain text and HTML."""

from dataclasses import dataclass, field

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

_templates = Environment(
    loader=PackageLoader("zaguan.features.outbox"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True, kw_only=True)
class MailContent:
    """Plain Spanish text, shown in the order of the fields. Rendering escapes it."""

    subject: str
    heading: str
    paragraphs: list[str]
    list_items: list[str] = field(default_factory=list)
    code: str | None = None
    footnote: str


def render_text_body(content: MailContent) -> str:
    return _templates.get_template("message.txt").render(content=content)


def render_html_body(content: MailContent) -> str:
    return _templates.get_template("message.html").render(content=content)
