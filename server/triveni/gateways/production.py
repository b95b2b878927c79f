from triveni.core.settings import Settings
from triveni.gateways.file_storage import UrlFileStorage
from triveni.gateways.http_messenger import HttpMessenger
from triveni.gateways.protocols import Gateways
from triveni.gateways.smtp_mailer import SmtpMailer
from triveni.gateways.system_clock import SystemClock


def build_gateways(settings: Settings) -> Gateways:
    messenger = None
    if settings.messenger_url and settings.messenger_secret:
        messenger = HttpMessenger(settings.messenger_url, settings.messenger_secret.get_secret_value())
    return Gateways(
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        messenger=messenger,
        file_storage=UrlFileStorage(settings.file_storage_url),
    )
