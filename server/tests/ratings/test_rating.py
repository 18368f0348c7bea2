from datetime import UTC, date, datetime
from functools import partial

import pytest

from health_summit.programme.models import SessionStatus, SessionType
from health_summit.ratings.models import Rating
from health_summit.ratings.service import get_edit_deadline
from tests.support.clients import get_error
from tests.support.clock import get_event_time
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import EventFactory, SessionFactory

pytestmark = pytest.mark.usefixtures("event")

create_started_session = partial(SessionFactory, start=get_event_time("09:00"))


def rate_session(client, session, stars=4, **values):
    return client.put(f"/sessions/{session.id}/rating", json={"stars": stars, **values})


def test_rating_opens_at_the_start(client, clock):
    session = SessionFactory()
    clock.now = session.start
    clock.advance(seconds=-1)
    assert get_error(rate_session(client, session)) == (409, "rating_not_open")

    clock.now = session.start
    assert rate_session(client, session).status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [*(("stars", value) for value in (0, 6, 4.5, "4", True, None)), ("comment", "x" * 501)],
)
def test_invalid_rating_names_the_field(client, field_name, value):
    response = rate_session(client, create_started_session(), **{field_name: value})

    assert list(response.json["fields"]) == [field_name]


def test_second_rating_replaces_the_first(client):
    session = create_started_session()
    rate_session(client, session, 2, comment="Slow")

    rate_session(client, session, 5)

    assert client.get("/me/ratings").json == [
        {
            "sessionId": str(session.id),
            "stars": 5,
            "comment": "",
            "editableUntil": "2027-05-14T22:00:00+00:00",
        }
    ]


def test_concurrent_ratings_store_one_row(client):
    session = create_started_session()

    responses = run_concurrently(
        partial(rate_session, client, session, stars) for stars in range(1, 6)
    )

    assert {response.status_code for response in responses} == {200}
    assert count_rows(Rating) == 1


@pytest.mark.parametrize(
    ("end", "deadline"),
    [
        (get_event_time("23:45"), get_event_time("00:00", day=2)),
        (get_event_time("00:30", day=2), get_event_time("01:30", day=2)),
    ],
)
def test_rating_is_editable_until_the_deadline(client, clock, end, deadline):
    session = create_started_session(end=end)
    rate_session(client, session, 1)
    clock.now = deadline
    clock.advance(seconds=-1)
    assert rate_session(client, session, 2).status_code == 200

    clock.now = deadline
    assert get_error(rate_session(client, session, 3)) == (409, "rating_locked")


def test_deadline_follows_a_daylight_saving_change():
    event = EventFactory.build(first_day=date(2027, 3, 27), second_day=date(2027, 3, 28))
    session_end = datetime(2027, 3, 27, 12, tzinfo=UTC)

    assert get_edit_deadline(event, 1, session_end) == datetime(2027, 3, 27, 23, tzinfo=UTC)
    assert get_edit_deadline(event, 2, session_end) == datetime(2027, 3, 28, 22, tzinfo=UTC)


def test_first_rating_and_its_retry_are_accepted_after_the_deadline(client, clock):
    session = create_started_session()
    clock.advance(days=7)

    assert [rate_session(client, session).status_code for _ in range(2)] == [200, 200]


def test_speaker_cannot_rate_their_own_session(client):
    session = create_started_session(speakers=[client.user])

    assert get_error(rate_session(client, session)) == (403, "own_session")


@pytest.mark.parametrize(
    "attributes", [{"type": SessionType.BREAK}, {"status": SessionStatus.CANCELLED}]
)
def test_break_and_cancelled_session_take_no_rating(client, attributes):
    response = rate_session(client, create_started_session(**attributes))

    assert get_error(response) == (409, "rating_unavailable")
