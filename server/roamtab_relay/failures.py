"""Tells an outage of PostgreSQL or Redis from a defect of the relay, and logs each one way."""

from collections.abc import Iterator
from contextlib import contextmanager

import structlog
from limits.errors import StorageError
from redis.exceptions import RedisError
from sqlalchemy.exc import DataError, IntegrityError, ProgrammingError

from roamtab_relay.database import DATABASE_ERRORS

logger = structlog.get_logger(__name__)

BACKEND_ERRORS = (*DATABASE_ERRORS, RedisError, StorageError)
# The backend errors that a wrong query causes.
QUERY_ERRORS = (DataError, IntegrityError, ProgrammingError)


def is_outage(error: Exception) -> bool:
    return isinstance(error, BACKEND_ERRORS) and not isinstance(error, QUERY_ERRORS)


def log_failure(operation: str, error: Exception) -> None:
    if is_outage(error):
        logger.warning("backend_unavailable", operation=operation, error_type=type(error).__name__)
    else:
        logger.error("operation_failed", operation=operation, exc_info=error)


@contextmanager
def log_and_suppress(operation: str) -> Iterator[None]:
    try:
        yield
    except Exception as error:
        log_failure(operation, error)
