import icalendar
import pytest

from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingStatus
from tests.support.clock import get_event_time
from tests.support.factories import SessionFactory, UserFactory

pytestmark = pytest.mark.usefixtures("event")


def list_entries(client):
    return icalendar.Calendar.from_ical(client.get("/me/calendar").data).events


def add_meeting(requester, invitee, status):
    start, end = get_event_time("13:00"), get_event_time("13:30")
    parties = {"requester_id": requester.id, "invitee_id": invitee.id}
    db.session.add(Meeting(start=start, end=end, place="Lounge", status=status, **parties))
    db.session.commit()


def test_calendar_holds_stars_own_talks_and_accepted_meetings(client, user):
    starred = SessionFactory(title="Starred", start=get_event_time("11:00"))
    SessionFactory(title="Own talk", start=get_event_time("12:00"), speakers=[user])
    SessionFactory(title="Unrelated")
    add_meeting(UserFactory(name="Jonas"), user, MeetingStatus.ACCEPTED)
    add_meeting(user, UserFactory(name="Priya"), MeetingStatus.PENDING)
    client.put(f"/me/schedule/{starred.id}")

    summaries = [entry["summary"] for entry in list_entries(client)]

    assert summaries == ["Starred", "Own talk", "Meeting with Jonas"]


def test_moved_session_keeps_its_uid(client, user):
    session = SessionFactory(speakers=[user])
    (first_entry,) = list_entries(client)
    session.start = get_event_time("10:30")
    db.session.commit()

    (second_entry,) = list_entries(client)

    assert (second_entry.uid, second_entry.start) == (first_entry.uid, get_event_time("10:30"))


def test_title_with_calendar_syntax_stays_text(client, user):
    title = "Łódź; a, b\nEND:VEVENT"
    SessionFactory(title=title, speakers=[user])

    assert [entry["summary"] for entry in list_entries(client)] == [title]
