from uuid import uuid4

import pytest

from health_summit.extensions import socketio
from health_summit.realtime.coalescing import Coalescer
from tests.support.coalescing import wait_until_idle


@pytest.fixture
def delays(monkeypatch):
    recorded_delays = []
    monkeypatch.setattr(socketio, "sleep", recorded_delays.append)
    return recorded_delays


def test_changes_during_an_interval_are_published_together_after_it(delays):
    first_id, second_id = uuid4(), uuid4()
    batches = []

    def publish(row_ids):
        batches.append(row_ids)
        if len(batches) == 1:
            for row_id in [first_id, second_id] * 100:
                coalescer.mark_changed(row_id)

    coalescer = Coalescer(publish)
    coalescer.mark_changed(first_id)
    wait_until_idle(coalescer)

    assert batches == [{first_id}, {first_id, second_id}]
    assert delays == [0.5, 0.5]


@pytest.mark.usefixtures("delays")
def test_failed_publish_is_retried():
    row_id = uuid4()
    batches = []

    def publish(row_ids):
        batches.append(row_ids)
        if len(batches) == 1:
            raise ConnectionError

    coalescer = Coalescer(publish)
    coalescer.mark_changed(row_id)
    wait_until_idle(coalescer)

    assert batches == [{row_id}, {row_id}]
