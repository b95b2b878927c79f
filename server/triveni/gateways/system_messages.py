from triveni.core.addresses import is_email
from triveni.core.channels import Channel
from triveni.core.errors import ConflictError, ErrorCode
from triveni.gateways.protocols import Gateways, PermanentDeliveryError


def require_sms_gateway(gateways: Gateways) -> None:
    if gateways.messenger is None:
        raise ConflictError(ErrorCode.SMS_UNAVAILABLE, "SMS cannot be sent because MESSENGER_URL is not set")


def send_system_message(gateways: Gateways, to: str, subject: str, body: str) -> None:
    """Send Triveni's own message to one of its users, by email or SMS according to `to`."""
    if is_email(to):
        gateways.mailer.send(to, subject, body)
    elif gateways.messenger:
        gateways.messenger.send(Channel.SMS, to, body)
    else:
        raise PermanentDeliveryError("MESSENGER_URL is not set for the worker")
