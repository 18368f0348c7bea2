from functools import partial
from typing import NamedTuple
from uuid import uuid4

import pytest

from health_summit.accounts.models import User
from health_summit.event.models import Category
from health_summit.expo.models import Exhibitor
from health_summit.polls.models import Poll
from health_summit.programme.models import Session
from tests.support.clients import get_error
from tests.support.clock import DEFAULT_TIME, get_event_time
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import UserFactory

pytestmark = pytest.mark.usefixtures("event")

CLIENT_ID = str(uuid4())


class Creation(NamedTuple):
    path: str
    model: type
    text_field: str
    required_values: dict

    def post(self, client, text="First", **values):
        body = {self.text_field: text, **self.required_values, **values}
        return client.post(self.path, json=body)


TALK_VALUES = {
    "type": "talk",
    "start": get_event_time("11:00").isoformat(),
    "end": get_event_time("12:00").isoformat(),
}
SESSION = Creation("/organizer/sessions", Session, "title", TALK_VALUES)
EXHIBITOR = Creation("/organizer/exhibitors", Exhibitor, "name", {})
PARTICIPANT = Creation("/organizer/participants", User, "name", {})
CATEGORY = Creation("/organizer/categories", Category, "name", {})
POLL = Creation("/organizer/polls", Poll, "question", {"options": [{"label": "A"}, {"label": "B"}]})


@pytest.fixture(
    params=[SESSION, EXHIBITOR, PARTICIPANT, CATEGORY, POLL],
    ids=lambda creation: creation.model.__name__,
)
def creation(request):
    return request.param


def test_requests_without_an_id_create_separate_rows(organizer_client, creation):
    first, second = (creation.post(organizer_client, text).json for text in ("First", "Second"))

    assert first["id"] != second["id"]


def test_retry_returns_the_same_row(organizer_client, creation):
    first, second = (creation.post(organizer_client, id=CLIENT_ID) for _ in range(2))

    assert (second.status_code, second.json) == (201, first.json)


def test_edited_retry_updates_the_row(organizer_client, creation):
    creation.post(organizer_client, id=CLIENT_ID)

    row = creation.post(organizer_client, "Edited", id=CLIENT_ID).json

    assert (row["id"], row[creation.text_field]) == (CLIENT_ID, "Edited")


def test_concurrent_retries_create_one_row(organizer_client, creation):
    initial_count = count_rows(creation.model)

    responses = run_concurrently([partial(creation.post, organizer_client, id=CLIENT_ID)] * 6)

    assert {response.status_code for response in responses} == {201}
    assert count_rows(creation.model) == initial_count + 1


@pytest.mark.parametrize(
    ("creation", "name", "value", "expected_value"),
    [
        (SESSION, "room", "Lab 2", ""),
        (EXHIBITOR, "products", ["Blood panel"], []),
        (PARTICIPANT, "email", "ada@example.org", None),
        (PARTICIPANT, "role", "organizer", "attendee"),
    ],
)
def test_retry_resets_an_omitted_field(organizer_client, creation, name, value, expected_value):
    creation.post(organizer_client, id=CLIENT_ID, **{name: value})

    row = creation.post(organizer_client, id=CLIENT_ID).json

    assert row[name] == expected_value


def test_retry_keeps_the_address_of_a_walk_in(organizer_client):
    register = partial(PARTICIPANT.post, organizer_client, id=CLIENT_ID, email="ada@example.org")
    register()

    assert register().json["email"] == "ada@example.org"


def test_retry_keeps_the_team_of_an_exhibitor(organizer_client, user):
    create = partial(EXHIBITOR.post, organizer_client, id=CLIENT_ID, staffIds=[str(user.id)])
    create()

    assert create().json["staffIds"] == [str(user.id)]


def test_retry_does_not_restore_a_deleted_account(organizer_client):
    deleted_user = UserFactory(deleted_at=DEFAULT_TIME)

    response = PARTICIPANT.post(organizer_client, id=deleted_user.id)

    assert response.status_code == 404


def test_retry_does_not_remove_the_address_of_the_last_organizer(organizer_client):
    response = PARTICIPANT.post(organizer_client, id=organizer_client.user.id, role="organizer")

    assert get_error(response) == (409, "last_organizer")
