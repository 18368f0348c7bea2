import pytest

from health_summit.questions.events import upvote_coalescer
from tests.support.coalescing import wait_until_idle


@pytest.fixture(autouse=True)
def _finish_publishing(_isolate_test, monkeypatch):
    monkeypatch.setattr("health_summit.realtime.coalescing.PUBLISH_INTERVAL_SECONDS", 0)
    yield
    wait_until_idle(upvote_coalescer)
