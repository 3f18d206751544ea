"""Assembles the relay's FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version
from typing import Any

import httpx
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from roamtab_relay.accounts.router import router as accounts_router
from roamtab_relay.auth.router import router as auth_router
from roamtab_relay.computers.router import router as computers_router
from roamtab_relay.context import RelayContext
from roamtab_relay.database import create_engine, create_session_factory
from roamtab_relay.error_handlers import add_error_handlers
from roamtab_relay.errors import ErrorResponse
from roamtab_relay.operations.cleanup import schedule_cleanup
from roamtab_relay.operations.garbage_collection import schedule_garbage_collection
from roamtab_relay.operations.middleware import (
    MAX_BODY_BYTES,
    RequestGuardMiddleware,
    RequestLogMiddleware,
)
from roamtab_relay.operations.router import router as operations_router
from roamtab_relay.push.router import router as push_router
from roamtab_relay.rate_limits import RateLimiter
from roamtab_relay.realtime.hub import run_hub
from roamtab_relay.realtime.openapi import create_socket_schemas
from roamtab_relay.realtime.router import router as realtime_router
from roamtab_relay.saved_directories.router import router as saved_directories_router
from roamtab_relay.settings import Settings
from roamtab_relay.tasks import BackgroundTasks

OUTGOING_REQUEST_TIMEOUT_SECONDS = 5

ROUTERS = (
    auth_router,
    accounts_router,
    computers_router,
    saved_directories_router,
    push_router,
    realtime_router,
    operations_router,
)


def create_app(settings: Settings) -> FastAPI:
    app = create_routed_app()
    app.state.settings = settings
    add_error_handlers(app)
    # The last one added runs first.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(RequestGuardMiddleware, allowed_hosts=settings.allowed_hosts)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_openapi_document() -> dict[str, Any]:
    document = create_routed_app().openapi()
    schemas = document["components"]["schemas"] | create_socket_schemas()
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def create_routed_app() -> FastAPI:
    app = FastAPI(
        title="Roamtab relay",
        version=version("roamtab-relay"),
        lifespan=run_lifespan,
        # The document is committed as openapi.json instead of being served.
        openapi_url=None,
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "The request was refused."}},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with AsyncExitStack() as stack:
        engine = create_engine(settings.database_url, pool_size=settings.database_pool_size)
        stack.push_async_callback(engine.dispose)
        create_database_session = create_session_factory(engine)
        rate_limiter = RateLimiter(settings)
        stack.push_async_callback(rate_limiter.close_pool)
        http_client = await stack.enter_async_context(
            httpx.AsyncClient(timeout=OUTGOING_REQUEST_TIMEOUT_SECONDS)
        )
        app.state.hub = await stack.enter_async_context(
            run_hub(settings, engine, create_database_session, rate_limiter, http_client)
        )
        app.state.context = RelayContext(
            settings, create_database_session, rate_limiter, app.state.hub, http_client
        )
        tasks = BackgroundTasks()
        stack.push_async_callback(tasks.cancel_tasks)
        schedule_cleanup(tasks, app.state.context)
        schedule_garbage_collection(tasks)
        yield
