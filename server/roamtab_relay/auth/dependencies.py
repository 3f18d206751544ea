from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roamtab_relay.auth import limits
from roamtab_relay.auth.sessions import Principal, load_principal
from roamtab_relay.auth.tokens import verify_access_token
from roamtab_relay.dependencies import Context, Database
from roamtab_relay.errors import ApiError, ErrorCode

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_session(
    credentials: BearerCredentials, context: Context, database: Database
) -> Principal:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    claims = verify_access_token(context.settings, credentials.credentials)
    # Before the query, so that neither a flood nor a slow Redis holds a database connection.
    await context.rate_limiter.enforce_limit(limits.REQUESTS_BY_SESSION, claims.session_id)
    return await load_principal(await database.connection(), claims)


CurrentSession = Annotated[Principal, Depends(get_current_session)]


async def get_current_phone(principal: CurrentSession) -> Principal:
    if principal.computer_id is not None:
        raise ApiError(ErrorCode.FORBIDDEN, "Only a signed-in phone can do this.")
    return principal


CurrentPhone = Annotated[Principal, Depends(get_current_phone)]
