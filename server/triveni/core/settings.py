from typing import Literal, Self

from pydantic import EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Server configuration, read from environment variables. No secret has a default."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=16, ge=1, le=32)
    request_statement_timeout_seconds: float = 10
    job_statement_timeout_seconds: float = 300
    redis_url: str
    redis_key_prefix: str = "triveni"
    secret_key: SecretStr = Field(min_length=32)
    # The address at which people reach this server, for links in messages.
    public_url: str
    file_storage_url: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str
    # Receives training and support requests. Without it the app does not offer the form.
    support_email: EmailStr | None = None

    messenger_url: str | None = None
    messenger_secret: SecretStr | None = Field(default=None, min_length=32)
    push_url: str | None = None
    push_secret: SecretStr | None = Field(default=None, min_length=32)

    # The versioned base URL of Meta's Graph API, from which Facebook and Instagram leads are fetched.
    meta_graph_url: str | None = None

    backup_url: str | None = None
    backup_public_key: str | None = Field(default=None, pattern=r"^age1[0-9a-z]{58}$")
    backup_retention_days: int = Field(default=30, ge=1)

    auth_limit_per_address: str = "60/10 minutes"
    login_limit_per_account: str = "10/15 minutes"
    otp_limit_per_identifier: str = "5/hour"
    invitation_limit_per_user: str = "50/day"
    test_message_limit_per_user: str = "20/hour"
    import_limit_per_user: str = "60/hour"
    ocr_limit_per_user: str = "300/hour"
    export_limit_per_user: str = "30/hour"
    full_export_limit_per_company: str = "3/day"
    support_limit_per_user: str = "5/hour"
    enquiry_limit_per_address: str = "20/10 minutes"

    def build_public_url(self, path: str) -> str:
        return self.public_url.rstrip("/") + path

    @model_validator(mode="after")
    def check_paired_settings(self) -> Self:
        if self.backup_url and not self.backup_public_key:
            raise ValueError("BACKUP_PUBLIC_KEY is required when BACKUP_URL is set")
        if self.messenger_url and not self.messenger_secret:
            raise ValueError("MESSENGER_SECRET is required when MESSENGER_URL is set")
        if self.push_url and not self.push_secret:
            raise ValueError("PUSH_SECRET is required when PUSH_URL is set")
        return self
