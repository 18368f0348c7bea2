import gc

import pytest
from werkzeug.exceptions import NotFound


@pytest.fixture
def _disable_garbage_collection():
    gc.collect()
    gc.disable()
    yield
    gc.enable()


def count_routing_errors():
    return sum(type(instance) is NotFound for instance in gc.get_objects())


@pytest.mark.usefixtures("_disable_garbage_collection")
def test_socket_event_leaves_no_routing_error_to_collect(client):
    previous_count = count_routing_errors()

    client.connect_socket()

    assert count_routing_errors() == previous_count
