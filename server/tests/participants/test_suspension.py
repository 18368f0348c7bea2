from functools import partial

from health_summit.accounts.models import Role, User
from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingStatus
from health_summit.workshops.models import WaitlistEntry
from tests.meetings.factories import MemberClient
from tests.support.clients import ApiClient, get_error
from tests.support.clock import DEFAULT_TIME
from tests.support.database import count_rows, reload_row, run_concurrently
from tests.support.factories import UserFactory, WorkshopFactory


def get_path(user):
    return f"/organizer/participants/{user.id}"


def test_suspension_revokes_access(organizer_client, client, user):
    socket = client.connect_socket()

    organizer_client.post(f"{get_path(user)}/suspension")

    assert get_error(client.get("/me")) == (401, "invalid_token")
    assert not socket.is_connected()


def test_suspension_cancels_future_meetings(organizer_client, event):
    requester, invitee = MemberClient(), MemberClient()
    requester.book_meeting(invitee)

    organizer_client.post(f"{get_path(requester.user)}/suspension")

    assert count_rows(Meeting, status=MeetingStatus.CANCELLED) == 1


def test_lifted_suspension_allows_sign_in(organizer_client, anonymous_client):
    user = UserFactory(suspended_at=DEFAULT_TIME)

    organizer_client.delete(f"{get_path(user)}/suspension")

    assert anonymous_client.post("/auth/request", json={"email": user.email}).status_code == 204


def test_lifted_suspension_fills_the_seat_that_stayed_free(organizer_client):
    user = UserFactory(suspended_at=DEFAULT_TIME)
    workshop = WorkshopFactory()
    db.session.add(WaitlistEntry(user_id=user.id, session_id=workshop.id))
    db.session.commit()

    organizer_client.delete(f"{get_path(user)}/suspension")

    assert reload_row(workshop).reserved_count == 1


def test_last_organizer_cannot_be_suspended(organizer_client):
    response = organizer_client.post(f"{get_path(organizer_client.user)}/suspension")

    assert get_error(response) == (409, "last_organizer")


def test_last_organizer_who_can_sign_in_cannot_be_demoted(organizer_client):
    UserFactory(role="organizer", suspended_at=DEFAULT_TIME)
    UserFactory(role="organizer", email=None)

    response = organizer_client.patch(get_path(organizer_client.user), json={"role": "attendee"})

    assert get_error(response) == (409, "last_organizer")


def test_concurrent_demotions_leave_one_organizer():
    clients = [ApiClient(UserFactory(role="organizer")) for _ in range(8)]

    run_concurrently(
        partial(client.patch, get_path(client.user), json={"role": "attendee"})
        for client in clients
    )

    assert count_rows(User, role=Role.ORGANIZER) == 1
