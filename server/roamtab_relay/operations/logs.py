"""JSON logs on standard output that hold no token and no user text."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *shared_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors, processor=structlog.processors.JSONRenderer()
        )
    )
    # Libraries stay at WARNING whatever `level` is. At INFO, uvicorn logs a WebSocket's query
    # string, with its token, and httpx logs URLs. At DEBUG, websockets logs frame contents.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("roamtab_relay").setLevel(level)


def describe_exception(exc_info: ExcInfo) -> dict[str, object]:
    """Gives the type and the stack, but not the message, which can quote a request."""
    error_type, error, error_traceback = exc_info
    frames = traceback.extract_tb(error_traceback)
    description: dict[str, object] = {
        "type": error_type.__name__,
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [
            describe_exception((type(member), member, member.__traceback__))
            for member in error.exceptions
        ]
    return description
