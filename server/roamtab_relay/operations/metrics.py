"""Prometheus metrics of the HTTP API, and the exposition of all metrics."""

import os

from prometheus_client import REGISTRY, CollectorRegistry, Histogram, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector

# With several workers, prometheus_client keeps each one's values in files in this directory.
MULTIPROCESS_DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"

HTTP_REQUEST_SECONDS = Histogram(
    "roamtab_http_request_duration_seconds",
    "Time until the response of an HTTP request starts.",
    ["route", "status"],
)


def render_metrics() -> bytes:
    if MULTIPROCESS_DIRECTORY_VARIABLE not in os.environ:
        return generate_latest(REGISTRY)
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return generate_latest(registry)
