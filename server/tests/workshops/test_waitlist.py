from functools import partial

import pytest

from health_summit.accounts.signals import user_deleting
from health_summit.core.transaction import open_transaction
from health_summit.programme.editing import update_session
from health_summit.workshops.service import release_seat
from tests.support.database import reload_row, run_concurrently
from tests.support.factories import WorkshopFactory
from tests.workshops.helpers import (
    cancel_seat,
    create_clients,
    has_seat,
    join_waitlist,
    reserve_seat,
)


@pytest.fixture
def workshop(client, event):
    """A workshop whose only seat `client` holds."""
    full_workshop = WorkshopFactory(capacity=1)
    reserve_seat(client, full_workshop)
    return full_workshop


@pytest.fixture
def waiting_clients(workshop):
    clients = create_clients(2)
    for client in clients:
        join_waitlist(client, workshop)
    return clients


def get_positions(client):
    return [entry["position"] for entry in client.get("/me/schedule").json["waitlist"]]


def test_positions_follow_the_order_of_joining(waiting_clients):
    assert [get_positions(client) for client in waiting_clients] == [[1], [2]]


def test_leaving_moves_the_next_user_up(workshop, waiting_clients):
    waiting_clients[0].delete(f"/sessions/{workshop.id}/waitlist")

    assert [get_positions(client) for client in waiting_clients] == [[], [1]]


def test_leaving_tells_only_the_users_behind(workshop, waiting_clients):
    first_client, leaving_client = waiting_clients
    (last_client,) = create_clients(1)
    join_waitlist(last_client, workshop)
    sockets = [client.connect_socket() for client in (first_client, last_client)]

    leaving_client.delete(f"/sessions/{workshop.id}/waitlist")

    assert [socket.get_payloads("schedule:changed") for socket in sockets] == [[], [{}]]


@pytest.mark.usefixtures("event")
def test_concurrent_joins_fill_the_free_seats_and_queue_the_rest():
    workshop = WorkshopFactory(capacity=3)
    clients = create_clients(8)

    run_concurrently(partial(join_waitlist, client, workshop) for client in clients)

    assert sorted(map(get_positions, clients)) == [[], [], [], [1], [2], [3], [4], [5]]
    assert reload_row(workshop).reserved_count == 3


@pytest.mark.usefixtures("event")
def test_freed_seat_goes_to_the_waitlist_and_not_to_a_concurrent_request():
    for _ in range(5):
        workshop = WorkshopFactory(capacity=1)
        holder, waiting_client, *other_clients = create_clients(8)
        reserve_seat(holder, workshop)
        join_waitlist(waiting_client, workshop)

        requests = [partial(reserve_seat, other, workshop) for other in other_clients]
        run_concurrently([partial(cancel_seat, holder, workshop), *requests])

        assert has_seat(waiting_client, workshop)


@pytest.mark.parametrize(
    "free_seat",
    [
        pytest.param(cancel_seat, id="cancellation"),
        pytest.param(lambda client, row: release_seat(row.id, client.user.id), id="organizer"),
        pytest.param(lambda client, _row: user_deleting.send(client.user), id="deletion"),
        pytest.param(lambda _client, row: update_session(row, {"capacity": 2}), id="capacity"),
    ],
)
def test_one_freed_seat_promotes_the_first_in_line(client, workshop, waiting_clients, free_seat):
    with open_transaction():
        free_seat(client, workshop)

    assert [has_seat(waiting, workshop) for waiting in waiting_clients] == [True, False]


def test_user_with_an_overlapping_seat_is_passed_over(client, workshop, waiting_clients):
    reserve_seat(waiting_clients[0], WorkshopFactory())

    cancel_seat(client, workshop)

    assert [has_seat(waiting, workshop) for waiting in waiting_clients] == [False, True]


def test_passed_over_user_is_promoted_once_eligible(client, workshop):
    (waiting_client,) = create_clients(1)
    overlapping_workshop = WorkshopFactory()
    reserve_seat(waiting_client, overlapping_workshop)
    join_waitlist(waiting_client, workshop)
    cancel_seat(client, workshop)

    cancel_seat(waiting_client, overlapping_workshop)

    assert has_seat(waiting_client, workshop)


def test_promoted_user_is_mailed(client, workshop, waiting_clients, outbox):
    cancel_seat(client, workshop)

    assert [(message.recipients, message.subject) for message in outbox] == [
        ([waiting_clients[0].user.email], f"You have a seat: {workshop.title}")
    ]
