"""Commission arithmetic, exact to the centavo."""

from collections.abc import Sequence
from decimal import ROUND_DOWN, ROUND_HALF_UP, Decimal

SPLIT_TOTAL_PCT = Decimal(100)


def calculate_gross_cents(amount_cents: int, rate_pct: Decimal) -> int:
    """Return `rate_pct` percent of `amount_cents`, rounded half up."""
    return _calculate_percentage(amount_cents, rate_pct, ROUND_HALF_UP)


def is_split_complete(share_pcts: Sequence[Decimal]) -> bool:
    return sum(share_pcts) == SPLIT_TOTAL_PCT


def calculate_share_cents(gross_cents: int, share_pcts: Sequence[Decimal]) -> list[int]:
    """Return one amount per percentage. Each rounds down; the first takes the remainder."""
    if not is_split_complete(share_pcts):
        raise ValueError(f"share_pcts must sum to {SPLIT_TOTAL_PCT}, got {sum(share_pcts)}")
    share_cents = [_calculate_percentage(gross_cents, pct, ROUND_DOWN) for pct in share_pcts]
    share_cents[0] += gross_cents - sum(share_cents)
    return share_cents


def _calculate_percentage(amount_cents: int, pct: Decimal, rounding: str) -> int:
    return int((amount_cents * pct / 100).to_integral_value(rounding))
