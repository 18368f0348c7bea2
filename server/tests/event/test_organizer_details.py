from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingBooking
from health_summit.workshops.models import Reservation
from tests.meetings.factories import MemberClient
from tests.support.clients import get_error
from tests.support.clock import get_event_time
from tests.support.database import reload_row
from tests.support.factories import SessionFactory, UserFactory, WorkshopFactory

DETAILS = {
    "name": "Health Summit",
    "firstDay": "2027-05-14",
    "secondDay": "2027-05-15",
    "timeZone": "Europe/Berlin",
    "opensAt": "09:00",
    "closesAt": "18:00",
    "venueName": "Congress Centre",
    "meetingPoints": ["Lounge"],
    "supportEmail": "help@example.org",
}
ONE_DAY_LATER = {"firstDay": "2027-05-15", "secondDay": "2027-05-16"}


def save_event(client, **changes):
    return client.put("/organizer/event", json=DETAILS | changes)


def list_starts(model):
    return sorted(interval.lower for interval in db.session.scalars(select(model.during)))


def test_first_save_publishes_the_event(organizer_client, anonymous_client):
    save_event(organizer_client)

    assert anonymous_client.get("/event").json.items() >= DETAILS.items()


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"secondDay": "2027-05-14"}, "secondDay"),
        ({"firstDay": "0001-01-01"}, "firstDay"),
        ({"closesAt": "08:00"}, "closesAt"),
        ({"timeZone": "Europe"}, "timeZone"),
        ({"latitude": 52.5}, "longitude"),
        ({"latitude": 91, "longitude": 0}, "latitude"),
        ({"meetingPoints": []}, "meetingPoints"),
    ],
)
def test_invalid_details_name_the_field(organizer_client, changes, field_name):
    response = save_event(organizer_client, **changes)

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])


@pytest.mark.usefixtures("event")
class TestRescheduling:
    def test_other_details_change_without_confirmation(self, organizer_client):
        SessionFactory()

        assert save_event(organizer_client, name="Longevity Days").status_code == 200

    def test_new_dates_need_confirmation(self, organizer_client):
        SessionFactory()

        response = save_event(organizer_client, **ONE_DAY_LATER)

        assert get_error(response) == (409, "plans_would_move")
        assert response.json["details"] == {"sessionCount": 1, "meetingCount": 0}
        assert organizer_client.get("/event").json["firstDay"] == "2027-05-14"

    def test_new_zone_keeps_the_local_time(self, organizer_client):
        session = SessionFactory(start=get_event_time("11:00"))

        save_event(organizer_client, timeZone="America/New_York", movePlans=True)

        assert reload_row(session).start == datetime(2027, 5, 14, 15, tzinfo=UTC)

    def test_local_time_is_kept_across_a_clock_change(self, organizer_client):
        sessions = [SessionFactory(day=day, start=get_event_time("11:00", day)) for day in (1, 2)]

        save_event(organizer_client, firstDay="2027-10-30", secondDay="2027-10-31", movePlans=True)

        assert [reload_row(session).start for session in sessions] == [
            datetime(2027, 10, 30, 9, tzinfo=UTC),
            datetime(2027, 10, 31, 10, tzinfo=UTC),
        ]

    def test_seats_move_although_day_1_lands_on_the_old_day_2(self, organizer_client, client):
        starts = [get_event_time("11:00", day) for day in (1, 2)]
        for day, start in enumerate(starts, 1):
            client.post(f"/sessions/{WorkshopFactory(day=day, start=start).id}/reservation")

        save_event(organizer_client, **ONE_DAY_LATER, movePlans=True)

        assert list_starts(Reservation) == [start + timedelta(days=1) for start in starts]

    def test_meetings_move_with_their_day(self, organizer_client):
        requester, invitee = MemberClient(), MemberClient()
        invitee.update_meeting(requester.request_meeting(invitee, "11:00", day=2).json, "accept")

        save_event(organizer_client, secondDay="2027-05-17", movePlans=True)

        expected_start = get_event_time("11:00", day=4)
        assert db.session.scalar(select(Meeting.start)) == expected_start
        assert list_starts(MeetingBooking) == [expected_start] * 2

    def test_each_participant_is_told_once(self, organizer_client, client, user, outbox):
        UserFactory(onboarded_at=None)
        for session in SessionFactory.create_batch(2):
            client.put(f"/me/schedule/{session.id}")

        save_event(organizer_client, **ONE_DAY_LATER, movePlans=True)

        assert [message.recipients for message in outbox] == [[user.email]]
        assert "Saturday 15 May 2027 and Sunday 16 May 2027" in outbox[0].body
