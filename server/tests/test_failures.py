import pytest
from redis.exceptions import ConnectionError as RedisConnectionError
from sqlalchemy.exc import IntegrityError, OperationalError
from structlog.testing import capture_logs

from roamtab_relay.failures import log_failure

OUTAGE = ("backend_unavailable", "warning")
DEFECT = ("operation_failed", "error")


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (ConnectionRefusedError(), OUTAGE),
        (OperationalError("", None, Exception()), OUTAGE),
        (RedisConnectionError(), OUTAGE),
        (IntegrityError("", None, Exception()), DEFECT),
        (KeyError(), DEFECT),
    ],
)
def test_failure_is_logged_as_an_outage_or_as_a_defect(error, expected):
    with capture_logs() as entries:
        log_failure("operation", error)
    assert [(entry["event"], entry["log_level"]) for entry in entries] == [expected]
