import asyncio
import json
import unicodedata

import pytest

from roamtab_relay.accounts.models import Account
from tests.support.clients import (
    PASSWORD,
    create_computer_identity,
    create_email,
    get_refusal,
    list_computer_ids,
    log_in,
    sign_up,
)


def post_login(relay, email, password=PASSWORD):
    return relay.client.post("/auth/login", json={"email": email, "password": password})


def post_signup(relay, email, password=PASSWORD):
    return relay.client.post("/auth/signup", json={"email": email, "password": password})


async def test_signup_opens_a_session_of_the_new_account(phone):
    account = (await phone.get("/account")).json()
    assert (account["id"], account["email"]) == (phone.account_id, phone.email)


async def test_login_opens_a_session_of_the_same_account(relay, phone):
    assert (await log_in(relay, phone)).account_id == phone.account_id


@pytest.mark.parametrize(
    "reformat",
    [
        str.upper,
        " {}\t\r\n".format,
        lambda email: email.replace("example", "\uff45xample"),
        lambda email: email.replace("@", "\uff20").replace(".", "\u3002"),
        "\u202a{}\u202c\u200b".format,
    ],
)
async def test_email_matches_however_it_is_typed_or_pasted(relay, phone, reformat):
    response = await post_login(relay, reformat(phone.email))
    assert response.json()["accountId"] == phone.account_id


async def test_signup_accepts_an_address_in_any_script(relay):
    phone = await sign_up(relay, email=f"用户{create_email()}")
    assert (await log_in(relay, phone)).account_id == phone.account_id


async def test_password_matches_regardless_of_unicode_composition(relay):
    phone = await sign_up(relay, password=unicodedata.normalize("NFC", "pässwörter"))
    response = await post_login(relay, phone.email, unicodedata.normalize("NFD", "pässwörter"))
    assert response.status_code == 200


async def test_signup_refuses_a_taken_address_in_another_case(relay, phone):
    assert get_refusal(await post_signup(relay, phone.email.upper())) == (409, "email_taken")


async def test_concurrent_signups_create_one_account(relay):
    email = create_email()
    responses = await asyncio.gather(*(post_signup(relay, email) for _ in range(4)))
    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    "email", ["", "name", "name@host", "a..b@example.com", "a b@example.com", "a\0@example.com"]
)
async def test_signup_names_a_malformed_address(relay, email):
    response = await post_signup(relay, email)
    assert get_refusal(response) == (422, "invalid_request")
    assert response.json()["message"].startswith("Check the email.")


async def test_signup_refuses_a_short_password_without_repeating_it(relay):
    response = await post_signup(relay, create_email(), "hunter2")
    assert "at least 8 characters" in response.json()["message"]
    assert "hunter2" not in response.text


async def test_wrong_password_and_unknown_address_get_the_same_refusal(relay, phone):
    wrong_password = await post_login(relay, phone.email, "not the password")
    unknown_address = await post_login(relay, create_email())
    assert get_refusal(wrong_password) == (401, "invalid_credentials")
    assert wrong_password.json() == unknown_address.json()


async def test_password_is_stored_as_argon2id(relay, database, monkeypatch):
    # Restores the cost that `use_cheap_password_hashes` lowered.
    monkeypatch.undo()
    account = await database.get(Account, (await sign_up(relay)).account_id)
    assert account.password_hash.startswith("$argon2id$v=19$m=19456,t=2,p=1$")


async def test_unstorable_device_name_is_repaired(relay):
    body = {"email": create_email(), "password": PASSWORD, "deviceName": "a\0b\ud800" + "c" * 200}
    response = await relay.client.post(
        "/auth/signup", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )
    headers = {"Authorization": f"Bearer {response.json()['accessToken']}"}
    [session] = (await relay.client.get("/sessions", headers=headers)).json()
    assert session["deviceName"] == "a\ufffdb\ufffd" + "c" * 96


async def test_same_installation_signs_the_same_computer_in_again(relay, phone):
    identity = create_computer_identity()
    await asyncio.gather(*(log_in(relay, phone, computer=identity) for _ in range(3)))
    assert len(await list_computer_ids(phone)) == 1


async def test_computer_that_signs_in_again_loses_its_earlier_session(relay, phone):
    identity = create_computer_identity()
    earlier = await log_in(relay, phone, computer=identity)
    await log_in(relay, phone, computer=identity)
    assert get_refusal(await earlier.post("/auth/logout")) == (401, "unauthorized")
