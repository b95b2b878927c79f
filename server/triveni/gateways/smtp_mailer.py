import asyncio
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import Policy
from email.utils import formatdate

import aiosmtplib

from triveni.core.settings import Settings
from triveni.core.signing import derive_secret
from triveni.gateways.protocols import CompanyEnvelope, PermanentDeliveryError, TemporaryDeliveryError


def sanitize_header(text: str) -> str:
    """Keep users' text on one line. `=?` would start an encoded word, which can also hold a line break."""
    return " ".join(text.split()).replace("=?", "= ?")


class UnsubscribeHeader(str):
    """Stays on one line. The default folding turns a long URL into encoded words, which mail apps ignore."""

    name = "List-Unsubscribe"

    def fold(self, *, policy: Policy) -> str:
        return f"{self.name}: {self}{policy.linesep}"


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = 10) -> None:
        self.settings = settings
        self.timeout_seconds = timeout_seconds

    def derive_message_id(self, to: str, body: str) -> str:
        """The hash is keyed because mail servers log the id, and `body` may hold a one-time code."""
        return derive_secret(self.settings, "message_id", f"{to}:{body}").hex()[:32]

    def build_message(self, to: str, subject: str, body: str, envelope: CompanyEnvelope | None) -> EmailMessage:
        sender = Address(
            sanitize_header(envelope.company_name) if envelope else "Triveni", addr_spec=self.settings.smtp_sender
        )
        message = EmailMessage()
        message["From"] = sender
        message["To"] = to
        message["Subject"] = sanitize_header(subject)
        message["Date"] = formatdate()
        # A stable id lets the recipient's mail server drop the copy that a retry may send.
        message_id = envelope.message_id if envelope else self.derive_message_id(to, body)
        message["Message-ID"] = f"<{message_id}@{sender.domain}>"
        if envelope and envelope.reply_email:
            message["Reply-To"] = envelope.reply_email
        if envelope and envelope.unsubscribe_url:
            message["List-Unsubscribe"] = UnsubscribeHeader(f"<{envelope.unsubscribe_url}>")
            message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
        message.set_content(body)
        if envelope and (file := envelope.attachment):
            main_type, _, subtype = file.content_type.partition("/")
            message.add_attachment(
                file.content, maintype=main_type, subtype=subtype, filename=sanitize_header(file.file_name)
            )
        return message

    def send(self, to: str, subject: str, body: str, envelope: CompanyEnvelope | None = None) -> None:
        message = self.build_message(to, subject, body, envelope)
        try:
            asyncio.run(self.transmit_message(message))
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise convert_reply_code(error.recipients[0].code) from None
        except aiosmtplib.SMTPResponseException as error:
            raise convert_reply_code(error.code) from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise TemporaryDeliveryError(f"SMTP connection failed: {type(error).__name__}") from error

    async def transmit_message(self, message: EmailMessage) -> None:
        settings = self.settings
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=self.timeout_seconds,
        )


def convert_reply_code(reply_code: int) -> Exception:
    # The reply text is left out because it usually repeats the recipient's address.
    error_class = PermanentDeliveryError if reply_code >= 500 else TemporaryDeliveryError
    return error_class(f"SMTP server answered reply_code={reply_code}")
