from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select, update

from roamtab_relay.auth.models import DeviceAuthorization, LoginSession, ResetCode
from roamtab_relay.operations import cleanup
from tests.support.accounts import create_populated_account
from tests.support.waiting import wait_until

SESSION = (LoginSession.id, LoginSession.last_seen_at, lambda account: account.session_id)
RESET_CODE = (ResetCode.account_id, ResetCode.expires_at, lambda account: account.phone.account_id)
DEVICE_CODE = (
    DeviceAuthorization.approving_session_id,
    DeviceAuthorization.expires_at,
    lambda account: account.session_id,
)


@pytest.mark.parametrize(
    ("row_kind", "age", "expected_count"),
    [
        pytest.param(SESSION, timedelta(days=179), 1, id="recent session"),
        pytest.param(SESSION, timedelta(days=181), 0, id="idle session"),
        pytest.param(RESET_CODE, timedelta(hours=23), 1, id="reset code whose failures count"),
        pytest.param(RESET_CODE, timedelta(hours=25), 0, id="old reset code"),
        pytest.param(DEVICE_CODE, timedelta(minutes=-5), 1, id="live device code"),
        pytest.param(DEVICE_CODE, timedelta(minutes=1), 0, id="expired device code"),
    ],
)
async def test_cleanup_deletes_only_expired_rows(relay, database, row_kind, age, expected_count):
    key_column, time_column, get_key = row_kind
    is_row = key_column == get_key(await create_populated_account(relay, database))
    statement = update(key_column.class_).where(is_row)
    await database.execute(statement.values({time_column: datetime.now(UTC) - age}))
    await database.commit()

    await cleanup.delete_expired_rows(relay.app.state.context)
    assert await database.scalar(select(func.count(key_column)).where(is_row)) == expected_count


async def test_cleanup_runs_again_after_an_unexpected_error(start_relay, monkeypatch):
    delete_expired_rows = AsyncMock(side_effect=RuntimeError)
    monkeypatch.setattr(cleanup, "delete_expired_rows", delete_expired_rows)
    monkeypatch.setattr(cleanup, "CLEANUP_INTERVAL_SECONDS", 0.01)

    await start_relay()

    assert await wait_until(lambda: delete_expired_rows.await_count > 1)
