import pytest
from pydantic import ValidationError

from triveni.core.settings import Settings


def test_secret_key_has_no_default(settings, monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump(exclude={"secret_key"}))


def test_messenger_url_requires_a_secret(settings):
    with pytest.raises(ValidationError, match="MESSENGER_SECRET"):
        Settings(**settings.model_dump() | {"messenger_url": "https://gateway.example.com", "messenger_secret": None})
