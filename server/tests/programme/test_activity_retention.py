"""Editing or importing a session again keeps what participants did with it."""

import pytest

from health_summit.programme.models import ScheduleItem
from health_summit.questions.models import Question
from health_summit.ratings.models import Rating
from health_summit.workshops.models import Reservation
from tests.imports.support import import_programme
from tests.questions.factories import QuestionFactory
from tests.ratings.factories import RatingFactory
from tests.support.clock import get_event_time
from tests.support.database import count_rows, reload_row
from tests.support.factories import WorkshopFactory

NEW_START, NEW_END = get_event_time("14:00"), get_event_time("15:00")


@pytest.fixture
def workshop(event, client):
    workshop = WorkshopFactory(title="Yoga")
    client.post(f"/sessions/{workshop.id}/reservation")
    QuestionFactory(session_id=workshop.id)
    RatingFactory(session_id=workshop.id)
    return workshop


def count_activity(workshop):
    """Return the number of stars, seats, questions and ratings."""
    return [
        count_rows(ScheduleItem, session_id=workshop.id),
        count_rows(Reservation, session_id=workshop.id, status="confirmed"),
        count_rows(Question, session_id=workshop.id),
        count_rows(Rating, session_id=workshop.id),
    ]


def test_edit_keeps_stars_seats_questions_and_ratings(organizer_client, workshop):
    changes = {"title": "Chair yoga", "start": NEW_START.isoformat(), "end": NEW_END.isoformat()}

    organizer_client.patch(f"/organizer/sessions/{workshop.id}", json=changes)

    assert (reload_row(workshop).start, count_activity(workshop)) == (NEW_START, [1, 1, 1, 1])


def test_import_keeps_stars_seats_questions_and_ratings(workshop):
    import_programme("Title,Day,Time\nYoga,1,14:00-15:00")

    assert (reload_row(workshop).start, count_activity(workshop)) == (NEW_START, [1, 1, 1, 1])
