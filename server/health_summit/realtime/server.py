"""Binds Socket.IO to the application."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask, request

from health_summit.config import MAX_JSON_BYTES
from health_summit.extensions import socketio
from health_summit.realtime.managers import RoomManager
from health_summit.realtime.recovery import recover_sockets
from health_summit.realtime.redis_manager import RedisRoomManager


def drop_routing_error(_error: BaseException | None) -> None:
    """Break the reference cycle of a socket event's request, whose path matches no route.

    The error's traceback would keep the closed socket in memory until a full garbage collection.
    """
    request.routing_exception = None


def init_socketio(app: Flask) -> None:
    redis_url = app.config["REDIS_URL"]
    socketio.init_app(
        app,
        client_manager=(
            RedisRoomManager(redis_url, lambda: recover_sockets(app))
            if redis_url
            else RoomManager()
        ),
        async_mode=app.config.get("SOCKETIO_ASYNC_MODE", "gevent"),
        transports=["websocket"],
        max_http_buffer_size=MAX_JSON_BYTES,
        # A socket authenticates with a bearer token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    app.teardown_request(drop_routing_error)
    socketio_middleware = app.wsgi_app

    def serve_without_deflate(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        # Per-message deflate more than doubles the memory per socket.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return socketio_middleware(environ, start_response)

    app.wsgi_app = serve_without_deflate  # type: ignore[method-assign]
