import pytest

from tests.support.member import read_error, read_field_errors, read_json
from tests.support.messages import create_consenting_customer, deliver_message, find_template_id, post_message
from tests.support.records import issue_invoice, post_payment
from tests.support.roles import list_permitted_roles


def post_template(member, body="Hello {{name}}", **fields):
    return member.post("templates", name="Offer", body=body, **fields)


def test_every_built_in_template_uses_only_the_variables_of_its_purpose(admin):
    statuses = {
        admin.patch(f"templates/{template_id}").status_code for template_id in admin.list_values("templates", "id")
    }

    assert statuses == {200}


@pytest.mark.parametrize(("channel", "expected_text"), [("chat", "₹680 is pending"), ("sms", "Rs.680 is pending")])
def test_payment_reminder_states_the_amount_due(admin, channel, expected_text):
    customer = create_consenting_customer(admin)
    invoice = issue_invoice(admin, customerId=customer["id"])
    post_payment(admin, invoice, "500")

    message = deliver_message(
        admin,
        customer,
        channel=channel,
        templateId=find_template_id(admin, "payment_reminder"),
        recordType="invoice",
        recordId=invoice["id"],
    )

    assert f"{expected_text} on invoice INV/26-27/0001" in message["body"]


def test_invoice_of_another_customer_cannot_fill_a_template(admin):
    fields = {
        "templateId": find_template_id(admin, "invoice"),
        "recordType": "invoice",
        "recordId": issue_invoice(admin)["id"],
    }

    assert post_message(admin, create_consenting_customer(admin), **fields).status_code == 404


def test_template_without_its_record_is_refused(admin):
    response = post_message(admin, create_consenting_customer(admin), templateId=find_template_id(admin, "invoice"))

    assert read_error(response) == (409, "template_value_missing")


def test_value_that_looks_like_a_variable_stays_text(admin):
    customer = create_consenting_customer(admin, name=r"{{company}} \1 {0}")

    assert (
        deliver_message(admin, customer, templateId=read_json(post_template(admin))["id"])["body"]
        == r"Hello {{company}} \1 {0}"
    )


@pytest.mark.parametrize("body", ["{{ 7 * 7 }}", "{{name.upper}}", "{{amount_due}}"])
def test_unknown_variable_is_refused(admin, body):
    assert read_field_errors(post_template(admin, body)) == {"body": "variable_unknown"}


def test_registered_template_is_sent_with_single_line_parameters(server, admin):
    template = read_json(post_template(admin, "Hi {{name}}, from {{company}}", chatTemplateName="offer_v1"))

    deliver_message(admin, create_consenting_customer(admin, name="Sunita\n\tD"), templateId=template["id"])

    assert server.messenger.messages[0].envelope.template.model_dump() == {
        "name": "offer_v1",
        "language": "en",
        "parameters": ["Sunita D", "Kulkarni Associates"],
    }


def test_built_in_template_cannot_be_deleted(admin):
    assert read_error(admin.delete(f"templates/{find_template_id(admin, 'birthday')}")) == (409, "template_built_in")


def test_roles_that_manage_templates(admin):
    assert list_permitted_roles(admin, post_template) == ["admin", "manager"]
