from uuid import uuid4

import pytest

from roamtab_relay.computers import service
from tests.support.clients import (
    PASSWORD,
    create_computer_identity,
    get_refusal,
    log_in,
    sign_in_computer,
)


async def test_a_new_account_has_no_computers(phone):
    assert (await phone.get("/computers")).json() == []


async def test_a_computer_is_offline_until_its_agent_connects(relay, phone):
    await sign_in_computer(relay, phone)

    [computer] = (await phone.get("/computers")).json()
    assert (computer["name"], computer["os"], computer["online"]) == ("Desk", "linux", False)


async def test_a_computer_on_any_process_is_listed_as_online(pair):
    await pair.phone_socket.close()

    assert (await pair.phone.get("/computers")).json()[0]["online"]


async def test_computers_are_sorted_by_name_in_any_letter_case(relay, phone):
    for name in ("beta", "Gamma", "Alpha"):
        await sign_in_computer(relay, phone, name=name)

    computers = (await phone.get("/computers")).json()
    assert [computer["name"] for computer in computers] == ["Alpha", "beta", "Gamma"]


async def test_a_rename_reaches_the_agent_and_the_phone(pair):
    path = f"/computers/{pair.computer.computer_id}"

    response = await pair.phone.patch(path, json={"name": " 书房 "})

    assert response.json()["name"] == "书房"
    assert await pair.agent_socket.receive_message() == {"type": "renamed", "computerName": "书房"}
    assert (await pair.phone_socket.wait_for_message("computers"))["computers"][0]["name"] == "书房"


@pytest.mark.parametrize("name", ["", "  ", "a\x00", "a\x9b2J", "x" * 256])
async def test_an_unusable_name_is_refused(relay, phone, name):
    computer = await sign_in_computer(relay, phone)

    response = await phone.patch(f"/computers/{computer.computer_id}", json={"name": name})

    assert get_refusal(response) == (422, "invalid_request")


async def test_signing_in_again_keeps_the_computer_and_its_new_name(relay, phone):
    installation_id = str(uuid4())
    computer = await sign_in_computer(relay, phone, installationId=installation_id)
    await phone.patch(f"/computers/{computer.computer_id}", json={"name": "Studio"})

    await log_in(relay, phone, computer=create_computer_identity(installationId=installation_id))

    [record] = (await phone.get("/computers")).json()
    assert (record["id"], record["name"]) == (computer.computer_id, "Studio")


async def test_a_removed_computer_leaves_the_lists(pair):
    await pair.phone.delete(f"/computers/{pair.computer.computer_id}")

    await pair.phone_socket.wait_for_message(
        "computers", lambda message: message["computers"] == []
    )
    assert (await pair.phone.get("/tabs")).json() == []


async def test_a_computer_past_the_accounts_limit_is_refused(relay, phone, monkeypatch):
    monkeypatch.setattr(service, "MAX_COMPUTERS_PER_ACCOUNT", 1)
    await sign_in_computer(relay, phone)
    body = {"email": phone.email, "password": PASSWORD, "computer": create_computer_identity()}

    response = await relay.client.post("/auth/login", json=body)

    assert get_refusal(response) == (409, "computer_limit_reached")
