import asyncio

from tests.support.accounts import create_populated_account
from tests.support.clients import PASSWORD, create_computer_identity, get_refusal, sign_up
from tests.support.databases import dump_rows


async def test_deletion_removes_every_row_of_the_account(relay, database, database_url):
    account = await create_populated_account(relay, database)
    rows = await dump_rows(database_url)
    assert [identifier for identifier in account.identifiers if identifier not in rows] == []

    assert (await account.phone.delete("/account")).status_code == 204
    rows = await dump_rows(database_url)
    assert [identifier for identifier in account.identifiers if identifier in rows] == []


async def test_deletion_ends_every_session(relay, database):
    account = await create_populated_account(relay, database)
    await account.phone.delete("/account")
    assert (await account.phone.get("/account")).status_code == 401
    assert (await account.computer.post("/auth/logout")).status_code == 401


async def test_login_fails_after_deletion(relay, phone):
    await phone.delete("/account")
    body = {"email": phone.email, "password": PASSWORD}
    response = await relay.client.post("/auth/login", json=body)
    assert get_refusal(response) == (401, "invalid_credentials")


async def test_address_is_free_after_deletion(relay, phone):
    await phone.delete("/account")
    assert (await sign_up(relay, email=phone.email)).account_id != phone.account_id


async def test_requests_that_race_with_deletion_leave_no_row_and_no_server_error(
    relay, phone, database_url
):
    login = {"email": phone.email, "password": PASSWORD, "computer": create_computer_identity()}
    responses = await asyncio.gather(
        relay.client.post("/auth/login", json=login),
        phone.post("/saved-directories", json={"label": "Home", "path": "~"}),
        phone.delete("/account"),
        phone.delete("/account"),
        phone.post("/push/token", json={"token": "ab" * 32}),
        relay.client.post("/auth/refresh", json={"refreshToken": phone.refresh_token}),
    )
    assert [response.text for response in responses if response.is_server_error] == []
    assert phone.account_id not in await dump_rows(database_url)
