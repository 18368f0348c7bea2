"""Repairs what this process's sockets missed during a Redis outage."""

from uuid import UUID

from flask import Flask
from sqlalchemy import select

from health_summit.accounts.models import AccessToken
from health_summit.extensions import db, socketio
from health_summit.realtime.emit import TOKEN_ROOM_PREFIX, get_token_room
from health_summit.realtime.managers import REVOKED_EVENT, SYNC_REQUIRED_EVENT


def recover_sockets(app: Flask) -> None:
    """Tell the clients to refetch, and disconnect those whose token was revoked meanwhile."""
    socketio.server.emit(SYNC_REQUIRED_EVENT, {}, ignore_queue=True)
    token_ids = {
        UUID(room.removeprefix(TOKEN_ROOM_PREFIX))
        for room in list(socketio.server.manager.rooms.get("/", ()))
        if room and room.startswith(TOKEN_ROOM_PREFIX)
    }
    with app.app_context():
        valid_ids = set(db.session.scalars(select(AccessToken.id)))
    for token_id in token_ids - valid_ids:
        socketio.server.emit(REVOKED_EVENT, {}, to=get_token_room(token_id), ignore_queue=True)
