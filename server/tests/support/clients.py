"""HTTP and socket clients. Each call has its own database session, as in production."""

from functools import partialmethod
from typing import ClassVar

from flask import current_app

from health_summit.accounts.tokens import issue_token
from health_summit.extensions import db, socketio


class ApiClient:
    """Calls the API as `user`, or without a token."""

    def __init__(self, user=None):
        self.app = current_app._get_current_object()
        self.user = user
        self.token = issue_token(user) if user else None
        db.session.commit()

    def send_request(self, method, path, *, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        with self.app.app_context():
            return self.app.test_client().open(
                path, method=method, headers=authorization | (headers or {}), **options
            )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def connect_socket(self):
        return SocketClient(self.app, {"token": self.token})


class SocketClient:
    instances: ClassVar = []

    def __init__(self, app, auth):
        self.app = app
        with app.app_context():
            self.connection = socketio.test_client(app, auth=auth)
        self.instances.append(self)

    @classmethod
    def disconnect_all(cls):
        while cls.instances:
            cls.instances.pop().disconnect()

    def is_connected(self):
        return self.connection.is_connected()

    def disconnect(self):
        if self.is_connected():
            self.connection.disconnect()

    def emit(self, event_name, payload):
        """Send an event and return its acknowledgement."""
        with self.app.app_context():
            return self.connection.emit(event_name, payload, callback=True)

    def get_payloads(self, event_name):
        """Return the payloads of all `event_name` events received so far."""
        return [event["args"][0] for event in self.connection.queue if event["name"] == event_name]


def get_error(response):
    """Return `(status, code)` of an error response."""
    return response.status_code, response.json["code"]
