from uuid import uuid4

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.records import create_lead, issue_invoice, upload_attachment


def download_attachment(member, upload_response):
    return member.get(f"attachments/{read_json(upload_response)['id']}/content")


def test_file_of_15_mb_is_served_unchanged(admin):
    content = bytes(range(256)) * (15 * 4096)

    response = download_attachment(admin, upload_attachment(admin, "lead", create_lead(admin), content=content))

    assert response.content == content


def test_file_over_15_mb_is_refused(admin):
    response = upload_attachment(admin, "lead", create_lead(admin), content=bytes(15 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "body_too_large")


def test_empty_file_is_refused(admin):
    assert read_field_errors(upload_attachment(admin, "lead", create_lead(admin), content=b"")) == {
        "file": "file_empty"
    }


def test_html_is_served_as_a_download_with_an_encoded_name(admin):
    response = download_attachment(admin, upload_attachment(admin, "lead", create_lead(admin), file_name="../बिल.html"))

    assert response.headers["Content-Disposition"] == "attachment; filename*=UTF-8''%E0%A4%AC%E0%A4%BF%E0%A4%B2.html"


def test_repeated_upload_stores_one_attachment(admin):
    lead, attachment_id = create_lead(admin), str(uuid4())

    statuses = [upload_attachment(admin, "lead", lead, id=attachment_id).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert admin.list_values("attachments", "id", recordType="lead", recordId=lead["id"]) == [attachment_id]


def test_file_follows_the_visibility_of_its_record(server, admin):
    agent = server.add_member(admin, "agent")
    lead = create_lead(agent)
    upload_response = upload_attachment(agent, "lead", lead)

    admin.patch(f"leads/{lead['id']}", assigneeId=admin.user_id)

    assert download_attachment(agent, upload_response).status_code == 404


def test_file_cannot_be_attached_to_a_hidden_record(server, admin):
    assert upload_attachment(server.add_member(admin, "agent"), "lead", create_lead(admin)).status_code == 404


def test_read_only_role_cannot_attach_to_an_invoice(server, admin):
    assert upload_attachment(server.add_member(admin, "support"), "invoice", issue_invoice(admin)).status_code == 403


def test_upload_appears_in_the_records_timeline_for_its_agent(server, admin):
    agent = server.add_member(admin, "agent")
    lead = create_lead(agent)

    upload_attachment(admin, "lead", lead)

    assert agent.list_values("activities", "title", recordType="lead", recordId=lead["id"])[0] == "bill.pdf"
