import pytest
from websockets import InvalidStatus
from websockets.asyncio.client import connect

from tests.support.clients import get_refusal


@pytest.fixture
async def guarded_relay(start_relay):
    return await start_relay(allowed_hosts="127.0.0.1, LocalHost")


@pytest.mark.parametrize(
    "headers", [{}, {"Host": "localhost:5173", "Origin": "http://localhost:5173"}]
)
async def test_request_from_an_allowed_host_is_served(guarded_relay, headers):
    assert (await guarded_relay.client.get("/health", headers=headers)).status_code == 200


@pytest.mark.parametrize(
    "headers",
    [
        {"Host": "rebound.example.com"},
        {"Host": "[malformed"},
        {"Origin": "https://example.com"},
        {"Origin": "null"},
        {"Host": "localhost:8000", "Origin": "http://localhost:3000"},
    ],
)
async def test_other_host_or_origin_is_refused(guarded_relay, headers):
    response = await guarded_relay.client.get("/health", headers=headers)
    assert get_refusal(response) == (403, "forbidden")


async def test_socket_from_another_origin_is_refused(guarded_relay, phone):
    url = f"{guarded_relay.ws_url}?token={phone.access_token}"
    with pytest.raises(InvalidStatus, match="403"):
        await connect(url, origin="https://example.com", proxy=None)
