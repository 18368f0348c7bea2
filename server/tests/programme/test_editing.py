import pytest

from health_summit.core.transaction import open_transaction
from health_summit.errors import ApiError
from health_summit.programme.editing import update_session
from health_summit.programme.models import SessionStatus
from tests.support.clients import get_error
from tests.support.clock import get_event_time
from tests.support.database import reload_row
from tests.support.factories import SessionFactory, UserFactory, WorkshopFactory
from tests.workshops.helpers import count_seat_locks, create_clients, has_seat, reserve_seat

pytestmark = pytest.mark.usefixtures("event")

AFTERNOON = {"start": get_event_time("14:00"), "end": get_event_time("15:00")}


def apply_changes(session, changes, **options):
    with open_transaction():
        update_session(session, changes, **options)


def get_refusal(session, changes):
    with pytest.raises(ApiError) as raised:
        apply_changes(session, changes)
    return raised.value.body


@pytest.mark.parametrize(("factory", "lock_count"), [(SessionFactory, 0), (WorkshopFactory, 1)])
def test_only_a_workshop_is_changed_under_the_seat_lock(factory, lock_count):
    update_session(factory(), {"title": "Sleep"})

    assert count_seat_locks(granted=True) == lock_count


def test_each_affected_user_gets_one_mail(outbox):
    speaker = UserFactory()
    workshop = WorkshopFactory(speakers=[speaker])
    starring_client, reserving_client, _unaffected_client = create_clients(3)
    starring_client.put(f"/me/schedule/{workshop.id}")
    reserve_seat(reserving_client, workshop)

    apply_changes(workshop, AFTERNOON | {"room": "Lab 2"})

    expected = [speaker.email, starring_client.user.email, reserving_client.user.email]
    assert sorted(message.recipients[0] for message in outbox) == sorted(expected)


def test_notice_says_what_changed_in_event_time(user, outbox):
    apply_changes(SessionFactory(speakers=[user]), AFTERNOON | {"room": "Lab 2"})

    assert outbox[0].body == (
        "New time: Fri 14:00–15:00 (was Fri 11:00–12:00). New room: Lab 2 (was Main Stage)."
    )


def test_new_title_sends_no_notice(user, outbox):
    apply_changes(SessionFactory(speakers=[user]), {"title": "Renamed"})

    assert outbox == []


def test_agenda_marks_a_new_room(client):
    session = SessionFactory()
    client.get("/sessions")

    apply_changes(session, {"room": "Lab 2"})

    (listed,) = client.get("/sessions").json
    assert (listed["room"], listed["previousRoom"]) == ("Lab 2", "Main Stage")


def test_cancelling_releases_the_seats(client):
    workshop = WorkshopFactory()
    reserve_seat(client, workshop)

    apply_changes(workshop, {"status": SessionStatus.CANCELLED})

    assert (has_seat(client, workshop), workshop.reserved_count) == (False, 0)


def test_moved_seat_blocks_its_new_time(client):
    workshop = WorkshopFactory()
    reserve_seat(client, workshop)

    apply_changes(workshop, AFTERNOON)

    assert get_error(reserve_seat(client, WorkshopFactory(**AFTERNOON))) == (
        409,
        "workshop_overlap",
    )


def test_move_into_an_overlap_names_the_seat_holders(client, user):
    moved, unmoved = WorkshopFactory(), WorkshopFactory(**AFTERNOON)
    reserve_seat(client, moved)
    reserve_seat(client, unmoved)

    assert get_refusal(moved, AFTERNOON)["details"] == {"names": [user.name]}


def test_confirmed_move_keeps_the_seat_that_did_not_move(client):
    moved, unmoved = WorkshopFactory(), WorkshopFactory(**AFTERNOON)
    reserve_seat(client, moved)
    reserve_seat(client, unmoved)

    apply_changes(moved, AFTERNOON, release_overlapping_seats=True)

    assert (has_seat(client, moved), has_seat(client, unmoved)) == (False, True)


def test_capacity_below_the_reserved_count_is_refused():
    workshop = WorkshopFactory()
    for client in create_clients(2):
        reserve_seat(client, workshop)

    assert get_refusal(workshop, {"capacity": 1})["code"] == "capacity_below_reserved"


def test_start_outside_the_event_is_refused():
    changes = {"start": get_event_time("10:00", day=3), "end": get_event_time("11:00", day=3)}

    assert get_refusal(SessionFactory(), changes)["code"] == "outside_event"


def test_session_after_midnight_belongs_to_the_previous_day():
    session = SessionFactory(day=2)

    apply_changes(
        session, {"start": get_event_time("00:30", day=2), "end": get_event_time("01:30", day=2)}
    )

    assert session.day == 1


def test_speakers_can_be_reordered():
    first, second = UserFactory.create_batch(2)
    session = SessionFactory(speakers=[first, second])

    apply_changes(session, {"speaker_ids": [second.id, first.id]})

    assert reload_row(session).speaker_ids == [second.id, first.id]
