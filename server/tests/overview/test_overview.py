from tests.meetings.factories import MemberClient
from tests.polls.factories import PollFactory
from tests.support.clock import DEFAULT_TIME
from tests.support.factories import CategoryFactory, ExhibitorFactory, SessionFactory, UserFactory


def test_overview_counts(organizer_client):
    UserFactory(role="speaker")
    UserFactory(onboarded_at=None)
    UserFactory(deleted_at=DEFAULT_TIME)
    SessionFactory.create_batch(4)
    ExhibitorFactory.create_batch(5)
    CategoryFactory.create_batch(6)

    assert organizer_client.get("/organizer/overview").json == {
        "registeredCount": 3,
        "attendeeCount": 1,
        "signedInCount": 2,
        "meetingCount": 0,
        "openReportCount": 0,
        "openPollCount": 0,
        "sessionCount": 4,
        "exhibitorCount": 5,
        "categoryCount": 6,
    }


def test_only_accepted_meetings_count(organizer_client, event):
    MemberClient().book_meeting(MemberClient())
    MemberClient().request_meeting(MemberClient())

    assert organizer_client.get("/organizer/overview").json["meetingCount"] == 1


def test_only_open_polls_count(organizer_client):
    for status in ("draft", "open", "closed"):
        PollFactory(status=status)

    assert organizer_client.get("/organizer/overview").json["openPollCount"] == 1
