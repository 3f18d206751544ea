from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamtab_relay.auth.models import LoginSession
from roamtab_relay.auth.sessions import lock_session
from roamtab_relay.push.models import PushToken
from roamtab_relay.push.schemas import PushTokenRequest


async def save_push_token(
    database: AsyncSession, session_id: UUID, request: PushTokenRequest
) -> None:
    """A token belongs to the session that registered it last, so a device is notified once."""
    await lock_session(database, session_id)
    await database.execute(delete(PushToken).where(PushToken.session_id == session_id))
    values = {"session_id": session_id, "language": request.language}
    await database.execute(
        insert(PushToken)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )
    await database.commit()


async def delete_push_token(database: AsyncSession, session_id: UUID) -> None:
    await database.execute(delete(PushToken).where(PushToken.session_id == session_id))
    await database.commit()


async def list_push_tokens(
    database: AsyncSession, account_id: UUID, excluded_session_ids: Collection[UUID]
) -> list[PushToken]:
    tokens = await database.scalars(
        select(PushToken)
        .join(LoginSession)
        .where(LoginSession.account_id == account_id, LoginSession.id.not_in(excluded_session_ids))
    )
    return list(tokens)
