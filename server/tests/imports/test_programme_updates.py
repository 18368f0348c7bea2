import pytest
from sqlalchemy import select

from health_summit.extensions import db
from health_summit.notifications.models import Notification
from health_summit.programme.models import ScheduleItem
from health_summit.programme.service import list_sessions
from health_summit.workshops.seats import list_reserved_session_ids
from tests.imports.support import import_programme, list_outcomes
from tests.support.clock import get_event_time
from tests.support.database import count_rows
from tests.support.factories import WorkshopFactory

pytestmark = pytest.mark.usefixtures("event")


def import_sessions(*lines):
    return import_programme("\n".join(["Title,Day,Time,Room,ID,Speakers,Status,Seats", *lines]))


def get_ids_by_title():
    return {session.title: session.id for session in list_sessions()}


@pytest.fixture
def workshops(client):
    """Yoga at 11:00 and Cooking at 14:00, both reserved by `client`."""
    sessions = [
        WorkshopFactory(title="Yoga", start=get_event_time("11:00")),
        WorkshopFactory(title="Cooking", start=get_event_time("14:00")),
    ]
    for session in sessions:
        client.post(f"/sessions/{session.id}/reservation")
    return sessions


def test_importing_the_same_file_changes_nothing():
    lines = ("Sleep,1,11:00-12:00,Hall,,Ada; Bo", "Lunch,1,12:00-13:00", "Lunch,2,12:00-13:00")
    import_sessions(*lines)

    assert [row.action for row in import_sessions(*lines)] == ["unchanged"] * 3


@pytest.mark.parametrize(
    ("first_line", "second_line"),
    [
        ("Sleep,1,11:00-12:00,Hall", "Sleep,1,15:00-16:00,Studio"),
        ("Sleep,1,11:00-12:00,Hall", "SLEEP!,2,15:00-16:00,Hall"),
        ("Sleep and mmory,1,11:00-12:00,Hall", "Sleep and memory,1,11:00-12:00,Hall"),
        ("To be announced,1,11:00-12:00,Hall,,Ada", "Sleep,1,11:00-12:00,Hall,,Ada"),
        ("Sleep,1,11:00-12:00,Hall,S1", "Rest,2,15:00-16:00,Studio,S1"),
        ("Sleep,1,11:00-12:00,Hall,1", "Rest,1,15:00-16:00,Studio,1"),
    ],
    ids=["moved", "other day", "corrected", "renamed", "same id", "same row number"],
)
def test_a_changed_session_is_updated(first_line, second_line):
    import_sessions(first_line)

    rows = import_sessions(second_line)

    assert (rows[0].action, len(list_sessions())) == ("update", 1)


@pytest.mark.parametrize(
    ("first_line", "second_line"),
    [
        ("Sleep,1,11:00-12:00,Hall", "Nutrition,1,11:00-12:00,Hall"),
        ("Lunch,1,12:00-13:00", "Lunch,2,12:00-13:00"),
        ("Yoga,1,11:00-12:00,Hall,Y1", "Yoga,1,15:00-16:00,Hall,Y2"),
        ("Sleep,1,11:00-12:00,Hall,1", "Nutrition,2,11:00-12:00,Hall,1"),
    ],
    ids=["same slot", "break of the other day", "other id", "row number of the other day"],
)
def test_another_session_is_added(first_line, second_line):
    import_sessions(first_line)

    rows = import_sessions(second_line)

    assert (rows[0].action, len(list_sessions())) == ("add", 2)


def test_renumbered_rows_keep_their_sessions():
    import_sessions("Sleep,1,11:00-12:00,Hall,1")
    session_id = get_ids_by_title()["Sleep"]

    import_sessions("Welcome,1,11:00-11:30,Hall,1", "Sleep,1,11:30-12:30,Hall,2")

    assert get_ids_by_title()["Sleep"] == session_id


def test_sessions_with_one_title_move_to_the_nearest_time():
    import_sessions("Yoga,1,11:00-12:00", "Yoga,1,15:00-16:00")
    session_ids = [session.id for session in list_sessions()]

    import_sessions("Yoga,1,15:30-16:30", "Yoga,1,11:30-12:30")

    assert [session.id for session in list_sessions()] == session_ids


def test_a_repeated_row_is_skipped():
    rows = import_sessions("Sleep,1,11:00-12:00", "Sleep,1,11:00-12:00")

    assert list_outcomes(rows) == ["add", "skip duplicate_of_line"]


def test_a_move_keeps_stars_and_seats_and_sends_one_notice(workshops, user, outbox):
    import_sessions("Yoga,1,12:00-13:00,Studio")

    assert len(list_reserved_session_ids(user.id)) == count_rows(ScheduleItem) == 2
    assert count_rows(Notification, user_id=user.id) == len(outbox) == 1


def test_swapping_two_workshops_costs_no_seat(workshops, user):
    rows = import_sessions("Yoga,1,14:00-15:00", "Cooking,1,11:00-12:00")

    assert list_outcomes(rows) == ["update", "update"]
    assert len(list_reserved_session_ids(user.id)) == 2


def test_a_move_onto_another_seat_names_the_holder_and_releases_the_moved_seat(workshops, user):
    (row,) = import_sessions("Yoga,1,14:30-15:30")

    assert [(note.code, note.value) for note in row.notes] == [("seats_lost", user.name)]
    assert list_reserved_session_ids(user.id) == [workshops[1].id]
    assert "has been released" in db.session.scalars(select(Notification.body)).one()


def test_two_moves_into_one_slot_cost_one_seat(workshops, user):
    rows = import_sessions("Yoga,1,16:00-17:00", "Cooking,1,16:00-17:00")

    assert sorted(list_outcomes(rows)) == ["update", "update seats_lost"]
    assert len(list_reserved_session_ids(user.id)) == 1


def test_a_move_into_the_slot_of_a_cancelled_workshop_keeps_its_seat(workshops, user):
    import_sessions("Yoga,1,14:00-15:00", "Cooking,1,14:00-15:00,,,,Cancelled")

    assert list_reserved_session_ids(user.id) == [workshops[0].id]


def test_a_capacity_below_the_reserved_seats_is_skipped():
    workshop = WorkshopFactory(title="Yoga", reserved_count=5)

    rows = import_sessions("Yoga,1,11:00-12:00,,,,,4")

    assert list_outcomes(rows) == ["skip capacity_below_reserved"]
    assert workshop.capacity == 10
