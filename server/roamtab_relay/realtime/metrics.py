from prometheus_client import Counter, Gauge

OPEN_SOCKETS = Gauge(
    "roamtab_open_sockets", "Authenticated sockets.", ["client"], multiprocess_mode="livesum"
)
CLOSED_SOCKETS = Counter("roamtab_closed_sockets", "Sockets that ended.", ["close_code"])
