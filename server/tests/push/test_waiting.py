import pytest

from tests.support.clients import log_in
from tests.support.sockets import create_tab


async def register_token(phone, token, **fields):
    (await phone.post("/push/token", json={"token": token} | fields)).raise_for_status()


async def add_phone(pair, token, **fields):
    phone = await log_in(pair.phone_relay, pair.phone)
    await register_token(phone, token, **fields)
    return phone


async def list_earlier_pushes(pair, gateway):
    """Returns what the gateway got before the notification of a tab that starts to wait now."""
    barrier_tab = create_tab()
    await pair.agent_socket.request_attention(barrier_tab)
    await gateway.wait_for_tab_pushes(barrier_tab["id"])
    return [push for push in gateway.notifications if push["data"]["tabId"] != barrier_tab["id"]]


async def test_a_phone_that_claims_gets_the_notification_on_its_socket(pair):
    await pair.agent_socket.request_attention(pair.tab)

    await pair.phone_socket.claim_offer()

    assert await pair.phone_socket.receive_message() == {
        "type": "notification",
        "kind": "waiting",
        "computerId": pair.computer.computer_id,
        "computerName": "Desk",
        "tabId": pair.tab_id,
        "directory": "~/shop",
    }


async def test_only_phones_that_did_not_claim_are_pushed(pair, gateway):
    await register_token(pair.phone, "claiming")
    await add_phone(pair, "suspended")

    await pair.agent_socket.request_attention(pair.tab)
    await pair.phone_socket.claim_offer()

    assert [push["tokens"] for push in await gateway.wait_for_tab_pushes(pair.tab_id)] == [
        ["suspended"]
    ]


async def test_a_prompt_that_was_answered_meanwhile_is_not_pushed(pair, gateway):
    await register_token(pair.phone, "token")

    await pair.agent_socket.request_attention(pair.tab)
    await pair.agent_socket.report_tab(pair.tab)

    assert await list_earlier_pushes(pair, gateway) == []


@pytest.mark.usefixtures("no_claim_delay")
class TestWithoutClaim:
    async def test_the_push_names_the_computer_and_the_directory(self, pair, gateway):
        await register_token(pair.phone, "token")

        await pair.agent_socket.request_attention(pair.tab)

        assert await gateway.wait_for_tab_pushes(pair.tab_id) == [
            {
                "tokens": ["token"],
                "platform": 1,
                "topic": "app.roamtab",
                "title": "Waiting for you",
                "message": "Desk · ~/shop",
                "sound": "default",
                "data": {"computerId": pair.computer.computer_id, "tabId": pair.tab_id},
            }
        ]

    async def test_the_push_is_in_the_tokens_language(self, pair, gateway):
        await register_token(pair.phone, "token", language="zh-Hans-CN")

        await pair.agent_socket.request_attention(pair.tab)

        [push] = await gateway.wait_for_tab_pushes(pair.tab_id)
        assert push["title"] == "等待你回复"

    async def test_a_late_claim_gets_nothing(self, pair, gateway):
        await register_token(pair.phone, "token")
        await pair.agent_socket.request_attention(pair.tab)
        await gateway.wait_for_tab_pushes(pair.tab_id)

        await pair.phone_socket.claim_offer()
        await pair.drain_agent()

        assert await pair.drain_phone() == []

    async def test_a_prompt_is_notified_once_across_reconnects(self, pair, gateway, sockets):
        await register_token(pair.phone, "token")
        attention = await pair.agent_socket.request_attention(pair.tab)
        await gateway.wait_for_tab_pushes(pair.tab_id)
        waiting_tab = pair.tab | {"state": "waiting"}

        pair.agent_socket = await sockets.connect_agent(
            pair.phone_relay, pair.computer, waiting_tab
        )
        await pair.agent_socket.send_message(attention)

        assert len(await list_earlier_pushes(pair, gateway)) == 1

    async def test_the_next_prompt_of_a_tab_is_notified(self, pair, gateway):
        await register_token(pair.phone, "token")
        await pair.agent_socket.request_attention(pair.tab)
        await gateway.wait_for_tab_pushes(pair.tab_id)

        await pair.agent_socket.request_attention(pair.tab)

        assert len(await gateway.wait_for_tab_pushes(pair.tab_id, count=2)) == 2

    async def test_a_muted_tab_is_not_notified(self, pair, gateway):
        await register_token(pair.phone, "token")
        await pair.phone.patch(f"/tabs/{pair.tab_id}", json={"isMuted": True})

        await pair.agent_socket.request_attention(pair.tab)

        assert await list_earlier_pushes(pair, gateway) == []

    async def test_deleted_and_signed_out_tokens_are_not_pushed(self, pair, gateway):
        await register_token(pair.phone, "kept")
        await (await add_phone(pair, "deleted")).delete("/push/token")
        await (await add_phone(pair, "signed out")).post("/auth/logout")

        await pair.agent_socket.request_attention(pair.tab)

        assert [push["tokens"] for push in await gateway.wait_for_tab_pushes(pair.tab_id)] == [
            ["kept"]
        ]

    async def test_a_device_that_signs_in_again_is_pushed_once(self, pair, gateway):
        await register_token(pair.phone, "token")
        await add_phone(pair, "token")

        await pair.agent_socket.request_attention(pair.tab)

        assert len(await gateway.wait_for_tab_pushes(pair.tab_id)) == 1

    async def test_a_gateway_failure_is_not_retried_and_stops_nothing(self, pair, gateway):
        await register_token(pair.phone, "token")
        gateway.status_code = 500

        await pair.agent_socket.request_attention(pair.tab)
        await gateway.wait_for_tab_pushes(pair.tab_id)

        assert len(await list_earlier_pushes(pair, gateway)) == 1
