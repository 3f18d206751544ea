"""The routes for load balancers and monitoring. Clients never call them."""

import hmac

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST
from sqlalchemy import select

from roamtab_relay.auth.dependencies import BearerCredentials
from roamtab_relay.dependencies import Context, Database
from roamtab_relay.errors import ApiError, ErrorCode
from roamtab_relay.operations.metrics import render_metrics

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Answers while the process runs, so that an outage of a database restarts nothing."""
    return {"status": "ok"}


@router.get("/ready")
async def get_readiness(context: Context, database: Database) -> dict[str, str]:
    await database.execute(select(1))
    if not await context.rate_limiter.is_storage_reachable():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    return {"status": "ok"}


@router.get("/metrics")
async def get_metrics(credentials: BearerCredentials, context: Context) -> Response:
    metrics_token = context.settings.metrics_token
    if metrics_token is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if credentials is None or not hmac.compare_digest(
        credentials.credentials.encode(), metrics_token.get_secret_value().encode()
    ):
        raise ApiError(ErrorCode.UNAUTHORIZED)
    return Response(render_metrics(), media_type=CONTENT_TYPE_LATEST)
