"""The typed FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from roamtab_relay.context import RelayContext
from roamtab_relay.rate_limits import RateLimit

# One subscriber has a whole /64, so its addresses share their rate limits.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_context(connection: HTTPConnection) -> RelayContext:
    context: RelayContext = connection.app.state.context
    return context


Context = Annotated[RelayContext, Depends(get_context)]


async def open_database_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.create_database_session() as database:
        yield database


# Closed before the response is sent. Whatever a service has not committed is rolled back.
Database = Annotated[AsyncSession, Depends(open_database_session, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    """Returns the rate-limit key of the client's network address."""
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddress = Annotated[str, Depends(get_client_address)]


def limit_by_address(limit: RateLimit) -> Any:
    """Returns a route dependency that applies `limit` to each client address."""

    async def check_limit(context: Context, client_address: ClientAddress) -> None:
        await context.rate_limiter.enforce_limit(limit, client_address)

    return Depends(check_limit)
