import json
from decimal import Decimal
from itertools import pairwise
from pathlib import Path

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from zaguan.features.commissions.rules import calculate_gross_cents, calculate_share_cents

# The app's preview is tested against the same file.
CASES = json.loads(Path(__file__).with_name("commission_cases.json").read_text())
each_case = pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])


def convert_boundaries_to_pcts(boundaries):
    points = [0, *sorted(boundaries), 10_000]
    return [Decimal(end - start) / 100 for start, end in pairwise(points)]


gross_amounts = st.integers(0, 50_000_000_000)
splits = st.sets(st.integers(1, 9_999), max_size=9).map(convert_boundaries_to_pcts)


@each_case
def test_gross_matches_the_case(case):
    gross_cents = calculate_gross_cents(case["amountCents"], Decimal(case["ratePct"]))

    assert gross_cents == case["grossCents"]


@each_case
def test_shares_match_the_case(case):
    share_pcts = [Decimal(pct) for pct in case["sharePcts"]]

    assert calculate_share_cents(case["grossCents"], share_pcts) == case["shareCents"]


@seed(1)
@given(gross_amounts, splits)
def test_shares_always_sum_to_the_gross(gross_cents, share_pcts):
    assert sum(calculate_share_cents(gross_cents, share_pcts)) == gross_cents


@seed(2)
@given(gross_amounts, splits)
def test_shares_after_the_first_round_down(gross_cents, share_pcts):
    share_cents = calculate_share_cents(gross_cents, share_pcts)

    assert share_cents[1:] == [gross_cents * int(pct * 100) // 10_000 for pct in share_pcts[1:]]


def test_incomplete_split_is_not_calculated():
    with pytest.raises(ValueError, match="must sum to 100, got 90"):
        calculate_share_cents(2_000_000, [Decimal(60), Decimal(30)])
