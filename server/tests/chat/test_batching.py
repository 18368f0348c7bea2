from queue import Queue
from threading import Semaphore

import pytest

from health_summit.extensions import socketio
from health_summit.realtime import managers
from health_summit.realtime.batching import BroadcastBatcher
from tests.chat.factories import ChatClient

TIMEOUT_SECONDS = 10


class BlockingBroadcast:
    """Records each broadcast, and holds it open until `finish` is called."""

    def __init__(self):
        self.calls = Queue()
        self.semaphore = Semaphore(0)
        self.finish = self.semaphore.release

    def __call__(self, event_name, items):
        self.calls.put((event_name, items))
        self.semaphore.acquire(timeout=TIMEOUT_SECONDS)
        if "invalid" in items:
            raise ValueError("Invalid item.")

    def wait_for_call(self):
        return self.calls.get(timeout=TIMEOUT_SECONDS)


@pytest.fixture
def broadcast():
    blocking_broadcast = BlockingBroadcast()
    yield blocking_broadcast
    blocking_broadcast.finish()


def test_items_added_during_a_broadcast_form_the_next_batch(broadcast):
    batcher = BroadcastBatcher(broadcast)
    batcher.add_items("message:new", [1])
    assert broadcast.wait_for_call() == ("message:new", [1])

    batcher.add_items("message:new", [2])
    batcher.add_items("message:new", [3, 4])
    broadcast.finish()

    assert broadcast.wait_for_call() == ("message:new", [2, 3, 4])


def test_failed_broadcast_does_not_stop_the_next(broadcast):
    batcher = BroadcastBatcher(broadcast)
    batcher.add_items("message:new", ["invalid"])
    broadcast.wait_for_call()
    broadcast.finish()

    batcher.add_items("message:new", [2])

    assert broadcast.wait_for_call() == ("message:new", [2])


def test_crowded_worker_batches_general_but_no_direct_message(
    monkeypatch, broadcast, author, reader
):
    monkeypatch.setattr(managers, "MIN_BATCHED_SOCKET_COUNT", 2)
    monkeypatch.setattr(socketio.server.manager, "batcher", BroadcastBatcher(broadcast))

    direct_message = author.post_message("Private", author.open_conversation(reader))
    general_message = author.post_message("Public")

    assert broadcast.wait_for_call() == ("message:new", [general_message])
    assert reader.socket.get_payloads("message:new") == [[direct_message]]


def test_batch_reaches_each_socket_of_each_chunk_once(monkeypatch):
    monkeypatch.setattr(managers, "SOCKETS_PER_CHUNK", 2)
    sockets = [ChatClient().socket for _ in range(3)]

    socketio.server.manager.broadcast_batch("message:new", [1, 2])

    assert [socket.get_payloads("message:new") for socket in sockets] == [[[1, 2]]] * 3
