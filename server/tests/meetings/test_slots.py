from datetime import date, time

from health_summit.meetings.slots import list_slots
from tests.meetings.factories import MemberClient
from tests.support.clock import get_event_time
from tests.support.factories import EventFactory, ExhibitorFactory, SessionFactory


def test_free_slots_run_from_now_until_closing_time(requester, invitee):
    slots = requester.get_options(invitee).json["slots"]

    assert slots[0]["start"] == get_event_time("10:30").isoformat()
    assert slots[-1]["end"] == get_event_time("18:00", day=2).isoformat()
    assert [slot["day"] for slot in slots] == [1] * 15 + [2] * 18


def test_slots_follow_local_time_across_a_daylight_saving_change():
    event = EventFactory.build(first_day=date(2027, 3, 27), second_day=date(2027, 3, 28))

    slots = list_slots(event)

    assert [slots[0].start.hour, slots[18].start.hour] == [8, 7]


def test_no_slot_runs_past_closing_time():
    event = EventFactory.build(opens_at=time(9, 15), closes_at=time(10, 30))

    starts = [slot.start for slot in list_slots(event) if slot.day == 1]

    assert starts == [get_event_time("09:15"), get_event_time("09:45")]


def test_an_accepted_meeting_of_either_person_removes_only_its_slot(requester, invitee):
    all_starts = requester.list_free_starts(invitee)
    requester.book_meeting(MemberClient(), "13:00")
    MemberClient().book_meeting(invitee, "15:00")

    removed_starts = set(all_starts) - set(requester.list_free_starts(invitee))

    assert removed_starts == {get_event_time(start).isoformat() for start in ("13:00", "15:00")}


def test_a_pending_request_blocks_no_slot(requester, invitee):
    MemberClient().request_meeting(invitee, "13:00")

    assert get_event_time("13:00").isoformat() in requester.list_free_starts(invitee)


def test_the_other_persons_schedule_does_not_show_in_the_options(requester, invitee):
    options = requester.get_options(invitee).json

    assert invitee.put(f"/me/schedule/{SessionFactory().id}").status_code == 204

    assert requester.get_options(invitee).json == options


def test_places_are_the_meeting_points_and_the_stand(requester):
    staff = MemberClient(exhibitor_id=ExhibitorFactory(stand="B4").id)

    assert requester.get_options(staff).json["places"] == ["Lounge", "Main entrance", "Stand B4"]
