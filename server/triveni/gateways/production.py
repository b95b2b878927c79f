from pydantic import SecretStr

from triveni.core.settings import Settings
from triveni.gateways.file_storage import UrlFileStorage
from triveni.gateways.http_messenger import HttpMessenger
from triveni.gateways.http_push_gateway import HttpPushGateway
from triveni.gateways.protocols import Gateways
from triveni.gateways.signed_http import SignedHttpClient
from triveni.gateways.smtp_mailer import SmtpMailer
from triveni.gateways.system_clock import SystemClock


def build_client(url: str | None, secret: SecretStr | None) -> SignedHttpClient | None:
    return SignedHttpClient(url, secret.get_secret_value()) if url and secret else None


def build_gateways(settings: Settings) -> Gateways:
    messenger_client = build_client(settings.messenger_url, settings.messenger_secret)
    push_client = build_client(settings.push_url, settings.push_secret)
    return Gateways(
        clock=SystemClock(),
        file_storage=UrlFileStorage(settings.file_storage_url),
        mailer=SmtpMailer(settings),
        messenger=HttpMessenger(messenger_client) if messenger_client else None,
        push=HttpPushGateway(push_client) if push_client else None,
    )
