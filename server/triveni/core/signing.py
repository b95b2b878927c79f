import hashlib
import hmac

from triveni.core.settings import Settings


def derive_secret(settings: Settings, purpose: str, value: object) -> bytes:
    """Return 32 bytes that only this server can compute, so a secret need not be stored to be shown again."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), f"{purpose}:{value}".encode(), "sha256")


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
