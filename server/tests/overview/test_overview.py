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
