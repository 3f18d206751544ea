from uuid import uuid4

import pytest
from fastapi import Response

from roamtab_relay.operations.cleanup import retry_apple_revocations
from tests.support.clients import PASSWORD, create_client, create_email, get_refusal
from tests.support.databases import dump_rows
from tests.support.fake_apple import generate_signing_key

INVALID_TOKEN = (401, "invalid_apple_token")


@pytest.fixture
def post_credential(relay):
    return lambda credential: relay.client.post("/auth/apple", json=credential)


@pytest.fixture
def log_in_with_apple(relay, apple, post_credential):
    async def log_in(**claims):
        return create_client(relay, await post_credential(apple.create_credential(**claims)))

    return log_in


async def test_account_is_identified_by_subject_even_if_its_address_changes(log_in_with_apple):
    subject = uuid4().hex
    first, second = await log_in_with_apple(sub=subject), await log_in_with_apple(sub=subject)
    assert first.account_id == second.account_id


@pytest.mark.parametrize(
    ("email_verified", "is_stored"),
    [(True, True), ("true", True), (False, False), ("false", False)],
)
async def test_only_a_verified_address_is_stored(log_in_with_apple, email_verified, is_stored):
    email = create_email()
    phone = await log_in_with_apple(email=email.upper(), email_verified=email_verified)
    assert (await phone.get("/account")).json()["email"] == (email if is_stored else None)


async def test_password_account_is_never_linked_by_address(apple, post_credential, phone):
    response = await post_credential(apple.create_credential(email=phone.email))
    assert get_refusal(response) == (409, "email_taken")


async def test_apple_account_has_no_password(relay, log_in_with_apple):
    email = create_email()
    await log_in_with_apple(email=email)
    response = await relay.client.post("/auth/login", json={"email": email, "password": PASSWORD})
    assert get_refusal(response) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    "claims", [{"iss": "https://example.com"}, {"aud": "other.app"}, {"exp": 1}, {"nonce": "other"}]
)
async def test_token_with_a_wrong_claim_is_refused(apple, post_credential, claims):
    assert get_refusal(await post_credential(apple.create_credential(**claims))) == INVALID_TOKEN


async def test_token_signed_with_another_key_is_refused(apple, post_credential):
    credential = apple.create_credential(signing_key=generate_signing_key())
    assert get_refusal(await post_credential(credential)) == INVALID_TOKEN


async def test_credential_works_once(apple, post_credential):
    credential = apple.create_credential()
    await post_credential(credential)
    assert get_refusal(await post_credential(credential)) == INVALID_TOKEN


async def test_code_of_another_user_is_refused(apple, post_credential):
    credential = apple.create_credential() | {
        "authorizationCode": apple.create_credential()["authorizationCode"]
    }
    assert get_refusal(await post_credential(credential)) == INVALID_TOKEN


@pytest.mark.parametrize(
    "response",
    [Response(status_code=503), Response("<html>Maintenance</html>"), Response("{}")],
    ids=["error status", "not JSON", "no keys"],
)
async def test_outage_at_apple_is_not_a_refusal_of_the_user(
    apple, post_credential, monkeypatch, response
):
    monkeypatch.setattr(apple, "forced_response", response)
    assert get_refusal(await post_credential(apple.create_credential())) == (
        503,
        "apple_unavailable",
    )


async def test_missing_apple_settings_are_reported(start_relay, apple):
    relay = await start_relay()
    response = await relay.client.post("/auth/apple", json=apple.create_credential())
    assert get_refusal(response) == (503, "apple_not_configured")


async def test_wrong_apple_settings_are_not_a_refusal_of_the_user(start_relay, apple):
    relay = await start_relay(**apple.relay_settings | {"apple_team_id": "OTHER12345"})
    response = await relay.client.post("/auth/apple", json=apple.create_credential())
    assert get_refusal(response) == (503, "apple_not_configured")


async def test_grant_is_stored_encrypted(apple, log_in_with_apple, database_url):
    await log_in_with_apple()
    grant = list(apple.subjects_by_grant)[-1]
    rows = await dump_rows(database_url)
    assert grant not in rows
    assert grant.encode().hex() not in rows


async def test_deletion_revokes_the_grant(apple, log_in_with_apple):
    subject = uuid4().hex
    phone = await log_in_with_apple(sub=subject)
    assert apple.has_grant(subject)
    await phone.delete("/account")
    assert not apple.has_grant(subject)


async def test_revocation_is_retried_after_an_outage(relay, apple, log_in_with_apple, monkeypatch):
    subject = uuid4().hex
    phone = await log_in_with_apple(sub=subject)
    monkeypatch.setattr(apple, "forced_response", Response(status_code=503))
    assert (await phone.delete("/account")).status_code == 204

    apple.forced_response = None
    await retry_apple_revocations(relay.app.state.context)
    assert not apple.has_grant(subject)
