"""Every HTTP route keeps accounts apart, and keeps computers from acting as phones."""

from dataclasses import dataclass

import pytest
from fastapi.routing import iter_route_contexts

from roamtab_relay.app import create_routed_app
from tests.support.accounts import create_populated_account
from tests.support.clients import get_refusal
from tests.support.databases import dump_rows


@dataclass(frozen=True)
class Request:
    path: str
    body: dict | None = None


# From the router, because the OpenAPI document omits sockets and hidden routes.
ROUTES = {
    f"{method} {route.original_route.path}"
    for route in iter_route_contexts(create_routed_app().routes)
    for method in route.methods or ["WEBSOCKET"]
}

# tests/realtime/test_isolation.py covers the socket. The others serve no account's data.
ROUTES_OUTSIDE_THE_API = {"WEBSOCKET /ws", "GET /health", "GET /ready", "GET /metrics"}

# These take a password, a token or a code instead of a session. tests/auth covers them.
PUBLIC_ROUTES = {
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/apple",
    "POST /auth/refresh",
    "POST /auth/reset",
    "POST /auth/reset/confirm",
    "POST /auth/device/code",
    "POST /auth/device/token",
}
DIRECTORY = {"label": "Changed", "path": "/"}

# Each function takes an account, and returns a request that names one of its rows.
REQUESTS_WITH_IDS = {
    "POST /auth/device/lookup": lambda owner: Request(
        "/auth/device/lookup", {"userCode": owner.user_code}
    ),
    "POST /auth/device/approve": lambda owner: Request(
        "/auth/device/approve", {"userCode": owner.user_code}
    ),
    "DELETE /sessions/{session_id}": lambda owner: Request(f"/sessions/{owner.session_id}"),
    "PATCH /computers/{computer_id}": lambda owner: Request(
        f"/computers/{owner.computer.computer_id}", {"name": "Changed"}
    ),
    "DELETE /computers/{computer_id}": lambda owner: Request(
        f"/computers/{owner.computer.computer_id}"
    ),
    "PATCH /tabs/{tab_id}": lambda owner: Request(f"/tabs/{owner.tab_id}", {"isMuted": True}),
    "POST /saved-directories": lambda owner: Request(
        "/saved-directories", DIRECTORY | {"computerId": owner.computer.computer_id}
    ),
    "PUT /saved-directories/order": lambda owner: Request(
        "/saved-directories/order", {"ids": [owner.directory_id]}
    ),
    "PUT /saved-directories/{directory_id}": lambda owner: Request(
        f"/saved-directories/{owner.directory_id}", DIRECTORY
    ),
    "DELETE /saved-directories/{directory_id}": lambda owner: Request(
        f"/saved-directories/{owner.directory_id}"
    ),
}
BODIES_WITHOUT_IDS = {
    "GET /account": None,
    "DELETE /account": None,
    "GET /sessions": None,
    "GET /computers": None,
    "GET /tabs": None,
    "GET /saved-directories": None,
    "POST /push/token": {"token": "ab" * 32},
    "DELETE /push/token": None,
    "POST /auth/logout": None,
}
PROTECTED_ROUTES = [*REQUESTS_WITH_IDS, *BODIES_WITHOUT_IDS]


@pytest.fixture
async def owner(relay, database):
    return await create_populated_account(relay, database)


@pytest.fixture
def read_owner_rows(owner, database_url):
    async def read_rows():
        rows = (await dump_rows(database_url)).splitlines()
        return {row for row in rows if any(identifier in row for identifier in owner.identifiers)}

    return read_rows


def send_request(client, route, owner):
    method, path = route.split()
    if route in BODIES_WITHOUT_IDS:
        return client.request(method, path, json=BODIES_WITHOUT_IDS[route])
    request = REQUESTS_WITH_IDS[route](owner)
    return client.request(method, request.path, json=request.body)


def test_every_route_has_a_case():
    assert {*PUBLIC_ROUTES, *PROTECTED_ROUTES, *ROUTES_OUTSIDE_THE_API} == ROUTES


@pytest.mark.parametrize("route", REQUESTS_WITH_IDS)
async def test_route_refuses_another_accounts_id(route, owner, phone, read_owner_rows):
    earlier_rows = await read_owner_rows()
    response = await send_request(phone, route, owner)
    assert get_refusal(response) in [(404, "not_found"), (400, "invalid_user_code")]
    assert await read_owner_rows() == earlier_rows
    # The same request succeeds for the owner, so the account was the only cause.
    assert (await send_request(owner.phone, route, owner)).is_success


@pytest.mark.parametrize("route", BODIES_WITHOUT_IDS)
async def test_route_neither_shows_nor_changes_another_account(
    route, owner, phone, read_owner_rows
):
    earlier_rows = await read_owner_rows()
    response = await send_request(phone, route, owner)
    assert response.is_success
    assert [identifier for identifier in owner.identifiers if identifier in response.text] == []
    assert await read_owner_rows() == earlier_rows


async def test_directory_cannot_move_to_another_accounts_computer(owner, phone):
    directory = (await phone.post("/saved-directories", json=DIRECTORY)).json()
    body = DIRECTORY | {"computerId": owner.computer.computer_id}
    response = await phone.put(f"/saved-directories/{directory['id']}", json=body)
    assert get_refusal(response) == (404, "not_found")


async def test_computers_token_can_only_sign_out(owner):
    routes = [route for route in PROTECTED_ROUTES if route != "POST /auth/logout"]
    refusals = {
        route: get_refusal(await send_request(owner.computer, route, owner)) for route in routes
    }
    assert refusals == dict.fromkeys(routes, (403, "forbidden"))


async def test_every_protected_route_refuses_a_request_without_a_token(relay, owner):
    refusals = {
        route: get_refusal(await send_request(relay.client, route, owner))
        for route in PROTECTED_ROUTES
    }
    assert refusals == dict.fromkeys(PROTECTED_ROUTES, (401, "unauthorized"))


async def test_every_protected_route_refuses_an_ended_session(owner):
    await owner.phone.post("/auth/logout")
    refusals = {
        route: get_refusal(await send_request(owner.phone, route, owner))
        for route in PROTECTED_ROUTES
    }
    assert refusals == dict.fromkeys(PROTECTED_ROUTES, (401, "unauthorized"))
