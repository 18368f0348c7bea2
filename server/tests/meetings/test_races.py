from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from health_summit.extensions import db
from health_summit.meetings.models import Meeting
from health_summit.meetings.transitions import book_interval
from tests.meetings.factories import MemberClient
from tests.support.database import count_rows, run_concurrently


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_one_of_concurrent_acceptances_by_one_invitee_succeeds(invitee):
    meetings = [MemberClient().request_meeting(invitee).json for _index in range(6)]

    responses = run_concurrently(
        partial(invitee.update_meeting, meeting, "accept") for meeting in meetings
    )

    assert list_status_codes(responses) == [200] + [409] * 5
    assert count_rows(Meeting, status="accepted") == 1


def test_one_of_concurrent_acceptances_of_one_requester_succeeds(requester):
    invitees = [MemberClient() for _index in range(5)]
    acceptances = [
        partial(invitee.update_meeting, requester.request_meeting(invitee).json, "accept")
        for invitee in invitees
    ]

    responses = run_concurrently(acceptances)

    assert list_status_codes(responses) == [200] + [409] * 4
    assert count_rows(Meeting, status="accepted") == 1


def test_concurrent_requests_never_exceed_five(requester):
    invitees = [MemberClient() for _index in range(10)]

    responses = run_concurrently(partial(requester.request_meeting, other) for other in invitees)

    assert list_status_codes(responses) == [201] * 5 + [409] * 5
    assert count_rows(Meeting) == 5


def test_concurrent_requests_within_a_pair_leave_one_pending(requester, invitee):
    responses = run_concurrently(
        partial(sender.request_meeting, recipient, local_time)
        for sender, recipient in ((requester, invitee), (invitee, requester))
        for local_time in ("13:00", "14:00", "15:00")
    )

    assert list_status_codes(responses) == [201] + [409] * 5


def test_the_database_refuses_overlapping_bookings(requester, invitee):
    meetings = [sender.request_meeting(invitee).json for sender in (requester, MemberClient())]

    for meeting in [db.session.get(Meeting, meeting["id"]) for meeting in meetings]:
        book_interval(meeting)

    with pytest.raises(IntegrityError, match="ex_meeting_bookings_overlap"):
        db.session.flush()
