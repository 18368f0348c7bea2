"""Room names, and events that are sent after the commit."""

from uuid import UUID

from health_summit.core.transaction import run_after_commit
from health_summit.extensions import socketio

GENERAL_ROOM = "general"
TOKEN_ROOM_PREFIX = "token:"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_token_room(token_id: UUID) -> str:
    return f"{TOKEN_ROOM_PREFIX}{token_id}"


def emit_after_commit(event_name: str, payload: object, *rooms: str) -> None:
    """Send the JSON-serializable `payload` to each socket in `rooms`, once per socket."""
    # Socket.IO treats an empty recipient list as a broadcast.
    if rooms:
        run_after_commit(lambda: socketio.server.emit(event_name, payload, to=list(rooms)))
