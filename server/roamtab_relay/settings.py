"""The relay's configuration, read from the environment. docs/deployment.md lists each setting."""

import re
from email.utils import parseaddr
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

import jwt
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    FilePath,
    HttpUrl,
    RedisDsn,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

# RFC 7518 requires an HS256 key of at least 256 bits.
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_WORDS = ("changeme", "changethis", "placeholder", "replaceme", "yoursecret")
SETTING_GROUPS = (
    ("smtp_username", "smtp_password"),
    ("apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key_file"),
)
# A name, an IPv4 address or an IPv6 address.
HOST_PATTERN = re.compile(r"[\w.-]+|[0-9a-f]*:[0-9a-f]*:[0-9a-f:.]*", re.IGNORECASE)


def split_on_commas(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip().lower() for item in items if item.strip()]


def normalize_host(host: str) -> str:
    if not HOST_PATTERN.fullmatch(host.strip("[]")):
        raise ValueError(f"must name a host without a scheme or a port, not {host!r}")
    return host.strip("[]")


def normalize_proxy_network(text: str) -> str:
    """uvicorn would silently ignore an entry that it cannot parse."""
    try:
        network = ip_network(text, strict=False)
    except ValueError:
        raise ValueError(f"must list IP addresses or networks, not {text!r}") from None
    if network.prefixlen == 0:
        raise ValueError(f"must not include {text}, which lets a client choose its own address")
    return str(network)


ItemT = TypeVar("ItemT")
CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(split_on_commas)]
Host = Annotated[str, AfterValidator(normalize_host)]
ProxyNetwork = Annotated[str, AfterValidator(normalize_proxy_network)]


class DatabaseSettings(BaseSettings):
    """The subset that `roamtab-relay migrate` needs."""

    model_config = SettingsConfigDict(
        env_ignore_empty=True, str_strip_whitespace=True, hide_input_in_errors=True
    )

    database_url: str = Field(default="postgresql:///roamtab", repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        scheme, separator, remainder = database_url.partition("://")
        if not separator or scheme not in ("postgres", "postgresql", "postgresql+asyncpg"):
            raise ValueError("must start with postgresql://")
        return f"postgresql://{remainder}"


class Settings(DatabaseSettings):
    jwt_secret: SecretStr
    access_token_lifetime_seconds: int = Field(default=15 * 60, gt=0)
    database_pool_size: int = Field(default=10, gt=0)
    redis_url: RedisDsn | None = Field(default=None, repr=False)

    allowed_hosts: CommaSeparated[Host] = []
    trusted_proxies: CommaSeparated[ProxyNetwork] = ["127.0.0.1", "::1"]
    rate_limit_multiplier: int = Field(default=1, gt=0)

    smtp_host: Host | None = None
    smtp_port: int = Field(default=587, gt=0, lt=65536)
    smtp_security: Annotated[
        Literal["starttls", "tls", "none"], BeforeValidator(lambda text: text.strip().lower())
    ] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Roamtab <roamtab@localhost>"

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: FilePath | None = None
    apple_base_url: HttpUrl = HttpUrl("https://appleid.apple.com")

    push_gateway_url: HttpUrl | None = Field(default=None, repr=False)
    push_topic: str = "app.roamtab"

    metrics_token: SecretStr | None = None
    log_level: Annotated[
        Literal["DEBUG", "INFO", "WARNING", "ERROR"],
        BeforeValidator(lambda text: text.strip().upper()),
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

    @field_validator("smtp_sender")
    @classmethod
    def validate_smtp_sender(cls, sender: str) -> str:
        if "@" not in parseaddr(sender)[1]:
            raise ValueError("must hold an e-mail address, as in: Roamtab <no-reply@example.com>")
        return sender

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
    def validate_groups(self) -> Self:
        for names in SETTING_GROUPS:
            if len({getattr(self, name) is None for name in names}) > 1:
                raise ValueError(f"{', '.join(names).upper()} must be set together")
        return self
