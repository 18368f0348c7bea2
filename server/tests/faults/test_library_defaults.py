"""Guards the settings that replace library defaults which fail under load."""

from contextlib import closing
from functools import partial
from http.client import HTTPConnection

import pytest
from limits.storage import storage_from_string
from redis import Redis

from dev.stack import LOOPBACK_HOST, ProductionStack, run_processes
from health_summit.config import REDIS_TIMEOUT_OPTIONS, build_rate_limit_config
from health_summit.realtime.redis_manager import RedisRoomManager
from tests.support.database import run_concurrently

# Above redis-py's default limit of 100 connections.
CALLER_COUNT = 200
SLOW_HOST_TIMEOUT_SECONDS = 60


@pytest.fixture
def redis_url(tmp_path, monkeypatch):
    monkeypatch.setitem(REDIS_TIMEOUT_OPTIONS, "socket_timeout", SLOW_HOST_TIMEOUT_SECONDS)
    monkeypatch.setitem(REDIS_TIMEOUT_OPTIONS, "socket_connect_timeout", SLOW_HOST_TIMEOUT_SECONDS)
    stack = ProductionStack("", tmp_path)
    with run_processes(stack.create_redis()):
        yield stack.environment["REDIS_URL"]


def run_burst(redis_url, function):
    """Call `function` from many threads while Redis delays writes, so that the calls overlap."""
    with Redis.from_url(redis_url) as client:
        client.client_pause(4000, all=False)
    return run_concurrently([function] * CALLER_COUNT)


def test_burst_of_events_is_published_completely(redis_url):
    manager = RedisRoomManager(redis_url, handle_gap=lambda: None)

    run_burst(redis_url, partial(manager._publish, {"method": "emit"}))

    assert manager.client.info("commandstats")["cmdstat_publish"]["calls"] == CALLER_COUNT


def test_burst_of_limited_requests_is_counted_in_redis(redis_url):
    config = build_rate_limit_config(redis_url)
    config["RATELIMIT_STORAGE_OPTIONS"]["connection_pool"].timeout = SLOW_HOST_TIMEOUT_SECONDS
    storage = storage_from_string(
        config["RATELIMIT_STORAGE_URI"], **config["RATELIMIT_STORAGE_OPTIONS"]
    )

    counts = run_burst(redis_url, partial(storage.incr, "key", 600))

    assert sorted(counts) == list(range(1, CALLER_COUNT + 1))


def test_websocket_negotiates_no_deflate(deployment):
    headers = {
        "Connection": "Upgrade",
        "Upgrade": "websocket",
        "Sec-WebSocket-Version": "13",
        "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
        "Sec-WebSocket-Extensions": "permessage-deflate",
    }

    with closing(HTTPConnection(LOOPBACK_HOST, deployment.ports[0], timeout=60)) as connection:
        connection.request("GET", "/socket.io/?EIO=4&transport=websocket", headers=headers)
        response = connection.getresponse()

    assert (response.status, response.getheader("Sec-WebSocket-Extensions")) == (101, None)
