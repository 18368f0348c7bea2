from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from health_summit.extensions import db
from health_summit.programme.models import SessionStatus
from health_summit.workshops import seats
from health_summit.workshops.models import Reservation
from tests.support.clients import get_error
from tests.support.clock import get_event_time
from tests.support.database import count_rows, reload_row, run_concurrently
from tests.support.factories import SessionFactory, WorkshopFactory
from tests.support.polling import wait_until
from tests.workshops.helpers import (
    cancel_seat,
    count_seat_locks,
    create_clients,
    has_seat,
    reserve_seat,
)


def test_reserving_puts_the_workshop_on_the_schedule(client):
    workshop = WorkshopFactory()

    reserve_seat(client, workshop)

    schedule = client.get("/me/schedule").json
    assert [item["sessionId"] for item in schedule["items"]] == [str(workshop.id)]
    assert schedule["reservedSessionIds"] == [str(workshop.id)]


def test_star_alone_holds_no_seat(client):
    workshop = WorkshopFactory()

    client.put(f"/me/schedule/{workshop.id}")

    assert client.get("/seats").json == [{"sessionId": str(workshop.id), "reservedCount": 0}]


def test_repeated_reservation_returns_the_same_seat_even_when_full(client):
    workshop = WorkshopFactory(capacity=1)

    first, second = reserve_seat(client, workshop), reserve_seat(client, workshop)

    assert second.json == first.json


def test_twenty_users_racing_for_the_last_seat_get_one():
    workshop = WorkshopFactory(capacity=10)
    for client in create_clients(9):
        reserve_seat(client, workshop)

    responses = run_concurrently(
        lambda client=client: reserve_seat(client, workshop) for client in create_clients(20)
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert reload_row(workshop).reserved_count == count_rows(Reservation) == 10


def test_one_user_racing_for_overlapping_workshops_gets_one(client):
    workshops = WorkshopFactory.create_batch(8)

    responses = run_concurrently(
        lambda workshop=workshop: reserve_seat(client, workshop) for workshop in workshops
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_concurrent_cancellations_release_one_seat():
    workshop = WorkshopFactory()
    clients = create_clients(9)
    for client in clients:
        reserve_seat(client, workshop)

    run_concurrently(
        lambda client=client: cancel_seat(client, workshop) for client in clients[:4] * 2
    )

    assert reload_row(workshop).reserved_count == 5


def test_reservation_that_waited_for_the_lock_sees_a_cancellation(client):
    workshop = WorkshopFactory()
    path = f"/sessions/{workshop.id}/reservation"
    seats.lock_seats()

    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(client.post, path)
        wait_until(lambda: count_seat_locks(granted=False))
        workshop.status = SessionStatus.CANCELLED
        db.session.commit()

    assert get_error(response.result()) == (409, "session_cancelled")


def test_overlap_error_names_the_other_workshop(client):
    reserve_seat(client, WorkshopFactory(title="Sleep lab", start=get_event_time("11:00")))

    response = reserve_seat(client, WorkshopFactory(start=get_event_time("11:59")))

    assert get_error(response) == (409, "workshop_overlap")
    assert response.json["details"] == {"title": "Sleep lab"}


def test_adjacent_workshops_do_not_overlap(client):
    reserve_seat(client, WorkshopFactory(start=get_event_time("11:00")))

    assert reserve_seat(client, WorkshopFactory(start=get_event_time("12:00"))).status_code == 200


def test_database_refuses_overlapping_seats(user):
    for workshop in WorkshopFactory.create_batch(2):
        during = seats.get_interval(workshop)
        db.session.add(Reservation(user_id=user.id, session_id=workshop.id, during=during))

    with pytest.raises(IntegrityError, match="ex_reservations_overlap"):
        db.session.flush()


def test_reserving_closes_at_the_start(client, clock):
    workshop = WorkshopFactory(start=clock.now)

    assert get_error(reserve_seat(client, workshop)) == (409, "reservation_closed")


def test_cancelling_closes_at_the_start(client, clock):
    workshop = WorkshopFactory()
    reserve_seat(client, workshop)
    clock.now = workshop.start

    assert get_error(cancel_seat(client, workshop)) == (409, "cancellation_closed")


def test_cancelled_seat_can_be_reserved_again(client):
    workshop = WorkshopFactory(capacity=1)
    reserve_seat(client, workshop)
    cancel_seat(client, workshop)

    reserve_seat(client, workshop)

    assert has_seat(client, workshop)


def test_talk_cannot_be_reserved(client):
    assert get_error(reserve_seat(client, SessionFactory())) == (409, "not_a_workshop")


def test_cancelled_workshop_cannot_be_reserved(client):
    workshop = WorkshopFactory(status=SessionStatus.CANCELLED)

    assert get_error(reserve_seat(client, workshop)) == (409, "session_cancelled")


@pytest.mark.parametrize("session_id", [uuid4(), "seven"], ids=["unknown", "malformed"])
def test_invalid_session_id_is_not_found(client, session_id):
    assert get_error(client.post(f"/sessions/{session_id}/reservation")) == (404, "not_found")
