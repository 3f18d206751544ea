import asyncio
import ssl
from datetime import UTC, datetime, timedelta

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from sqlalchemy import select, update
from structlog.testing import capture_logs

from roamtab_relay.auth.models import ResetCode
from tests.support.clients import (
    PASSWORD,
    create_client,
    create_email,
    get_refusal,
    log_in,
    sign_in_computer,
)
from tests.support.mail import run_mail_server
from tests.support.programs import reserve_port
from tests.support.waiting import wait_until

NEW_PASSWORD = "a different password"
INVALID_CODE = (400, "invalid_reset_code")


def post_reset(relay, email):
    return relay.client.post("/auth/reset", json={"email": email})


@pytest.fixture
def request_code(relay, phone, mailbox):
    async def request_and_read_code():
        (await post_reset(relay, phone.email)).raise_for_status()
        return await mailbox.take_code(phone.email)

    return request_and_read_code


@pytest.fixture
def confirm_code(relay, phone):
    def post_confirmation(code, email=phone.email):
        body = {"email": email, "code": code, "password": NEW_PASSWORD}
        return relay.client.post("/auth/reset/confirm", json=body)

    return post_confirmation


@pytest.fixture
def submit_wrong_codes(confirm_code):
    async def submit_guesses(code, guess_count):
        wrong_code = f"{(int(code) + 1) % 10**6:06d}"
        await asyncio.gather(*(confirm_code(wrong_code) for _ in range(guess_count)))

    return submit_guesses


@pytest.fixture
def wait_for_failure():
    with capture_logs() as entries:
        yield lambda: wait_until(lambda: any(entry["event"] == "mail_failed" for entry in entries))


async def backdate_codes(database, phone, age):
    statement = update(ResetCode).filter_by(account_id=phone.account_id)
    await database.execute(statement.values(expires_at=ResetCode.expires_at - age))
    await database.commit()


async def test_reset_replaces_the_password(relay, phone, request_code, confirm_code):
    await confirm_code(await request_code())
    old_login = await relay.client.post(
        "/auth/login", json={"email": phone.email, "password": PASSWORD}
    )
    assert get_refusal(old_login) == (401, "invalid_credentials")
    assert (await log_in(relay, phone, password=NEW_PASSWORD)).account_id == phone.account_id


async def test_reset_leaves_only_its_own_session(relay, phone, request_code, confirm_code):
    computer = await sign_in_computer(relay, phone)
    new_phone = create_client(relay, await confirm_code(await request_code()))
    assert (await phone.get("/account")).status_code == 401
    assert (await computer.post("/auth/logout")).status_code == 401
    assert len((await new_phone.get("/sessions")).json()) == 1


async def test_code_may_be_typed_with_spaces(request_code, confirm_code):
    code = await request_code()
    assert (await confirm_code(f" {code[:3]} {code[3:]}\n")).status_code == 200


async def test_code_works_once(request_code, confirm_code):
    code = await request_code()
    responses = await asyncio.gather(confirm_code(code), confirm_code(code))
    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_new_code_replaces_the_earlier_one(phone, database, request_code, confirm_code):
    await request_code()
    code = await request_code()
    live_codes = await database.scalars(
        select(ResetCode)
        .filter_by(account_id=phone.account_id)
        .where(ResetCode.expires_at > datetime.now(UTC))
    )
    assert len(live_codes.all()) == 1
    assert (await confirm_code(code)).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(12, 200), (15, 400)])
async def test_code_expires_after_15_minutes(
    phone, database, request_code, confirm_code, age_minutes, expected_status
):
    code = await request_code()
    await backdate_codes(database, phone, timedelta(minutes=age_minutes))
    assert (await confirm_code(code)).status_code == expected_status


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_stops_working_at_five_wrong_guesses(
    request_code, confirm_code, submit_wrong_codes, guess_count, expected_status
):
    code = await request_code()
    await submit_wrong_codes(code, guess_count)
    assert (await confirm_code(code)).status_code == expected_status


async def test_ten_wrong_guesses_pause_resets_for_a_day(
    relay, phone, database, mailbox, request_code, confirm_code, submit_wrong_codes
):
    for guess_count in (4, 4, 2):
        code = await request_code()
        await submit_wrong_codes(code, guess_count)
    assert get_refusal(await confirm_code(code)) == INVALID_CODE
    await post_reset(relay, phone.email)
    assert "Too many wrong reset codes" in await mailbox.take_text(phone.email)

    await backdate_codes(database, phone, timedelta(hours=25))
    assert (await confirm_code(await request_code())).status_code == 200


async def test_unknown_address_is_answered_like_a_known_one(relay, confirm_code):
    email = create_email()
    assert (await post_reset(relay, email)).status_code == 204
    assert get_refusal(await confirm_code("123456", email)) == INVALID_CODE


async def test_apple_account_is_told_how_to_sign_in(relay, apple, mailbox):
    email = create_email()
    await relay.client.post("/auth/apple", json=apple.create_credential(email=email))
    await post_reset(relay, email)
    assert "Sign in with Apple" in await mailbox.take_text(email)


async def test_missing_smtp_settings_are_reported(start_relay, phone):
    response = await post_reset(await start_relay(), phone.email)
    assert get_refusal(response) == (503, "reset_not_configured")


async def test_unreachable_smtp_server_is_logged_but_not_revealed(
    start_relay, phone, wait_for_failure
):
    relay = await start_relay(smtp_host="127.0.0.1", smtp_port=reserve_port())
    assert (await post_reset(relay, phone.email)).status_code == 204
    await wait_for_failure()


async def test_mail_is_not_sent_in_clear_text_by_default(
    start_relay, phone, mailbox, wait_for_failure
):
    relay = await start_relay(smtp_host="127.0.0.1", smtp_port=mailbox.relay_settings["smtp_port"])
    await post_reset(relay, phone.email)
    await wait_for_failure()
    assert phone.email not in [message["To"] for message in mailbox.messages]


@pytest.mark.filterwarnings("ignore:Session.login_data")
async def test_mail_is_sent_with_starttls_and_a_login(start_relay, phone, tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)

    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"relay", b"secret"))

    async with run_mail_server(
        tls_context=tls_context, auth_required=True, authenticator=check_credentials
    ) as mailbox:
        login = {"smtp_security": "starttls", "smtp_username": "relay", "smtp_password": "secret"}
        await post_reset(await start_relay(**mailbox.relay_settings | login), phone.email)
        assert "15 minutes" in await mailbox.take_text(phone.email)
