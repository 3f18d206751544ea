import asyncio

import pytest

from roamtab_relay import rate_limits
from roamtab_relay.auth import limits
from roamtab_relay.errors import ApiError
from tests.support.clients import PASSWORD, create_email, get_refusal, log_in
from tests.support.rate_limits import exhaust_limit, get_allowance

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
async def limited_relay(start_relay, mailbox):
    return await start_relay(rate_limit_multiplier=1, **mailbox.relay_settings)


def post_login(relay, email, client_address, password=PASSWORD):
    body = {"email": email, "password": password}
    return relay.client.post("/auth/login", json=body, headers={"X-Forwarded-For": client_address})


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/auth/signup", limits.SIGNUP_BY_ADDRESS),
        ("/auth/login", limits.LOGIN_BY_ADDRESS),
        ("/auth/apple", limits.LOGIN_BY_ADDRESS),
        ("/auth/refresh", limits.REFRESH_BY_ADDRESS),
        ("/auth/reset", limits.RESET_BY_ADDRESS),
        ("/auth/reset/confirm", limits.RESET_BY_ADDRESS),
        ("/auth/device/code", limits.DEVICE_CODE_BY_ADDRESS),
        ("/auth/device/token", limits.DEVICE_POLL_BY_ADDRESS),
    ],
)
async def test_public_route_is_limited_by_address(limited_relay, path, limit):
    await exhaust_limit(limited_relay, limit, "127.0.0.1")
    response = await limited_relay.client.post(path, json={})
    assert get_refusal(response) == RATE_LIMITED
    assert int(response.headers["Retry-After"]) > 0


async def test_password_guesses_lock_out_their_address_but_not_the_owner(limited_relay, phone):
    for _ in range(get_allowance(limits.LOGIN_BY_EMAIL_AND_ADDRESS)):
        await post_login(limited_relay, phone.email.upper(), "192.0.2.1", "a wrong guess")
    assert get_refusal(await post_login(limited_relay, phone.email, "192.0.2.1")) == RATE_LIMITED
    assert (await post_login(limited_relay, phone.email, "192.0.2.2")).status_code == 200


async def test_password_guesses_are_limited_across_addresses(limited_relay, phone):
    await exhaust_limit(limited_relay, limits.LOGIN_BY_EMAIL, phone.email)
    assert get_refusal(await post_login(limited_relay, phone.email, "192.0.2.9")) == RATE_LIMITED


async def test_ipv6_addresses_of_one_subscriber_share_a_limit(limited_relay):
    await exhaust_limit(limited_relay, limits.LOGIN_BY_ADDRESS, "2001:db8::/64")
    response = await post_login(limited_relay, create_email(), "2001:db8::1234")
    assert get_refusal(response) == RATE_LIMITED


async def test_untrusted_client_cannot_choose_its_address(start_relay):
    relay = await start_relay(rate_limit_multiplier=1, trusted_proxies="192.0.2.200")
    await exhaust_limit(relay, limits.LOGIN_BY_ADDRESS, "127.0.0.1")
    assert get_refusal(await post_login(relay, create_email(), "192.0.2.1")) == RATE_LIMITED


async def test_reset_mail_is_limited_for_an_unknown_address_too(limited_relay):
    body = {"email": create_email()}
    allowance = get_allowance(limits.RESET_MAIL_BY_EMAIL)
    responses = [
        await limited_relay.client.post("/auth/reset", json=body) for _ in range(allowance + 1)
    ]
    assert [response.status_code for response in responses] == [204] * allowance + [429]


@pytest.mark.parametrize("path", ["/auth/device/lookup", "/auth/device/approve"])
async def test_user_code_guesses_are_limited_by_account(limited_relay, phone, path):
    await exhaust_limit(limited_relay, limits.USER_CODE_BY_ACCOUNT, phone.account_id)
    client = await log_in(limited_relay, phone)
    assert get_refusal(await client.post(path, json={"userCode": "AAAA-AAAA"})) == RATE_LIMITED


async def test_signed_in_requests_are_limited_by_session(limited_relay, phone):
    client = await log_in(limited_relay, phone)
    session_id = (await client.get("/sessions")).json()[0]["id"]
    await exhaust_limit(limited_relay, limits.REQUESTS_BY_SESSION, session_id)
    assert get_refusal(await client.get("/account")) == RATE_LIMITED


async def test_relays_share_their_limits_through_redis(start_relay, redis_url):
    first, second = [
        await start_relay(rate_limit_multiplier=1, redis_url=redis_url) for _ in range(2)
    ]
    email = create_email()
    await exhaust_limit(first, limits.LOGIN_BY_EMAIL, email)
    assert get_refusal(await post_login(second, email, "192.0.2.1")) == RATE_LIMITED


async def test_burst_larger_than_the_redis_pool_is_counted_exactly(
    start_relay, redis_url, monkeypatch
):
    monkeypatch.setattr(rate_limits, "REDIS_TIMEOUT_SECONDS", 60)
    relay = await start_relay(rate_limit_multiplier=1, redis_url=redis_url)
    limiter, email = relay.app.state.context.rate_limiter, create_email()
    allowance = get_allowance(limits.LOGIN_BY_EMAIL)

    checks = [limiter.enforce_limit(limits.LOGIN_BY_EMAIL, email) for _ in range(3 * allowance)]
    errors = filter(None, await asyncio.gather(*checks, return_exceptions=True))

    assert [type(error) for error in errors] == [ApiError] * 2 * allowance
