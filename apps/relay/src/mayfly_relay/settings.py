"""Typed settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self
from urllib.parse import urlsplit

from pydantic import (
    Field,
    HttpUrl,
    IPvAnyNetwork,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from mayfly_relay.media.schemas import MAX_FRAGMENT_BYTES

MIB = 1024 * 1024
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1", "[::1]")


def has_unescaped_credentials(url: str) -> bool:
    """A delimiter in the password splits `url` early, which misplaces the `@` before the host."""
    try:
        components = urlsplit(url)
    except ValueError:
        return True
    first_parameter_name = components.query.partition("=")[0]
    return (
        components.netloc.count("@") > 1
        or "@" in components.path + first_parameter_name + components.fragment
    )


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    relay_secret: SecretStr
    fragment_directory: Path

    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    workers: PositiveInt = 1
    database_pool_size: int = Field(default=8, ge=2)
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    push_gateway_url: HttpUrl | None = None
    push_wake_delay_ms: PositiveInt = 1000

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    alert_sender: str | None = None
    alert_recipient: str | None = None
    storage_alert_percent: int = Field(default=90, ge=0, le=100)

    max_queued_envelopes: PositiveInt = 10_000
    max_queued_bytes: PositiveInt = 50 * MIB
    max_total_envelope_bytes: PositiveInt = 20 * 1024 * MIB
    max_media_bytes: PositiveInt = 1024 * MIB
    max_open_codes: PositiveInt = 10
    max_open_invitations: PositiveInt = 20
    max_concurrent_uploads: PositiveInt = 256
    max_concurrent_uploads_per_address: PositiveInt = 32
    max_concurrent_uploads_per_device: PositiveInt = 8
    max_handshakes_per_address: PositiveInt = 256

    envelopes_per_second: PositiveInt = 100
    envelope_burst: PositiveInt = 1000
    envelope_bytes_per_address_per_hour: PositiveInt = 32 * MIB
    failed_claims_per_device_per_minute: PositiveInt = 10
    failed_claims_per_address_per_minute: PositiveInt = 60
    codes_per_address_per_hour: PositiveInt = 300
    invitations_per_address_per_hour: PositiveInt = 60
    pairings_per_address_per_hour: PositiveInt = 120
    push_tokens_per_address_per_hour: PositiveInt = 600
    media_bytes_per_address_per_hour: int = Field(default=4096 * MIB, ge=MAX_FRAGMENT_BYTES)
    requests_per_address_per_minute: PositiveInt = 3000
    requests_per_paired_device_per_minute: PositiveInt = 300

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        if has_unescaped_credentials(url.get_secret_value()):
            raise ValueError("percent-encode / ? # @ [ ] in the user and password: / is %2F")
        return url

    @field_validator("relay_secret")
    @classmethod
    def check_secret(cls, secret: SecretStr) -> SecretStr:
        text = secret.get_secret_value()
        if len(text) < MIN_SECRET_LENGTH or len(set(text)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters: openssl rand -hex 32"
            )
        return secret

    @field_validator("fragment_directory")
    @classmethod
    def check_fragment_directory(cls, directory: Path) -> Path:
        if not directory.is_absolute():
            raise ValueError("must be an absolute path")
        return directory

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_trusted_proxies(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def check_trusted_proxies(self) -> Self:
        if any(network.prefixlen == 0 for network in self.trusted_proxies):
            raise ValueError("TRUSTED_PROXIES must not cover every address")
        return self

    @model_validator(mode="after")
    def check_push_gateway(self) -> Self:
        url = self.push_gateway_url
        if url and url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError("PUSH_GATEWAY_URL must use https unless its host is loopback")
        return self

    @model_validator(mode="after")
    def check_smtp(self) -> Self:
        required_values = (self.smtp_host, self.alert_sender, self.alert_recipient)
        if any(required_values) and not all(required_values):
            raise ValueError("SMTP_HOST, ALERT_SENDER and ALERT_RECIPIENT must be set together")
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_security == "none" and self.smtp_host not in (None, *LOOPBACK_HOSTS):
            raise ValueError("SMTP_SECURITY=none requires a loopback SMTP_HOST")
        return self
