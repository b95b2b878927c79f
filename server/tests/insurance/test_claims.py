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
