"""The relay's configuration, read from the environment. docs/deployment.md lists each setting."""

from pathlib import Path
from typing import Annotated, Literal, Self

import jwt
from pydantic import BeforeValidator, Field, FilePath, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

# RFC 7518 requires an HS256 key of at least 256 bits.
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_WORDS = ("changeme", "changethis", "placeholder", "replaceme", "yoursecret")


def split_on_commas(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip().lower() for item in items if item.strip()]


HostList = Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)]


class DatabaseSettings(BaseSettings):
    """The subset that `roamtab-relay migrate` needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(default="postgresql:///roamtab", repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        scheme, separator, remainder = database_url.strip().partition("://")
        if not separator or scheme not in ("postgres", "postgresql", "postgresql+asyncpg"):
            raise ValueError("must start with postgresql://")
        return f"postgresql://{remainder}"


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    access_token_lifetime_seconds: int = Field(default=15 * 60, gt=0)
    database_pool_size: int = Field(default=10, gt=0)
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)

    allowed_hosts: HostList = []
    trusted_proxies: str = "127.0.0.1,::1"
    rate_limit_multiplier: int = Field(default=1, gt=0)

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, gt=0, lt=65536)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Roamtab <roamtab@localhost>"

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: FilePath | None = None
    apple_base_url: str = "https://appleid.apple.com"

    push_gateway_url: str | None = Field(default=None, repr=False)
    push_topic: str = "app.roamtab"

    metrics_token: SecretStr | None = None
    log_level: Annotated[
        Literal["DEBUG", "INFO", "WARNING", "ERROR"], BeforeValidator(str.upper)
    ] = "INFO"

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, jwt_secret: SecretStr) -> SecretStr:
        secret = jwt_secret.get_secret_value()
        letters = "".join(filter(str.isalpha, secret.lower()))
        if len(secret) < MIN_SECRET_LENGTH:
            raise ValueError(f"must have at least {MIN_SECRET_LENGTH} characters")
        if len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS or any(
            word in letters for word in PLACEHOLDER_WORDS
        ):
            raise ValueError("must be random, not a placeholder")
        return jwt_secret

    @field_validator("trusted_proxies")
    @classmethod
    def validate_trusted_proxies(cls, trusted_proxies: str) -> str:
        if "*" in trusted_proxies:
            raise ValueError("must list addresses: with *, a client chooses its own address")
        return trusted_proxies

    @field_validator("apple_private_key_file")
    @classmethod
    def validate_apple_private_key(cls, key_path: Path | None) -> Path | None:
        try:
            if key_path is not None:
                jwt.Key.load(key_path.read_bytes(), "ES256")
        except (OSError, ValueError, jwt.InvalidKeyError) as error:
            raise ValueError("must be a readable .p8 key from Apple") from error
        return key_path

    @model_validator(mode="after")
    def validate_apple_settings(self) -> Self:
        values: list[str | Path | None] = [
            self.apple_client_id,
            self.apple_team_id,
            self.apple_key_id,
            self.apple_private_key_file,
        ]
        if any(values) and not all(values):
            raise ValueError(
                "APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_FILE "
                "must be set together"
            )
        return self
