from tests.support.insurance import create_life_policy, create_policy, post_premium, post_receipt, post_renewal
from tests.support.member import read_error, read_json
from tests.support.records import get_balances, pick_fields
from tests.support.server import run_concurrently


def test_commission_follows_an_edited_policy(admin):
    read_json(admin.patch(f"policies/{create_policy(admin)['id']}", premium="20000"))

    assert admin.list_values("commissions", "amount") == ["3000.00"]


def test_later_instalment_earns_the_renewal_rate(admin):
    read_json(post_premium(admin, create_life_policy(admin, renewalCommissionPct="5")))

    assert admin.list_values("commissions", "amount") == ["500.00", "1500.00"]


def test_paying_the_first_premium_earns_no_second_commission(admin):
    read_json(post_premium(admin, create_life_policy(admin, startDate="2026-06-14")))

    assert admin.list_values("commissions", "amount") == ["1500.00"]


def test_receipt_posts_bank_tds_and_income(admin):
    create_policy(admin)

    post_receipt(admin, tdsAmount="30")

    assert get_balances(admin) == {"bank": "1470.00", "tds_receivable": "30.00", "commission_income": "-1500.00"}


def test_invoiced_receipt_posts_nothing(admin):
    create_policy(admin)

    assert post_receipt(admin, isInvoiced=True).status_code == 204
    assert get_balances(admin) == {}


def test_bulk_receipt_shares_the_shortfall(admin):
    create_policy(admin)
    create_policy(admin, premium="20000")

    post_receipt(admin, amount="4110", tdsAmount="90")

    assert sorted(admin.list_values("commissions", "shortfall")) == ["100.00", "200.00"]


def test_later_receipt_clears_the_shortfall(admin):
    create_policy(admin)
    post_receipt(admin, amount="980", tdsAmount="20")

    post_receipt(admin, previouslyReceived="1000")

    assert admin.list_values("commissions", "shortfall") == ["0.00"]


def test_later_receipt_is_posted_on_its_own_date(admin):
    create_policy(admin)
    post_receipt(admin, amount="1000", date="2026-05-10")

    post_receipt(admin, previouslyReceived="1000", date="2026-06-15")

    rows = admin.get_json("report-tables/ledger", account="bank")["items"]
    assert [(row["cells"][0], row["cells"][3]) for row in rows] == [("2026-05-10", "1000.00"), ("2026-06-15", "500.00")]


def test_repeated_part_payment_is_refused(admin):
    create_policy(admin)
    post_receipt(admin, amount="500")

    assert read_error(post_receipt(admin, amount="500")) == (409, "commission_received")


def test_fully_received_commission_takes_no_further_receipt(admin):
    create_policy(admin)
    post_receipt(admin)

    assert read_error(post_receipt(admin, amount="1", previouslyReceived="1500")) == (409, "commission_received")


def test_ledger_entry_of_a_receipt_links_to_the_policy(admin):
    policy = create_policy(admin)
    post_receipt(admin)

    [row] = admin.get_json("report-tables/ledger", account="bank")["items"]

    assert pick_fields(row, "recordType", "recordId") == ("policy", policy["id"])


def test_concurrent_receipts_post_once(admin):
    create_policy(admin)

    run_concurrently(post_receipt, [admin] * 4)

    assert get_balances(admin) == {"bank": "1500.00", "commission_income": "-1500.00"}


def test_reversed_receipt_leaves_no_balance(admin):
    create_policy(admin)
    assert post_receipt(admin).status_code == 204

    admin.post(f"commissions/{admin.list_values('commissions', 'id')[0]}/reverse-receipt")

    assert get_balances(admin) == {}


def test_policy_with_received_commission_cannot_be_deleted(admin):
    policy = create_policy(admin)
    post_receipt(admin)

    assert read_error(admin.delete(f"policies/{policy['id']}")) == (409, "commission_received")


def test_outstanding_commission_is_grouped_by_insurer_without_case(admin):
    for insurer in ("LIC", "lic", "Go Digit"):
        create_policy(admin, insurer=insurer)

    assert admin.list_values("commissions/outstanding", "outstanding") == ["3000.00", "1500.00"]


def test_corrected_insurer_owes_all_of_the_policys_commissions(admin):
    policy = create_life_policy(admin)
    read_json(post_premium(admin, policy))

    read_json(admin.patch(f"policies/{policy['id']}", insurer="LIC"))

    assert admin.list_values("commissions/outstanding", "insurer") == ["LIC"]


def test_performance_counts_the_months_premium_commission_and_renewals(admin):
    create_policy(admin)
    read_json(post_renewal(admin, create_policy(admin)))

    [agent] = admin.get_json("commissions/performance", month="2026-07-01")["agents"]

    assert pick_fields(agent, "premium", "earned", "renewedCount", "expiringCount") == ("12000.00", "1800.00", 1, 2)


def test_performance_shows_the_agents_share(admin):
    create_policy(admin)
    admin.request("PUT", f"commissions/shares/{admin.user_id}", json={"sharePct": "60"})

    assert admin.get_json("commissions/performance", month="2025-07-01")["agents"][0]["shareAmount"] == "900.00"
