"""Signed-in phones and computers, created through the HTTP API."""

from dataclasses import dataclass
from functools import partialmethod
from uuid import uuid4

import httpx

PASSWORD = "correct horse battery"


@dataclass
class Client:
    """Sends requests with one session's access token."""

    http: httpx.AsyncClient
    email: str | None
    account_id: str
    access_token: str
    refresh_token: str

    async def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return await self.http.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


@dataclass
class ComputerClient(Client):
    computer_id: str


def create_email():
    return f"{uuid4().hex}@example.com"


def create_computer_identity(**overrides):
    identity = {"installationId": str(uuid4()), "name": "Desk", "os": "linux"}
    return identity | {"agentVersion": "1.0.0"} | overrides


def create_client(relay, response, email=None):
    tokens = response.raise_for_status().json()
    return Client(
        relay.client, email, tokens["accountId"], tokens["accessToken"], tokens["refreshToken"]
    )


async def sign_up(relay, **fields):
    body = {"email": create_email(), "password": PASSWORD} | fields
    return create_client(relay, await relay.client.post("/auth/signup", json=body), body["email"])


async def log_in(relay, phone, **fields):
    """Opens another session in the account of `phone`."""
    body = {"email": phone.email, "password": PASSWORD} | fields
    return create_client(relay, await relay.client.post("/auth/login", json=body), phone.email)


async def sign_in_computer(relay, phone, **identity):
    """Adds a computer to the account of `phone`. Keyword arguments override its identity."""
    earlier_ids = await list_computer_ids(phone)
    client = await log_in(relay, phone, computer=create_computer_identity(**identity))
    [computer_id] = await list_computer_ids(phone) - earlier_ids
    return ComputerClient(**vars(client), computer_id=computer_id)


async def list_computer_ids(phone):
    response = await phone.get("/computers")
    return {computer["id"] for computer in response.raise_for_status().json()}


def get_refusal(response):
    """Returns the status and the error code, which is None for a success."""
    return response.status_code, response.json()["code"] if response.is_error else None
