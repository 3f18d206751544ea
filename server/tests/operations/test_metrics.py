import json
import os
import signal

import pytest
from prometheus_client.parser import text_string_to_metric_families

from tests.support.clients import get_refusal
from tests.support.waiting import wait_until

METRICS_HEADERS = {"Authorization": "Bearer scraper-token"}


async def sum_samples(relay, name, **labels):
    response = await relay.client.get("/metrics", headers=METRICS_HEADERS)
    return sum(
        sample.value
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if sample.name == name and labels.items() <= sample.labels.items()
    )


def count_requests(relay, route):
    return sum_samples(relay, "roamtab_http_request_duration_seconds_count", route=route)


def list_logged_pids(relay, event):
    lines = (line for line in relay.read_log().splitlines() if f'"{event}"' in line)
    return {json.loads(line)["pid"] for line in lines}


async def test_metrics_are_off_by_default(relay):
    assert get_refusal(await relay.client.get("/metrics")) == (404, "not_found")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer other"}])
async def test_metrics_need_their_token(start_relay, headers):
    relay = await start_relay(metrics_token="scraper-token")
    assert (await relay.client.get("/metrics", headers=headers)).status_code == 401


async def test_requests_are_counted_by_route(start_relay):
    relay = await start_relay(metrics_token="scraper-token")
    earlier_count = await count_requests(relay, "get_account")
    await relay.client.get("/account")
    assert await count_requests(relay, "get_account") == earlier_count + 1


async def test_metrics_add_up_all_workers(start_relay_process, redis_url):
    relay = await start_relay_process(
        "--workers", "2", REDIS_URL=redis_url, METRICS_TOKEN="scraper-token"
    )
    for _ in range(20):
        await relay.client.get("/account", headers={"Connection": "close"})
    assert await count_requests(relay, "get_account") == 20


async def test_sockets_of_a_killed_worker_are_no_longer_counted(
    start_relay_process, redis_url, sockets, phone
):
    relay = await start_relay_process(
        "--workers", "2", REDIS_URL=redis_url, METRICS_TOKEN="scraper-token"
    )
    await sockets.connect_phone(relay, phone)
    assert await sum_samples(relay, "roamtab_open_sockets") == 1
    worker_pids = list_logged_pids(relay, "worker_started")

    for pid in worker_pids:
        os.kill(pid, signal.SIGKILL)

    await wait_until(lambda: list_logged_pids(relay, "worker_replaced") == worker_pids)
    assert await sum_samples(relay, "roamtab_open_sockets") == 0
