"""Sends malformed payloads to every socket event that the server has registered."""

from inspect import getclosurevars
from uuid import uuid4

import pytest

from dev.demo.logins import ATTENDEE_EMAIL
from health_summit.extensions import socketio
from tests.account_deletion.activity import create_client
from tests.bad_input.demo_values import DemoValues

NON_OBJECTS = [None, True, -1, 2**70, 1.5, float("inf"), "", "\x00", "\ud800", "x" * 100_000, []]
MALFORMED_VALUES = [*NON_OBJECTS, [None], {}, {"id": {}}, b"\xff"]


@pytest.fixture
def client():
    return create_client(ATTENDEE_EMAIL)


@pytest.fixture
def field_names_by_event():
    """Map each client event to its payload's field names. Each must use `handle_event`."""
    schemas = {
        event_name: getclosurevars(handler.__wrapped__).nonlocals["payload_schema"]
        for event_name, handler in socketio.server.handlers["/"].items()
        if event_name not in ("connect", "disconnect")
    }
    assert "message:send" in schemas
    return {
        event_name: [field.data_key for field in schema.fields.values()]
        for event_name, schema in schemas.items()
    }


def get_status(acknowledgement):
    return acknowledgement["error"]["status"] if "error" in acknowledgement else 200


def test_payload_of_another_shape_is_refused(client, field_names_by_event):
    socket = client.connect_socket()

    statuses = {
        (event_name, repr(payload)[:20]): get_status(socket.emit(event_name, payload))
        for event_name in field_names_by_event
        for payload in MALFORMED_VALUES
    }

    assert statuses == dict.fromkeys(statuses, 422)


def test_malformed_field_is_refused_by_name(client, field_names_by_event):
    socket, demo_values = client.connect_socket(), DemoValues(client)
    refused_fields = {}

    for event_name, field_names in field_names_by_event.items():
        valid_payload = {
            name: (demo_values.list_values(name) or [str(uuid4())])[0] for name in field_names
        }
        for name in field_names:
            for value in MALFORMED_VALUES:
                error = socket.emit(event_name, valid_payload | {name: value}).get("error", {})
                refused_fields[event_name, name, repr(value)[:20]] = list(error.get("fields", ()))

    assert refused_fields == {key: [key[1]] for key in refused_fields}


def test_unknown_id_causes_no_server_error(client, field_names_by_event):
    socket = client.connect_socket()

    statuses = {
        get_status(socket.emit(event_name, {name: str(uuid4()) for name in field_names}))
        for event_name, field_names in field_names_by_event.items()
    }

    assert statuses <= {200, 404}
