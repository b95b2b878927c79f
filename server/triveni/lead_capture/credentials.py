import base64

from cryptography.fernet import Fernet, InvalidToken

from triveni.core.settings import Settings
from triveni.core.signing import derive_secret
from triveni.lead_capture.models import CaptureSource


def build_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_secret(settings, "encryption_key", "lead_sources")))


def encrypt_credential(settings: Settings, credential: str | None) -> bytes | None:
    return build_cipher(settings).encrypt(credential.encode()) if credential else None


def decrypt_credential(settings: Settings, ciphertext: bytes | None) -> str | None:
    """A credential that was stored under another SECRET_KEY counts as missing."""
    try:
        return build_cipher(settings).decrypt(ciphertext).decode() if ciphertext else None
    except InvalidToken:
        return None


def derive_verify_token(settings: Settings, source: CaptureSource) -> str:
    return derive_secret(settings, "meta_verify_token", source.url_token).hex()[:24]
