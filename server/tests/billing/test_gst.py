from decimal import Decimal

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.support.cases import parametrize_cases
from triveni.billing.gst import calculate_totals
from triveni.billing.schemas import InvoiceLineWrite

line_strategy = st.builds(
    lambda qty, rate, gst_pct: InvoiceLineWrite(desc="Item", qty=qty, rate=rate, gst_pct=gst_pct),
    qty=st.decimals("0.001", "1000", places=3),
    rate=st.decimals(0, "100000", places=2),
    gst_pct=st.sampled_from([0, 5, 12, 18, 28]),
)


@parametrize_cases("gst.json")
def test_totals_match_the_case(case):
    lines = [InvoiceLineWrite(desc="Item", **line) for line in case["lines"]]

    totals = calculate_totals(lines, is_intra_state=case["isIntraState"], rounds_total=case["roundsTotal"])

    assert case["expected"] == {
        "taxable": str(totals.taxable),
        "cgst": str(totals.cgst),
        "sgst": str(totals.sgst),
        "igst": str(totals.igst),
        "roundOff": str(totals.round_off),
        "total": str(totals.total),
    }


@seed(1)
@settings(deadline=None)
@given(st.lists(line_strategy, min_size=1, max_size=20))
def test_place_of_supply_changes_the_total_by_at_most_a_paisa_per_rate(lines):
    intra_state = calculate_totals(lines, is_intra_state=True, rounds_total=False)
    inter_state = calculate_totals(lines, is_intra_state=False, rounds_total=False)

    assert abs(intra_state.total - inter_state.total) <= Decimal("0.01") * len(intra_state.tax_groups)
