import asyncio
import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from roamtab_relay.auth.models import DeviceAuthorization
from roamtab_relay.auth.tokens import hash_secret
from tests.support.clients import create_client, create_computer_identity, get_refusal, sign_up


@pytest.fixture
async def codes(relay):
    body = {"computer": create_computer_identity(name="Studio", os="macos")}
    return (await relay.client.post("/auth/device/code", json=body)).json()


@pytest.fixture
def poll_token(relay, codes):
    return lambda: relay.client.post("/auth/device/token", json={"deviceCode": codes["deviceCode"]})


@pytest.fixture
def update_authorization(database, codes):
    async def update_row(**values):
        code_hash = hash_secret(codes["deviceCode"])
        statement = update(DeviceAuthorization).filter_by(device_code_hash=code_hash)
        await database.execute(statement.values(**values))
        await database.commit()

    return update_row


def approve_code(phone, codes):
    return phone.post("/auth/device/approve", json={"userCode": codes["userCode"]})


async def test_user_code_is_two_groups_of_four_letters(codes):
    assert re.fullmatch("[B-Z]{4}-[B-Z]{4}", codes["userCode"])


async def test_approval_signs_the_computer_in_to_the_account(relay, phone, codes, poll_token):
    await approve_code(phone, codes)
    assert create_client(relay, await poll_token()).account_id == phone.account_id
    assert [computer["name"] for computer in (await phone.get("/computers")).json()] == ["Studio"]


async def test_approved_computer_cannot_act_as_a_phone(relay, phone, codes, poll_token):
    await approve_code(phone, codes)
    computer = create_client(relay, await poll_token())
    assert get_refusal(await computer.get("/account")) == (403, "forbidden")


@pytest.mark.parametrize(
    "reformat", [str, str.lower, " {} ".format, lambda code: code.replace("-", " \u2013 ")]
)
async def test_lookup_names_the_computer_however_the_code_is_typed(phone, codes, reformat):
    body = {"userCode": reformat(codes["userCode"])}
    response = await phone.post("/auth/device/lookup", json=body)
    assert response.json() == {"name": "Studio", "os": "macos"}


async def test_lookup_does_not_approve(phone, codes, poll_token):
    await phone.post("/auth/device/lookup", json={"userCode": codes["userCode"]})
    assert get_refusal(await poll_token()) == (400, "authorization_pending")


async def test_unknown_user_code_is_refused(phone):
    response = await approve_code(phone, {"userCode": "AAAA-AAAA"})
    assert get_refusal(response) == (400, "invalid_user_code")


async def test_early_poll_is_told_to_slow_down(poll_token, update_authorization):
    await update_authorization(last_polled_at=datetime.now(UTC) + timedelta(minutes=5))
    assert get_refusal(await poll_token()) == (400, "slow_down")


async def test_poll_at_the_interval_is_not_slowed(codes, poll_token, update_authorization):
    interval = timedelta(seconds=codes["intervalSeconds"])
    await update_authorization(last_polled_at=datetime.now(UTC) - interval)
    assert get_refusal(await poll_token()) == (400, "authorization_pending")


async def test_expired_code_is_refused_on_both_sides(
    phone, codes, poll_token, update_authorization
):
    await update_authorization(expires_at=datetime.now(UTC))
    assert get_refusal(await approve_code(phone, codes)) == (400, "invalid_user_code")
    assert get_refusal(await poll_token()) == (400, "expired_token")


async def test_device_code_works_once(phone, codes, poll_token):
    await approve_code(phone, codes)
    responses = await asyncio.gather(poll_token(), poll_token())
    assert sorted(map(get_refusal, responses)) == [(200, None), (400, "expired_token")]


async def test_approval_can_be_retried(phone, codes):
    await approve_code(phone, codes)
    assert (await approve_code(phone, codes)).status_code == 204


async def test_another_account_cannot_take_over_an_approved_code(relay, phone, codes, poll_token):
    await approve_code(phone, codes)
    assert (await approve_code(await sign_up(relay), codes)).status_code == 400
    assert (await poll_token()).json()["accountId"] == phone.account_id


async def test_approval_ends_with_the_phones_session(phone, codes, poll_token):
    await approve_code(phone, codes)
    await phone.post("/auth/logout")
    assert get_refusal(await poll_token()) == (400, "expired_token")
