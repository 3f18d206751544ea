"""Deletes expired rows. Each step is idempotent, so every relay process can run it."""

from sqlalchemy import delete, func, select

from roamtab_relay.accounts.service import complete_apple_revocation
from roamtab_relay.auth.models import AppleRevocation, DeviceAuthorization, LoginSession, ResetCode
from roamtab_relay.auth.password_reset import FAILURE_WINDOW
from roamtab_relay.auth.sessions import IS_SESSION_LIVE
from roamtab_relay.context import RelayContext
from roamtab_relay.tasks import BackgroundTasks

CLEANUP_INTERVAL_SECONDS = 15 * 60


def schedule_cleanup(tasks: BackgroundTasks, context: RelayContext) -> None:
    async def clean_up_rows() -> None:
        await delete_expired_rows(context)
        await retry_apple_revocations(context)

    tasks.start_periodic_task(clean_up_rows, CLEANUP_INTERVAL_SECONDS)


async def delete_expired_rows(context: RelayContext) -> None:
    statements = [
        delete(LoginSession).where(~IS_SESSION_LIVE),
        delete(ResetCode).where(ResetCode.expires_at < func.now() - FAILURE_WINDOW),
        delete(DeviceAuthorization).where(DeviceAuthorization.expires_at < func.now()),
        delete(AppleRevocation).where(AppleRevocation.expires_at < func.now()),
    ]
    async with context.create_database_session() as database:
        for statement in statements:
            await database.execute(statement)
            await database.commit()


async def retry_apple_revocations(context: RelayContext) -> None:
    async with context.create_database_session() as database:
        encrypted_grants = (await database.scalars(select(AppleRevocation.encrypted_grant))).all()
        # Returns the connection to the pool while Apple is called.
        await database.rollback()
        for encrypted_grant in encrypted_grants:
            await complete_apple_revocation(database, context, encrypted_grant)
