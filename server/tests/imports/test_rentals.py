from tests.imports.builders import ASSET_ROW, RENTAL_ROW, get_counts, get_only_item, import_file, list_problems
from tests.support.records import pick_fields


def get_june_amount(member):
    return get_only_item(member, "pending-billing", periodEnd="2026-06-30")["amount"]


def test_asset_gets_a_daily_rate_a_built_in_category_and_its_status(admin):
    import_file(admin, "assets", [ASSET_ROW | {"Status": "Under repair"}])

    assert pick_fields(get_only_item(admin, "assets"), "category", "dailyRate", "status") == (
        "laptop",
        "100.00",
        "repair",
    )


def test_serial_in_another_case_is_the_same_asset(admin):
    assert get_counts(import_file(admin, "assets", [ASSET_ROW, ASSET_ROW | {"Serial No": "pf3k92"}])) == (1, 1, 0)


def test_serial_of_another_model_is_refused(admin):
    record = import_file(admin, "assets", [ASSET_ROW, ASSET_ROW | {"Model": "Latitude 3420"}])

    assert list_problems(record) == [(3, "serial", "duplicate")]


def test_billing_continues_after_the_billed_date(admin):
    import_file(admin, "rentals", [RENTAL_ROW])

    assert get_june_amount(admin) == "3000.00"


def test_blank_billed_date_takes_the_default(admin):
    import_file(admin, "rentals", [RENTAL_ROW | {"Billed Upto": ""}], billedUpTo="2026-04-30")

    assert get_june_amount(admin) == "6000.00"


def test_rental_of_an_existing_asset_takes_its_rate(admin):
    import_file(admin, "assets", [ASSET_ROW | {"Rent": "2400"}])

    import_file(admin, "rentals", [RENTAL_ROW | {"Rent": "", "Model": ""}])

    assert get_june_amount(admin) == "2400.00"


def test_contract_row_is_billed_from_its_amount(admin):
    import_file(admin, "rentals", [RENTAL_ROW | {"Contract End": "31/12/2026", "Contract Amount": "24000"}])

    assert get_june_amount(admin) == "2000.00"


def test_assets_delivered_together_share_a_challan(admin):
    import_file(admin, "rentals", [RENTAL_ROW, RENTAL_ROW | {"Serial No": "PF4A17"}])

    challan = admin.get_json(f"challans/{get_only_item(admin, 'challans')['id']}")
    assert len(challan["lines"]) == 2


def test_asset_cannot_be_with_two_customers_of_one_sheet(admin):
    record = import_file(admin, "rentals", [RENTAL_ROW, RENTAL_ROW | {"Customer": "Orbit Events"}])

    assert list_problems(record) == [(3, "serial", "asset_already_rented")]


def test_asset_on_an_earlier_challan_is_refused(admin):
    import_file(admin, "rentals", [RENTAL_ROW])

    record = import_file(admin, "rentals", [RENTAL_ROW | {"Customer": "Orbit Events"}])

    assert list_problems(record) == [(2, "serial", "asset_already_rented")]


def test_asset_in_repair_is_refused(admin):
    import_file(admin, "assets", [ASSET_ROW | {"Status": "Faulty"}])

    assert list_problems(import_file(admin, "rentals", [RENTAL_ROW])) == [(2, "serial", "asset_unavailable")]


def test_returned_asset_is_skipped(admin):
    assert get_counts(import_file(admin, "rentals", [RENTAL_ROW | {"Return Date": "10/05/2026"}])) == (0, 1, 0)


def test_billed_date_before_the_start_is_refused(admin):
    record = import_file(admin, "rentals", [RENTAL_ROW | {"Billed Upto": "31/05/2025"}])

    assert list_problems(record) == [(2, "billedUpTo", "before_rental_start")]
