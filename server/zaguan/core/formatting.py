"""Spanish display text for pages, mail, documents and the history."""

from datetime import date
from decimal import Decimal

MONTH_NAMES = (
    "enero",
    "febrero",
    "marzo",
    "abril",
    "mayo",
    "junio",
    "julio",
    "agosto",
    "septiembre",
    "octubre",
    "noviembre",
    "diciembre",
)


def format_cents(cents: int) -> str:
    """Return the amount in full: `$2,600,000`, or `$2,600,000.50` when it has centavos."""
    pesos, centavos = divmod(cents, 100)
    return f"${pesos:,}.{centavos:02}" if centavos else f"${pesos:,}"


def format_pct(pct: Decimal) -> str:
    return f"{pct.normalize():f}%"


def format_long_date(day: date) -> str:
    return f"{day.day} de {MONTH_NAMES[day.month - 1]} de {day.year}"


def format_count(count: int, singular: str, plural: str) -> str:
    return f"{count:,} {singular if count == 1 else plural}"


def get_first_name(full_name: str) -> str:
    return full_name.partition(" ")[0]
