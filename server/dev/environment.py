"""Configuration that `npm run dev` and the tests share."""

import secrets
from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from triveni.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevEnvironment(BaseSettings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = "postgresql:///triveni_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "triveni_dev"
    # Every interface, so that a phone on the same network reaches the API.
    api_host: str = "0.0.0.0"
    api_port: int = 8000
    smtp_sink_port: int = 8025
    dev_state_directory: Path = SERVER_DIRECTORY / ".dev"

    def export_variables(self) -> dict[str, str]:
        """Return the environment variables that give a child process this configuration."""
        return {name.upper(): str(value) for name, value in self}

    def get_state_path(self, name: str) -> Path:
        self.dev_state_directory.mkdir(parents=True, exist_ok=True)
        return self.dev_state_directory / name

    def load_secret_key(self) -> str:
        path = self.get_state_path("secret_key")
        if not path.exists():
            path.write_text(secrets.token_urlsafe(32))
        return path.read_text()

    def build_settings(self) -> Settings:
        return Settings(
            database_url=self.database_url,
            redis_url=self.redis_url,
            redis_key_prefix=self.redis_key_prefix,
            secret_key=self.load_secret_key(),
            public_url=f"http://localhost:{self.api_port}",
            file_storage_url=str(self.get_state_path("files")),
            smtp_host="127.0.0.1",
            smtp_port=self.smtp_sink_port,
            smtp_security="none",
            smtp_username=None,
            smtp_password=None,
            smtp_sender="no-reply@example.com",
            support_email="support@example.com",
            # The URL marks chat and SMS as connected. The fake messenger makes no request to it.
            messenger_url="fake://dev-inbox",
            messenger_secret=self.load_secret_key(),
            auth_limit_per_address="10000/minute",
        )
