"""The Socket.IO client manager."""

from collections import defaultdict
from typing import Any

from socketio import Manager

from health_summit.realtime.batching import Batcher
from health_summit.realtime.emit import GENERAL_ROOM
from health_summit.realtime.merging import (
    MESSAGE_MERGERS,
    TOTAL_MERGERS,
    Broadcast,
    merge_broadcasts,
)

REVOKED_EVENT = "auth:revoked"
SYNC_REQUIRED_EVENT = "sync:required"
# A broadcast to fewer sockets takes a few milliseconds, which batching would not improve.
MIN_BATCHED_SOCKET_COUNT = 50
SOCKETS_PER_CHUNK = 50
TOTALS_INTERVAL_SECONDS = 1.0


class RoomManager(Manager):  # type: ignore[misc]
    """Indexes rooms by client, batches broadcasts, and disconnects on `REVOKED_EVENT`.

    The base class scans every room on each disconnect, which is quadratic when all clients
    reconnect at once. `emit` runs in every worker for that worker's own sockets, so a batch holds
    the events of all workers.
    """

    def __init__(self) -> None:
        super().__init__()
        self.rooms_by_client: defaultdict[str, set[str | None]] = defaultdict(set)
        self.message_batcher = Batcher(self.broadcast_batch)
        self.totals_batcher = Batcher(self.broadcast_batch, TOTALS_INTERVAL_SECONDS)

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid=eio_sid)
        self.rooms_by_client[sid].add(room)

    def basic_leave_room(self, sid: str, namespace: str, room: str | None) -> None:
        super().basic_leave_room(sid, namespace, room)
        self.rooms_by_client.get(sid, set()).discard(room)

    def get_rooms(self, sid: str, namespace: str) -> list[str]:
        return [room for room in self.rooms_by_client.get(sid, ()) if room is not None]

    def basic_disconnect(self, sid: str, namespace: str, **kwargs: Any) -> None:
        for room in self.rooms_by_client.pop(sid, ()):
            super().basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_clients in (self.pending_connect, self.pending_disconnect):
            if sid in pending_clients.get(namespace, ()):
                pending_clients[namespace].remove(sid)

    def broadcast_batch(self, broadcasts: list[Broadcast]) -> None:
        """Merge `broadcasts`, and send them in chunks, so that requests run in between."""
        for event, rooms, payload in merge_broadcasts(broadcasts):
            sids = [sid for sid, _eio_sid in self.get_participants("/", rooms)]
            for start in range(0, len(sids), SOCKETS_PER_CHUNK):
                super().emit(event, payload, "/", room=sids[start : start + SOCKETS_PER_CHUNK])
                # `emit` only queues frames. Under gevent, this resumes after the sockets' writers.
                self.server.sleep(0)

    def find_batcher(self, event: str, room: Any) -> Batcher[Broadcast] | None:
        if len(self.rooms_by_client) < MIN_BATCHED_SOCKET_COUNT:
            return None
        if event in MESSAGE_MERGERS and room == [GENERAL_ROOM]:
            return self.message_batcher
        return self.totals_batcher if event in TOTAL_MERGERS else None

    def emit(self, event: str, data: Any, namespace: str, room: Any = None, **kwargs: Any) -> None:
        if batcher := self.find_batcher(event, room):
            batcher.add_items(Broadcast(event, tuple(room), data))
            return
        super().emit(event, data, namespace, room=room, **kwargs)
        if event == REVOKED_EVENT:
            for sid, _eio_sid in list(self.get_participants(namespace, room)):
                self.server.disconnect(sid, namespace=namespace, ignore_queue=True)
