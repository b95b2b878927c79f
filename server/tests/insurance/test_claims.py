import pytest

from tests.support.insurance import create_policy, post_claim
from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import create_customer


def create_claim_path(admin, **fields):
    return f"claims/{read_json(post_claim(admin, create_policy(admin), **fields))['id']}"


def test_settled_amount_defaults_to_the_amount_claimed(admin):
    assert read_json(admin.patch(create_claim_path(admin), status="settled"))["settledAmount"] == "5000.00"


def test_settled_amount_cannot_exceed_the_claim(admin):
    assert read_field_errors(admin.patch(create_claim_path(admin), status="settled", settledAmount="5001")) == {
        "settledAmount": "exceeds_claim"
    }


def test_rejected_claim_cannot_be_settled(admin):
    assert read_error(admin.patch(create_claim_path(admin, status="rejected"), status="settled")) == (
        409,
        "claim_closed",
    )


def test_reopening_clears_the_settled_amount(admin):
    assert read_json(admin.patch(create_claim_path(admin, status="settled"), status="review"))["settledAmount"] is None


def test_claim_before_the_cover_is_refused(admin):
    assert read_field_errors(post_claim(admin, create_policy(admin), date="2025-07-05")) == {
        "date": "before_policy_start"
    }


def test_each_claim_names_its_own_customer(admin):
    create_claim_path(admin, date="2026-06-01")
    read_json(post_claim(admin, create_policy(admin, customerId=create_customer(admin, name="Meera Iyer")["id"])))

    assert admin.list_values("claims", "customerName") == ["Meera Iyer", "Sunita Deshpande"]


@pytest.mark.parametrize("search_text", ["MOT/2026-0481", "mot20260481", "0481", "meera", "P777"])
def test_search_finds_a_claim_by_its_number_customer_or_policy(admin, search_text):
    create_claim_path(admin)
    policy = create_policy(admin, customerId=create_customer(admin, name="Meera Iyer")["id"], policyNo="P777")
    read_json(post_claim(admin, policy, claimNo="MOT/2026-0481"))

    assert admin.list_values("claims", "claimNo", q=search_text) == ["MOT/2026-0481"]


def test_search_for_a_common_term_finds_every_claim(admin, monkeypatch):
    monkeypatch.setattr("triveni.core.text_search.MAX_RARE_MATCH_COUNT", 1)
    for claim_no in ("MOT-1", "HLT-2", "MOT-3"):
        create_claim_path(admin, claimNo=claim_no)

    assert sorted(admin.list_values("claims", "claimNo", q="mot")) == ["MOT-1", "MOT-3"]
