"""HTTP and Socket.IO clients that reach a server over TCP."""

import json
from contextlib import suppress
from functools import partialmethod
from itertools import count
from threading import Thread
from uuid import uuid4

import requests
from simple_websocket import Client, ConnectionClosed

from dev.stack import LOOPBACK_HOST
from tests.support.polling import wait_until

REQUEST_TIMEOUT_SECONDS = 30


class HttpClient:
    """Calls the server on `port`. A status of 400 or more raises `requests.HTTPError`."""

    def __init__(self, port, token=None, user=None):
        self.port = port
        self.token = token
        self.user = user

    def send_request(self, method, path, **options):
        with requests.Session() as session:
            # Ignores proxy settings.
            session.trust_env = False
            response = session.request(
                method,
                f"http://{LOOPBACK_HOST}:{self.port}{path}",
                headers={"Authorization": f"Bearer {self.token}"},
                timeout=REQUEST_TIMEOUT_SECONDS,
                **options,
            )
        response.raise_for_status()
        is_json = response.content and "json" in response.headers["Content-Type"]
        return response.json() if is_json else response.content

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")


class WebSocketClient:
    """Speaks the part of the Socket.IO protocol that the app uses."""

    def __init__(self, port, token):
        self.events = []
        self.acknowledgements = {}
        self.packet_ids = count()
        self.is_connected = False
        url = f"ws://{LOOPBACK_HOST}:{port}/socket.io/?EIO=4&transport=websocket"
        self.connection = Client.connect(url)
        Thread(target=self.receive_packets, daemon=True).start()
        self.connection.send("40" + json.dumps({"token": token}))
        wait_until(lambda: self.is_connected)

    def receive_packets(self):
        with suppress(ConnectionClosed):
            while True:
                self.handle_packet(self.connection.receive())
        self.is_connected = False

    def handle_packet(self, packet):
        packet_type, content = packet[:2], packet[2:]
        if packet_type == "2":
            self.connection.send("3")
        elif packet_type in ("40", "41"):
            self.is_connected = packet_type == "40"
        elif packet_type == "42":
            self.events.append(json.loads(content))
        elif packet_type == "43":
            packet_id, _, arguments = content.partition("[")
            self.acknowledgements[int(packet_id)] = json.loads(f"[{arguments}")[0]

    def close(self):
        with suppress(ConnectionClosed, OSError):
            self.connection.close()

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def send_message(self, conversation_id, text="Hello"):
        """Send a chat message, and return its id once the server has acknowledged it."""
        packet_id = next(self.packet_ids)
        message = {"id": str(uuid4()), "conversationId": conversation_id, "text": text}
        self.connection.send(f"42{packet_id}" + json.dumps(["message:send", message]))
        acknowledgement = wait_until(lambda: self.acknowledgements.get(packet_id))
        assert "data" in acknowledgement, acknowledgement
        return message["id"]

    def list_message_ids(self):
        return [message["id"] for batch in self.get_payloads("message:new") for message in batch]
