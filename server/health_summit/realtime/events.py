"""Socket authentication, and the decorator for client events."""

from collections.abc import Callable
from typing import Any

from flask import current_app, session
from flask_socketio import ConnectionRefusedError, join_room
from marshmallow import Schema, ValidationError

from health_summit.accounts.access import authenticate_token
from health_summit.accounts.tokens import decode_token_id
from health_summit.core.transaction import open_transaction, use_autocommit
from health_summit.errors import ApiError, InvalidInputError, UnauthorizedError, flatten_messages
from health_summit.extensions import socketio
from health_summit.realtime.emit import GENERAL_ROOM, get_token_room, get_user_room
from health_summit.realtime.token_lookup import get_token_owner_id

EventHandler = Callable[[dict[str, Any]], object]


@socketio.on("connect")
def accept_connection(auth: object = None) -> None:
    encoded_token = auth.get("token") if isinstance(auth, dict) else None
    try:
        token_id = decode_token_id(encoded_token if isinstance(encoded_token, str) else "")
        # Joined before the lookup, so that a concurrent revocation reaches this socket.
        join_room(get_token_room(token_id))
        user_id = get_token_owner_id(token_id)
    except UnauthorizedError as error:
        raise ConnectionRefusedError(error.body["code"]) from None
    session["token_id"] = token_id
    join_room(GENERAL_ROOM)
    join_room(get_user_room(user_id))


def handle_event(event_name: str, schema: type[Schema]) -> Callable[[EventHandler], EventHandler]:
    """Register a handler that is authenticated and validated like a route.

    It runs in autocommit, so it must not rely on row locks or write in several statements. The
    acknowledgement is `{data}` with its result, or `{error}` with the error body and HTTP `status`.
    """
    payload_schema = schema()

    def register_handler(handler: EventHandler) -> EventHandler:
        @socketio.on(event_name)
        def dispatch_event(payload: Any = None, *_extra_arguments: object) -> dict[str, Any]:
            try:
                with open_transaction():
                    use_autocommit()
                    authenticate_token(session["token_id"])
                    return {"data": handler(load_payload(payload_schema, payload))}
            except ApiError as error:
                return {"error": error.body | {"status": error.status}}
            except Exception:
                current_app.logger.exception("Socket event %s failed.", event_name)
                body = {"code": "internal_server_error", "message": f"{event_name} failed."}
                return {"error": body | {"status": 500}}

        return handler

    return register_handler


def load_payload(schema: Schema, payload: Any) -> dict[str, Any]:
    try:
        return dict(schema.load(payload))
    except ValidationError as error:
        raise InvalidInputError(flatten_messages(error.messages)) from None
