"""A stand-in for Apple's identity service, written from its REST API's documentation."""

import hashlib
import secrets
import time
from contextlib import asynccontextmanager
from urllib.parse import parse_qsl

import jwt
import uvicorn
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from tests.support.clients import create_email
from tests.support.relays import run_embedded_server

ISSUER = "https://appleid.apple.com"
CLIENT_ID = "app.roamtab"
TEAM_ID = "TEAM123456"
CLIENT_KEY_ID = "KEY1234567"
SIGNING_KEY_ID = "signing-key"


def generate_signing_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeApple:
    def __init__(self):
        self.forced_response = None
        """When set, it answers every request."""
        self.relay_settings = {}
        self.client_key = ec.generate_private_key(ec.SECP256R1())
        self.subjects_by_grant = {}
        self._signing_key = generate_signing_key()
        self._subjects_by_code = {}

    def create_credential(self, signing_key=None, **claims):
        """Returns what the phone posts to /auth/apple. Keyword arguments override claims."""
        nonce, code = secrets.token_hex(), secrets.token_hex()
        claims = {
            "sub": secrets.token_hex(),
            "email": create_email(),
            "email_verified": True,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        } | claims
        self._subjects_by_code[code] = claims["sub"]
        identity_token = self._sign_token(claims, signing_key)
        return {"identityToken": identity_token, "authorizationCode": code, "nonce": nonce}

    def has_grant(self, subject):
        return subject in self.subjects_by_grant.values()

    def create_app(self):
        app = FastAPI()
        app.get("/auth/keys")(self._list_keys)
        app.post("/auth/token")(self._exchange_code)
        app.post("/auth/revoke")(self._revoke_grant)

        @app.middleware("http")
        async def apply_forced_response(request, call_next):
            return self.forced_response or await call_next(request)

        return app

    def _sign_token(self, claims, signing_key=None):
        defaults = {"iss": ISSUER, "aud": CLIENT_ID, "exp": int(time.time()) + 600}
        key = jwt.Key.load(signing_key or self._signing_key, "RS256")
        return jwt.encode(defaults | claims, key, headers={"kid": SIGNING_KEY_ID})

    async def _list_keys(self):
        key = jwt.algorithms.RSAAlgorithm.to_jwk(self._signing_key.public_key(), as_dict=True)
        return {"keys": [key | {"kid": SIGNING_KEY_ID, "use": "sig", "alg": "RS256"}]}

    async def _exchange_code(self, request: Request):
        try:
            form = await self._read_form(request)
        except jwt.InvalidTokenError:
            return JSONResponse({"error": "invalid_client"}, status_code=400)
        subject = self._subjects_by_code.pop(form["code"], None)
        if subject is None or form["grant_type"] != "authorization_code":
            return JSONResponse({"error": "invalid_grant"}, status_code=400)
        grant = secrets.token_hex()
        self.subjects_by_grant[grant] = subject
        return {"refresh_token": grant, "id_token": self._sign_token({"sub": subject})}

    async def _revoke_grant(self, request: Request):
        form = await self._read_form(request)
        self.subjects_by_grant.pop(form["token"], None)
        return Response()

    async def _read_form(self, request):
        form = dict(parse_qsl((await request.body()).decode()))
        assert form["client_id"] == CLIENT_ID
        assert jwt.get_unverified_header(form["client_secret"])["kid"] == CLIENT_KEY_ID
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(self.client_key.public_key(), "ES256"),
            audience=ISSUER,
            issuer=TEAM_ID,
            subject=CLIENT_ID,
        )
        return form


@asynccontextmanager
async def run_fake_apple(key_directory):
    apple = FakeApple()
    key_path = key_directory / "AuthKey.p8"
    key_path.write_bytes(
        apple.client_key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
    )
    async with run_embedded_server(uvicorn.Config(apple.create_app(), log_config=None)) as server:
        apple.relay_settings = {
            "apple_base_url": f"http://127.0.0.1:{server.port}",
            "apple_client_id": CLIENT_ID,
            "apple_team_id": TEAM_ID,
            "apple_key_id": CLIENT_KEY_ID,
            "apple_private_key_file": key_path,
        }
        yield apple
