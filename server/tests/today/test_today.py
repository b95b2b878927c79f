import pytest

from tests.rental.builders import create_asset
from tests.support.insurance import create_life_policy, create_policy
from tests.support.member import read_field_errors, read_json
from tests.support.records import create_customer, create_lead, issue_invoice, pick_fields, post_payment
from tests.support.work import create_task, link_to

EXPECTED_ROWS = [
    ("overdue", "follow_up"),
    ("overdue", "renewal"),
    ("overdue", "due"),
    ("today", "birthday"),
    ("today", "task"),
    ("upcoming", "follow_up"),
    ("upcoming", "premium"),
]


def list_rows(member, **query):
    return [pick_fields(item, "period", "kind") for item in member.get_json("today", **query)["items"]]


@pytest.fixture
def busy_admin(admin):
    create_lead(admin, nextFollowUp="2026-06-14T16:00:00+05:30")
    policy = create_policy(admin, endDate="2026-06-12")
    issue_invoice(admin, date="2026-06-01", dueDate="2026-06-10")
    create_customer(admin, dob="1980-06-15")
    create_task(admin, dueAt="2026-06-15T17:00:00+05:30")
    create_task(admin, dueAt="2026-06-16T11:00:00+05:30", isFollowUp=True, **link_to("policy", policy))
    create_life_policy(admin, startDate="2024-03-22")
    return admin


def test_every_kind_appears_in_one_list_by_period(busy_admin):
    assert list_rows(busy_admin) == EXPECTED_ROWS


def test_pages_of_one_row_cover_the_list_once(busy_admin):
    pages = [busy_admin.get_json("today", limit=1)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(busy_admin.get_json("today", limit=1, cursor=cursor))

    assert [pick_fields(page["items"][0], "period", "kind") for page in pages] == EXPECTED_ROWS


def test_counts_are_per_period(busy_admin):
    assert busy_admin.get_json("today/counts") == {"overdue": 3, "today": 2, "upcoming": 2}


def test_period_and_kind_filter_the_list(busy_admin):
    assert list_rows(busy_admin, period="upcoming", kind="follow_up") == [("upcoming", "follow_up")]


def test_day_starts_in_the_companys_time_zone(admin):
    create_task(admin, dueAt="2026-06-14T18:29:00Z")
    create_task(admin, dueAt="2026-06-14T18:30:00Z")

    assert admin.list_values("today", "period") == ["overdue", "today"]


def test_finished_and_distant_work_is_left_out(admin):
    create_lead(admin, nextFollowUp="2026-06-15T16:00:00+05:30", stage="lost")
    create_task(admin, dueAt="2026-06-15T17:00:00+05:30", status="done")
    create_task(admin, dueAt="2026-06-23T00:00:00+05:30")
    create_policy(admin, endDate="2026-05-15")
    create_customer(admin, dob="1980-06-14")
    read_json(post_payment(admin, issue_invoice(admin, dueDate="2026-06-15"), "1180"))

    assert list_rows(admin) == []


def test_due_shows_what_is_left_to_pay(admin):
    post_payment(admin, issue_invoice(admin, dueDate="2026-06-15"), "500")

    assert admin.list_values("today", "amount") == ["680.00"]


def test_follow_up_survives_conversion(admin):
    admin.post(f"leads/{create_lead(admin, nextFollowUp='2026-06-15T16:00:00+05:30')['id']}/convert")

    assert list_rows(admin) == [("today", "follow_up")]


def test_leap_day_birthday_falls_on_28_february(server):
    server.clock.set_time("2027-02-28T10:00:00+05:30")
    admin = server.create_company()
    create_customer(admin, dob="1988-02-29")

    assert list_rows(admin) == [("today", "birthday")]


def test_invalid_cursor_is_refused(admin):
    assert read_field_errors(admin.get("today", cursor="abc")) == {"cursor": "invalid"}


def test_follow_up_on_a_record_without_a_contact_takes_the_title_of_its_task(admin):
    create_task(admin, dueAt="2026-06-15T17:00:00+05:30", isFollowUp=True, **link_to("asset", create_asset(admin)))

    assert admin.list_values("today", "title") == ["Send the contract"]
