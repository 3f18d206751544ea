"""The formats of access and refresh tokens, and the hashes under which secrets are stored."""

import hashlib
import hmac
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.settings import Settings

AUDIENCE = "roamtab-relay"
SECRET_BYTE_COUNT = 32


@dataclass(frozen=True)
class AccessClaims:
    account_id: UUID
    session_id: UUID


def generate_secret() -> str:
    return secrets.token_hex(SECRET_BYTE_COUNT)


def hash_secret(secret: str) -> bytes:
    """For secrets with too much entropy to guess; short codes need `compute_keyed_hash`."""
    return hashlib.sha256(secret.encode()).digest()


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> bytes:
    """Returns an HMAC under a key that is derived from JWT_SECRET for `purpose` alone."""
    key = hmac.digest(settings.jwt_secret.get_secret_value().encode(), purpose.encode(), "sha256")
    return hmac.digest(key, value.encode(), "sha256")


def get_signing_key(settings: Settings) -> jwt.Key:
    """The key is bound to HS256, so a token cannot choose another algorithm."""
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), "HS256")


def create_access_token(settings: Settings, account_id: UUID, session_id: UUID) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_lifetime_seconds)
    claims = {
        "aud": AUDIENCE,
        "sub": str(account_id),
        "sid": str(session_id),
        "exp": expires_at,
        "jti": secrets.token_hex(8),
    }
    return jwt.encode(claims, get_signing_key(settings))


def verify_access_token(
    settings: Settings, access_token: str, *, is_expired_allowed: bool = False
) -> AccessClaims:
    """Raises `unauthorized` if it is invalid or expired. Its session may still have ended."""
    try:
        claims = jwt.decode(
            access_token,
            get_signing_key(settings),
            audience=AUDIENCE,
            options={"require": ["exp", "sub", "sid"], "verify_exp": not is_expired_allowed},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED) from error
    return AccessClaims(UUID(claims["sub"]), UUID(claims["sid"]))


def create_refresh_token() -> str:
    """Returns `family.secret`.

    The family stays the same across rotations. It finds the session of a token of any age, so
    reuse is detected without a row for each old token.
    """
    return f"{generate_secret()}.{generate_secret()}"


def get_refresh_family(refresh_token: str) -> str:
    return refresh_token.partition(".")[0]


def derive_successor(settings: Settings, refresh_token: str, rotation_id: str | None) -> str:
    """Returns the next token: the same one for the same `rotation_id`, else a random one."""
    rotation = f"{refresh_token} {rotation_id or generate_secret()}"
    secret = compute_keyed_hash(settings, "refresh-token", rotation).hex()
    return f"{get_refresh_family(refresh_token)}.{secret}"
