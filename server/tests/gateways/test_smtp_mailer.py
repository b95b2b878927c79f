import socket
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller

from dev.inbox import Inbox
from dev.smtp_sink import run_smtp_sink
from tests.support.server import generate_email
from triveni.gateways.protocols import CompanyEnvelope, OutgoingFile, PermanentDeliveryError, TemporaryDeliveryError
from triveni.gateways.smtp_mailer import SmtpMailer


class RefusingHandler:
    def __init__(self, reply):
        self.reply = reply

    async def handle_RCPT(self, *arguments):  # noqa: N802
        return self.reply


def send_email(settings, to="sunita@example.com", timeout_seconds=10):
    SmtpMailer(settings, timeout_seconds).send(to, "आपका कोड", "नमस्ते")


def test_hindi_email_arrives_unchanged(environment, settings):
    recipient = generate_email()
    with run_smtp_sink(environment):
        send_email(settings, recipient)

    [message] = Inbox(environment).list_messages(recipient)
    assert (message.subject, message.body) == ("आपका कोड", "नमस्ते")


def test_email_is_not_sent_in_clear_text_when_starttls_is_missing(environment, settings):
    with run_smtp_sink(environment), pytest.raises(TemporaryDeliveryError):
        send_email(settings.model_copy(update={"smtp_security": "starttls"}))


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("450 Try later", TemporaryDeliveryError), ("550 No such user", PermanentDeliveryError)],
)
def test_refusal_is_classified_by_reply_code(settings, request, reply, expected_error):
    controller = Controller(RefusingHandler(reply), hostname="127.0.0.1", port=settings.smtp_port)
    controller.start()
    request.addfinalizer(controller.stop)

    with pytest.raises(expected_error):
        send_email(settings)


def test_timeout_is_a_temporary_failure(settings):
    with (
        socket.create_server(("127.0.0.1", settings.smtp_port)),
        pytest.raises(TemporaryDeliveryError, match="Timeout"),
    ):
        send_email(settings, timeout_seconds=0.05)


@pytest.mark.parametrize("line_break", ["\r\n", "=?utf-8?q?=0D=0A?="])
def test_line_break_in_a_company_name_or_subject_adds_no_header(settings, line_break):
    text = f"Acme {line_break}Bcc: other@example.com"
    envelope = CompanyEnvelope(message_id=uuid4(), company_id=uuid4(), company_name=text)

    message = SmtpMailer(settings).build_message("sunita@example.com", text, "Hello", envelope)

    assert b"\nBcc:" not in message.as_bytes()


def test_company_email_has_its_sender_name_reply_address_and_file(settings):
    file = OutgoingFile(file_name="बिल.pdf", content_type="application/pdf", content=b"%PDF")
    envelope = CompanyEnvelope(
        message_id=uuid4(),
        company_id=uuid4(),
        company_name="Acme, Pune",
        reply_email="office@example.com",
        attachment=file,
    )

    message = SmtpMailer(settings).build_message("sunita@example.com", "Bill", "Hello", envelope)

    assert (message["From"], message["Reply-To"]) == ('"Acme, Pune" <no-reply@example.com>', "office@example.com")
    assert [part.get_filename() for part in message.iter_attachments()] == ["बिल.pdf"]


@pytest.mark.parametrize(
    "envelope",
    [CompanyEnvelope(message_id=uuid4(), company_id=uuid4(), company_name="Acme"), None],
    ids=["company email", "one-time code"],
)
def test_repeated_attempt_has_the_same_message_id(settings, envelope):
    first, second = (
        SmtpMailer(settings).build_message("sunita@example.com", "Hi", "Hello", envelope) for _ in range(2)
    )

    assert first["Message-ID"] == second["Message-ID"]


def test_each_one_time_code_has_its_own_message_id(settings):
    first, second = (
        SmtpMailer(settings).build_message("sunita@example.com", "Code", code, None) for code in ("111111", "222222")
    )

    assert first["Message-ID"] != second["Message-ID"]
