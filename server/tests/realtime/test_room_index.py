import pytest

from health_summit.extensions import socketio
from health_summit.realtime.emit import get_user_room
from tests.support.clients import ApiClient
from tests.support.factories import UserFactory


class ScanCountingDict(dict):
    scan_count = 0

    def copy(self):
        self.scan_count += 1
        return super().copy()

    def items(self):
        self.scan_count += 1
        return super().items()

    def __iter__(self):
        self.scan_count += 1
        return super().__iter__()


@pytest.fixture
def manager():
    """The room manager, with one other client connected."""
    ApiClient(UserFactory()).connect_socket()
    return socketio.server.manager


def test_disconnect_scans_no_other_rooms(manager, client):
    socket = client.connect_socket()
    rooms = manager.rooms["/"] = ScanCountingDict(manager.rooms["/"])

    socket.disconnect()

    assert rooms.scan_count == 0


def test_disconnect_leaves_nothing_behind(manager, client, user):
    indexed_sids = set(manager.rooms_by_client)

    client.connect_socket().disconnect()

    assert set(manager.rooms_by_client) == indexed_sids
    assert get_user_room(user.id) not in manager.rooms["/"]
