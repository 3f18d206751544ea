"""Calls Apple's identity service: verifies a sign-in, and revokes its grant."""

import base64
import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

import httpx
import jwt
import structlog
from cryptography.fernet import Fernet, InvalidToken
from pydantic import BaseModel

from roamtab_relay.auth.schemas import AppleLoginRequest, normalize_email
from roamtab_relay.auth.tokens import compute_keyed_hash
from roamtab_relay.context import RelayContext
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.settings import Settings

logger = structlog.get_logger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLOCK_LEEWAY = timedelta(minutes=1)


class Grant(BaseModel):
    id_token: str
    refresh_token: str


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    email: str | None
    encrypted_grant: bytes


async def verify_login(context: RelayContext, request: AppleLoginRequest) -> AppleIdentity:
    settings = context.settings
    if settings.apple_client_id is None:
        raise ApiError(ErrorCode.APPLE_NOT_CONFIGURED)
    try:
        keys = await fetch_keys(context)
        claims = decode_identity_token(settings, keys, request.identity_token)
        # The app's library sends Apple the digest, so only the app knows the nonce itself.
        if claims.get("nonce") != hashlib.sha256(request.nonce.encode()).hexdigest():
            raise ApiError(ErrorCode.INVALID_APPLE_TOKEN)
        # The code works once, which also stops a replay of the identity token.
        grant = await exchange_code(context, request.authorization_code)
        if decode_identity_token(settings, keys, grant.id_token)["sub"] != claims["sub"]:
            raise ApiError(ErrorCode.INVALID_APPLE_TOKEN)
    # The last two are a response that is not the expected JSON, such as a maintenance page.
    except (httpx.HTTPError, jwt.PyJWKSetError, ValueError) as error:
        logger.warning("apple_unavailable", error_type=type(error).__name__)
        raise ApiError(ErrorCode.APPLE_UNAVAILABLE) from error

    # Apple sends this claim as a boolean or as a string.
    has_verified_email = "email" in claims and claims.get("email_verified") in (True, "true")
    return AppleIdentity(
        subject=claims["sub"],
        email=normalize_email(claims["email"]) if has_verified_email else None,
        encrypted_grant=create_cipher(settings).encrypt(grant.refresh_token.encode()),
    )


async def revoke_grant(context: RelayContext, encrypted_grant: bytes) -> bool:
    """Returns whether Apple confirmed the revocation."""
    try:
        refresh_token = create_cipher(context.settings).decrypt(encrypted_grant).decode()
        response = await post_form(
            context, "/auth/revoke", token=refresh_token, token_type_hint="refresh_token"
        )
        response.raise_for_status()
    except (httpx.HTTPError, InvalidToken, ApiError) as error:
        logger.warning("apple_revocation_failed", error_type=type(error).__name__)
        return False
    return True


async def fetch_keys(context: RelayContext) -> jwt.PyJWKSet:
    """Uncached: a sign-in calls Apple anyway, and a rotated key then needs no handling."""
    response = await context.http_client.get(build_url(context.settings, "/auth/keys"))
    return jwt.PyJWKSet.from_json(response.raise_for_status().text)


def decode_identity_token(settings: Settings, keys: jwt.PyJWKSet, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            keys[jwt.get_unverified_header(token)["kid"]],
            algorithms=["RS256"],
            issuer=APPLE_ISSUER,
            audience=settings.apple_client_id,
            leeway=CLOCK_LEEWAY,
            options={"require": ["exp", "sub"]},
        )
    except (jwt.InvalidTokenError, KeyError) as error:
        raise ApiError(ErrorCode.INVALID_APPLE_TOKEN) from error


async def exchange_code(context: RelayContext, authorization_code: str) -> Grant:
    response = await post_form(
        context, "/auth/token", grant_type="authorization_code", code=authorization_code
    )
    if response.status_code == httpx.codes.BAD_REQUEST:
        if response.json().get("error") == "invalid_client":
            logger.error("apple_settings_refused")
            raise ApiError(ErrorCode.APPLE_NOT_CONFIGURED)
        raise ApiError(ErrorCode.INVALID_APPLE_TOKEN)
    return Grant.model_validate_json(response.raise_for_status().content)


async def post_form(context: RelayContext, path: str, **fields: str) -> httpx.Response:
    settings = context.settings
    client = {"client_id": settings.apple_client_id, "client_secret": sign_client_secret(settings)}
    return await context.http_client.post(build_url(settings, path), data=client | fields)


def build_url(settings: Settings, path: str) -> str:
    return str(settings.apple_base_url).rstrip("/") + path


def sign_client_secret(settings: Settings) -> str:
    if settings.apple_private_key_file is None:
        raise ApiError(ErrorCode.APPLE_NOT_CONFIGURED)
    now = datetime.now(UTC)
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    private_key = jwt.Key.load(settings.apple_private_key_file.read_bytes(), "ES256")
    return jwt.encode(claims, private_key, headers={"kid": settings.apple_key_id})


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(compute_keyed_hash(settings, "apple-grant", "key")))
