import pytest

from health_summit.extensions import socketio
from health_summit.realtime import managers
from health_summit.realtime.merging import Broadcast
from tests.chat.factories import ChatClient
from tests.support.coalescing import wait_until_idle


@pytest.fixture
def batches(monkeypatch):
    """Lower the batching threshold, and record the message batches instead of sending them."""
    recorded_batches = []
    monkeypatch.setattr(managers, "MIN_BATCHED_SOCKET_COUNT", 2)
    monkeypatch.setattr(socketio.server.manager.message_batcher, "flush", recorded_batches.append)
    return recorded_batches


def test_general_is_batched_above_the_socket_threshold(batches, author, reader):
    message = author.post_message("Public")
    wait_until_idle(socketio.server.manager.message_batcher)

    assert batches == [[Broadcast("message:new", ("general",), [message])]]
    assert reader.socket.get_payloads("message:new") == []


def test_direct_message_is_not_batched_above_the_socket_threshold(batches, author, reader):
    message = author.post_message("Private", author.open_conversation(reader))

    assert reader.socket.get_payloads("message:new") == [[message]]
    assert batches == []


def test_batch_reaches_each_socket_of_each_chunk_once(monkeypatch):
    monkeypatch.setattr(managers, "SOCKETS_PER_CHUNK", 2)
    sockets = [ChatClient().socket for _ in range(3)]

    socketio.server.manager.broadcast_batch(
        [Broadcast("message:new", ("general",), [number]) for number in (1, 2)]
    )

    assert [socket.get_payloads("message:new") for socket in sockets] == [[[1, 2]]] * 3
