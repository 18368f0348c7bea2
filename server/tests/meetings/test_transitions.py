import pytest

from health_summit.accounts.signals import user_deleting
from health_summit.chat.blocks import block_user
from health_summit.core.transaction import open_transaction
from health_summit.meetings.models import Meeting
from health_summit.meetings.tasks import expire_pending_requests
from health_summit.notifications.models import Notification
from tests.meetings.factories import MemberClient
from tests.support.clients import get_error
from tests.support.clock import get_event_time
from tests.support.database import count_rows


@pytest.fixture
def meeting(requester, invitee):
    return requester.request_meeting(invitee, "13:00", note="About the pilot").json


@pytest.mark.parametrize(
    ("action", "status"),
    [("accept", "accepted"), ("decline", "declined"), ("cancel", "cancelled")],
)
def test_an_answer_shows_in_both_lists(requester, invitee, meeting, action, status):
    invitee.update_meeting(meeting, action)

    assert requester.list_statuses() == invitee.list_statuses() == [status]


@pytest.mark.parametrize("action", ["accept", "decline", "cancel"])
def test_a_repeated_answer_notifies_once(requester, invitee, meeting, action):
    responses = [invitee.update_meeting(meeting, action) for _attempt in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert count_rows(Notification, user_id=requester.user.id) == 1


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_the_requester_cannot_answer(requester, meeting, action):
    assert get_error(requester.update_meeting(meeting, action)) == (403, "invitee_only")


@pytest.mark.parametrize("action", ["accept", "decline", "cancel"])
def test_another_pairs_meeting_is_not_found(meeting, action):
    organizer = MemberClient(role="organizer")

    assert get_error(organizer.update_meeting(meeting, action)) == (404, "not_found")


def test_accepting_declines_both_peoples_other_requests_for_the_slot(requester, invitee, meeting):
    same_slot_requester, same_slot_invitee, later_requester = (MemberClient() for _ in range(3))
    same_slot_requester.request_meeting(invitee, "13:00")
    requester.request_meeting(same_slot_invitee, "13:00")
    later_requester.request_meeting(invitee, "13:30")

    invitee.update_meeting(meeting, "accept")

    assert same_slot_requester.list_statuses() == ["declined"]
    assert same_slot_invitee.list_statuses() == ["declined"]
    assert later_requester.list_statuses() == ["pending"]


def test_a_cancelled_request_cannot_be_accepted(requester, invitee, meeting):
    requester.update_meeting(meeting, "cancel")

    assert get_error(invitee.update_meeting(meeting, "accept")) == (409, "request_closed")


def test_a_request_cannot_be_accepted_after_a_block(requester, invitee, meeting):
    with open_transaction():
        block_user(requester.user, invitee.user.id)

    assert get_error(invitee.update_meeting(meeting, "accept")) == (403, "meeting_unavailable")


def test_cancelling_frees_the_slot(requester, invitee):
    requester.update_meeting(requester.book_meeting(invitee, "13:00"), "cancel")

    assert MemberClient().book_meeting(invitee, "13:00")["status"] == "accepted"


def test_a_finished_meeting_cannot_be_cancelled(requester, invitee, clock):
    meeting = requester.book_meeting(invitee, "13:00")
    clock.now = get_event_time("13:30")

    assert get_error(requester.update_meeting(meeting, "cancel")) == (409, "meeting_ended")


def test_a_started_request_reads_as_declined_before_the_job_runs(invitee, meeting, clock):
    clock.now = get_event_time("13:00")

    assert invitee.list_statuses() == ["declined"]
    assert get_error(invitee.update_meeting(meeting, "accept")) == (409, "request_closed")


def test_a_started_request_does_not_count_toward_the_five(requester, invitee, clock):
    for _index in range(5):
        requester.request_meeting(MemberClient(), "13:00")
    clock.now = get_event_time("13:00")

    assert requester.request_meeting(invitee, "14:00").status_code == 201


def test_a_started_request_does_not_block_the_pair(requester, invitee, meeting, clock):
    clock.now = get_event_time("13:00")

    requester.request_meeting(invitee, "14:00")

    assert requester.list_statuses() == ["declined", "pending"]


def test_the_job_declines_started_requests_and_notifies_once(requester, meeting, clock):
    requester.request_meeting(MemberClient(), "13:30")
    clock.now = get_event_time("13:00")

    expire_pending_requests()
    expire_pending_requests()

    assert count_rows(Meeting, status="declined") == count_rows(Meeting, status="pending") == 1
    assert count_rows(Notification, title="Your meeting request expired") == 1


def test_deletion_cancels_future_meetings_only(requester, invitee, meeting, clock):
    invitee.update_meeting(meeting, "accept")
    requester.book_meeting(MemberClient(), "10:30")
    clock.now = get_event_time("12:00")

    with open_transaction():
        user_deleting.send(requester.user)

    assert count_rows(Meeting, start=get_event_time("13:00"), status="cancelled") == 1
    assert count_rows(Meeting, start=get_event_time("10:30"), status="accepted") == 1


def test_deletion_erases_the_users_notes(requester, meeting):
    with open_transaction():
        user_deleting.send(requester.user)

    assert count_rows(Meeting, note="") == 1


def test_a_suspended_person_leaves_the_list_and_frees_the_slot(
    requester, invitee, organizer_client
):
    requester.book_meeting(invitee, "13:00")

    organizer_client.post(f"/organizer/participants/{requester.user_id}/suspension")

    assert invitee.list_statuses() == []
    assert MemberClient().book_meeting(invitee, "13:00")["status"] == "accepted"
