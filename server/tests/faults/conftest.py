from contextlib import ExitStack

import pytest

from tests.faults.support.clients import WebSocketClient
from tests.faults.support.deployment import Deployment


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    with Deployment(tmp_path_factory.mktemp("deployment")) as running_deployment:
        running_deployment.start()
        yield running_deployment


@pytest.fixture(autouse=True)
def _isolate_test():
    """Replaces the root fixture: these tests use no application in their own process."""


@pytest.fixture
def attendee(deployment):
    return deployment.create_attendee()


@pytest.fixture
def general_id(attendee):
    (general,) = attendee.get("/conversations")
    return general["id"]


@pytest.fixture
def connect_socket(deployment):
    """Return a function that connects a client's socket to the worker at `worker_index`."""
    with ExitStack() as exit_stack:

        def connect(client, worker_index):
            socket = WebSocketClient(deployment.ports[worker_index], client.token)
            exit_stack.callback(socket.close)
            return socket

        yield connect
