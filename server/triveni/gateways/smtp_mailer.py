import asyncio
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from triveni.core.settings import Settings
from triveni.gateways.protocols import PermanentDeliveryError, TemporaryDeliveryError


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = 10) -> None:
        self.settings = settings
        self.timeout_seconds = timeout_seconds

    def send(self, to: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = formataddr(("Triveni", self.settings.smtp_sender))
        message["To"] = to
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.smtp_sender.rpartition("@")[2])
        message.set_content(body)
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
