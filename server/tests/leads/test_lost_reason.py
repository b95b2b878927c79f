from tests.support.member import read_json
from tests.support.records import create_lead


def test_lost_lead_keeps_its_reason(admin):
    lead = read_json(admin.patch(f"leads/{create_lead(admin)['id']}", stage="lost", lostReason="Price too high"))

    assert lead["lostReason"] == "Price too high"


def test_reopened_lead_has_no_lost_reason(admin):
    lead = create_lead(admin, stage="lost", lostReason="Price too high")

    assert read_json(admin.patch(f"leads/{lead['id']}", stage="new"))["lostReason"] is None
