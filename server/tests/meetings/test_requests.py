from uuid import uuid4

import pytest

from health_summit.chat.blocks import block_user
from health_summit.extensions import db
from health_summit.meetings.models import Meeting
from tests.meetings.factories import MemberClient
from tests.support.clients import get_error
from tests.support.clock import DEFAULT_TIME, get_event_time
from tests.support.database import count_rows, record_queries


def test_a_request_is_pending_in_both_lists(requester, invitee):
    requester.request_meeting(invitee, note="About the pilot")

    (sent,) = requester.get("/meetings").json
    (received,) = invitee.get("/meetings").json
    assert (sent["status"], sent["isIncoming"]) == ("pending", False)
    assert (received["status"], received["isIncoming"]) == ("pending", True)
    assert received["otherPerson"]["name"] == "Maya Lind"
    assert received["note"] == "About the pilot"
    assert received["end"] == get_event_time("13:30").isoformat()


def test_only_the_two_people_get_the_socket_event(requester, invitee):
    sockets = [client.connect_socket() for client in (requester, invitee, MemberClient())]

    meeting = requester.request_meeting(invitee).json

    update = {"id": meeting["id"], "status": "pending"}
    assert [socket.get_payloads("meeting:update") for socket in sockets] == [[update], [update], []]


def test_the_invitee_is_notified_in_event_time(requester, invitee):
    socket = invitee.connect_socket()

    requester.request_meeting(invitee, "13:00")

    (notification,) = socket.get_payloads("notification:new")
    assert notification["title"] == "Maya Lind would like to meet"
    assert notification["body"].startswith("Fri 13:00 · Lounge")


def test_a_repeated_request_is_stored_once(requester, invitee):
    meetings = [requester.request_meeting(invitee).json for _attempt in range(2)]

    assert meetings[0] == meetings[1]
    assert count_rows(Meeting) == 1


def test_a_pair_has_one_pending_request_in_either_direction(requester, invitee):
    requester.request_meeting(invitee, "13:00")

    responses = [requester.request_meeting(invitee, "14:00"), invitee.request_meeting(requester)]

    assert list(map(get_error, responses)) == [(409, "request_already_pending")] * 2


def test_a_sixth_pending_request_is_refused(requester, invitee):
    for _index in range(5):
        assert requester.request_meeting(MemberClient()).status_code == 201

    assert get_error(requester.request_meeting(invitee)) == (409, "too_many_pending_requests")


def test_a_slot_with_an_accepted_meeting_is_refused(requester, invitee):
    MemberClient().book_meeting(invitee, "13:00")

    assert get_error(requester.request_meeting(invitee, "13:00")) == (409, "slot_taken")


@pytest.mark.parametrize(
    ("local_time", "day", "code"),
    [
        ("18:00", 1, "slot_outside_hours"),
        ("08:30", 2, "slot_outside_hours"),
        ("13:00", 3, "slot_outside_hours"),
        ("13:10", 1, "invalid_input"),
        ("10:00", 1, "slot_passed"),
    ],
)
def test_an_invalid_start_is_refused(requester, invitee, local_time, day, code):
    response = requester.request_meeting(invitee, local_time, day)

    assert get_error(response) == (422, code)
    assert list(response.json["fields"]) == ["start"]


@pytest.mark.parametrize(("name", "value"), [("place", " "), ("note", "x" * 501), ("start", "13")])
def test_an_invalid_field_is_named(requester, invitee, name, value):
    response = requester.request_meeting(invitee, **{name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [name])


@pytest.mark.parametrize("attributes", [{"networking_opt_in": False}, {"onboarded_at": None}])
def test_a_person_outside_networking_cannot_be_invited(requester, attributes):
    person = MemberClient(**attributes)

    responses = [requester.get_options(person), requester.request_meeting(person)]

    assert list(map(get_error, responses)) == [(403, "invitee_not_networking")] * 2


def test_a_suspended_person_cannot_be_invited(requester):
    person = MemberClient(suspended_at=DEFAULT_TIME)

    assert get_error(requester.request_meeting(person)) == (403, "invitee_not_networking")


def test_an_unknown_invitee_is_not_found(requester, invitee):
    assert requester.request_meeting(invitee, inviteeId=str(uuid4())).status_code == 404


def test_a_user_cannot_invite_themself(requester):
    assert get_error(requester.request_meeting(requester)) == (403, "meeting_with_self")


def test_a_block_stops_requests_in_both_directions(requester, invitee):
    block_user(invitee.user, requester.user.id)
    db.session.commit()

    responses = [requester.request_meeting(invitee), invitee.request_meeting(requester)]

    assert list(map(get_error, responses)) == [(403, "meeting_unavailable")] * 2


def test_the_list_takes_one_query_after_authentication(invitee):
    for _index in range(3):
        MemberClient().request_meeting(invitee)

    with record_queries() as statements:
        statuses = invitee.list_statuses()

    assert (len(statuses), len(statements)) == (3, 2)
