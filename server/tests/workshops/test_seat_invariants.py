from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from dev.database import clear_tables
from health_summit.core.transaction import open_transaction
from health_summit.errors import ConflictError
from health_summit.extensions import db
from health_summit.programme.editing import update_session
from health_summit.workshops import seats, service
from health_summit.workshops.models import WaitlistEntry
from tests.support.clock import get_event_time
from tests.support.factories import EventFactory, UserFactory, WorkshopFactory

USER_COUNT = 4
# Each workshop overlaps its neighbours.
START_TIMES = ("11:00", "11:30", "12:00")

OPERATIONS = {
    "reserve": lambda user, workshop, _capacity: service.reserve_seat(user.id, workshop.id),
    "cancel": lambda user, workshop, _capacity: service.cancel_reservation(user, workshop.id),
    "join": lambda user, workshop, _capacity: service.join_waitlist(user, workshop.id),
    "leave": lambda user, workshop, _capacity: service.leave_waitlist(user, workshop.id),
    "resize": lambda _user, workshop, capacity: update_session(workshop, {"capacity": capacity}),
}
steps = st.tuples(
    st.sampled_from(list(OPERATIONS)),
    st.integers(0, USER_COUNT - 1),
    st.integers(0, len(START_TIMES) - 1),
    st.integers(1, 3),
)


def assert_invariants(workshop):
    db.session.refresh(workshop)
    assert workshop.reserved_count == len(seats.list_reservations(workshop.id))
    assert workshop.reserved_count <= workshop.capacity
    if workshop.reserved_count < workshop.capacity:
        waiting_ids = select(WaitlistEntry.user_id).filter_by(session_id=workshop.id)
        for user_id in db.session.scalars(waiting_ids):
            _session, held_seat = seats.get_session_and_seat(user_id, workshop.id)
            assert held_seat


@settings(max_examples=20)
@given(st.lists(steps, min_size=12, max_size=24))
def test_no_sequence_of_changes_breaks_the_seat_invariants(sequence):
    db.session.close()
    clear_tables()
    EventFactory()
    users = UserFactory.create_batch(USER_COUNT)
    workshops = [WorkshopFactory(start=get_event_time(start), capacity=1) for start in START_TIMES]

    for name, user_index, workshop_index, capacity in sequence:
        with suppress(ConflictError), open_transaction():
            OPERATIONS[name](users[user_index], workshops[workshop_index], capacity)
        for workshop in workshops:
            assert_invariants(workshop)
