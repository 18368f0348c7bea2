import pytest

from health_summit.polls.models import Poll, Vote
from tests.polls.factories import PollFactory, cast_vote, set_status
from tests.support.clients import get_error
from tests.support.database import count_rows

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def build_body(labels="ABC", **overrides):
    return {"question": "Which?", "options": [{"label": label} for label in labels]} | overrides


def get_labels(response):
    return [option["label"] for option in response.json["options"]]


def test_new_poll_is_a_draft(organizer_client):
    response = organizer_client.post("/organizer/polls", json=build_body("BA"))

    assert (response.json["status"], response.json["sessionId"]) == ("draft", None)
    assert get_labels(response) == ["B", "A"]


@pytest.mark.parametrize(
    ("body", "field_name"),
    [
        (build_body("A"), "options"),
        (build_body("ABCDEFGHI"), "options"),
        (build_body("Aa"), "options"),
        (build_body("A "), "options.1.label"),
        (build_body(options=[{}, None]), "options.0.label"),
        (build_body(question=" "), "question"),
        (build_body(sessionId=UNKNOWN_ID), "sessionId"),
    ],
)
def test_invalid_poll_names_the_field(organizer_client, body, field_name):
    response = organizer_client.post("/organizer/polls", json=body)

    assert response.status_code == 422
    assert field_name in response.json["fields"]


def test_options_can_change_before_the_first_vote(organizer_client):
    response = organizer_client.put(f"/organizer/polls/{PollFactory().id}", json=build_body("XY"))

    assert get_labels(response) == ["X", "Y"]


def test_options_freeze_at_the_first_vote(organizer_client, client):
    poll = PollFactory()
    cast_vote(client, poll)

    response = organizer_client.put(f"/organizer/polls/{poll.id}", json=build_body("XY"))

    assert get_error(response) == (409, "poll_options_frozen")


def test_correcting_the_question_keeps_the_votes(organizer_client, client):
    poll = PollFactory()
    cast_vote(client, poll)

    body = organizer_client.put(f"/organizer/polls/{poll.id}", json=build_body()).json

    assert (body["question"], body["results"]["voteCount"]) == ("Which?", 1)


@pytest.mark.parametrize(
    ("status", "next_status", "expected_status_code"),
    [
        ("draft", "open", 200),
        ("open", "open", 200),
        ("open", "closed", 200),
        ("draft", "closed", 409),
        ("open", "draft", 409),
        ("closed", "open", 409),
    ],
)
def test_status_only_moves_forward(organizer_client, status, next_status, expected_status_code):
    response = set_status(organizer_client, PollFactory(status=status), next_status)

    assert response.status_code == expected_status_code


def test_deletion_removes_the_votes(organizer_client, client):
    poll = PollFactory()
    cast_vote(client, poll)

    organizer_client.delete(f"/organizer/polls/{poll.id}")

    assert (count_rows(Poll), count_rows(Vote)) == (0, 0)
