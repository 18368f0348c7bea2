from functools import partial

import pytest

from health_summit.polls.models import Vote
from tests.polls.factories import PollFactory, cast_vote, get_vote_counts, set_status
from tests.support.clients import ApiClient, get_error
from tests.support.database import count_rows, record_queries, run_concurrently
from tests.support.factories import SessionFactory, UserFactory


def test_vote_returns_results_that_include_it(client):
    response = cast_vote(client, PollFactory(), 1)

    assert response.status_code == 201
    assert [option["percentage"] for option in response.json["options"]] == [0, 100, 0]


def test_second_vote_is_rejected_and_the_first_choice_stays(client):
    poll = PollFactory()
    cast_vote(client, poll, 0)

    assert get_error(cast_vote(client, poll, 1)) == (409, "already_voted")
    body = client.get(f"/polls/{poll.id}").json
    assert body["myOptionId"] == str(poll.options[0].id)
    assert get_vote_counts(body["results"]) == [1, 0, 0]


def test_concurrent_duplicate_votes_count_once(client):
    poll = PollFactory()

    responses = run_concurrently(partial(cast_vote, client, poll, index % 3) for index in range(8))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert count_rows(Vote) == 1


def test_no_vote_commits_after_closing(organizer_client):
    clients = [ApiClient(UserFactory()) for _ in range(8)]
    for poll in PollFactory.create_batch(10):
        close_response, *_ = run_concurrently(
            [partial(set_status, organizer_client, poll, "closed")]
            + [partial(cast_vote, client, poll) for client in clients]
        )

        assert count_rows(Vote, poll_id=poll.id) == close_response.json["results"]["voteCount"]


@pytest.mark.parametrize(
    ("status", "expected"), [("closed", (409, "poll_closed")), ("draft", (404, "not_found"))]
)
def test_vote_requires_an_open_poll(client, status, expected):
    assert get_error(cast_vote(client, PollFactory(status=status))) == expected


def test_option_of_another_poll_is_rejected(client):
    poll, other_poll = PollFactory.create_batch(2)

    response = client.post(f"/polls/{poll.id}/vote", json={"optionId": other_poll.options[0].id})

    assert get_error(response) == (422, "unknown_option")


def test_open_results_go_to_voters_the_sessions_speakers_and_organizers(organizer_client):
    voter, speaker, other_speaker, attendee = (ApiClient(UserFactory()) for _ in range(4))
    SessionFactory(speakers=[other_speaker.user])
    poll = PollFactory(session_id=SessionFactory(speakers=[speaker.user]).id)
    cast_vote(voter, poll)

    has_results = [
        viewer.get("/polls/open").json[0]["results"] is not None
        for viewer in (voter, speaker, organizer_client, other_speaker, attendee)
    ]

    assert has_results == [True, True, True, False, False]


def test_closed_results_go_to_everyone(client):
    poll = PollFactory(status="closed")

    assert get_vote_counts(client.get(f"/polls/{poll.id}").json["results"]) == [0, 0, 0]


def test_draft_is_hidden_from_participants(client):
    session = SessionFactory(speakers=[client.user])
    draft = PollFactory(status="draft", session_id=session.id)

    assert client.get("/polls/open").json == []
    assert client.get(f"/sessions/{session.id}/polls").json == []
    assert client.get(f"/polls/{draft.id}").status_code == 404


def test_poll_list_takes_three_queries_at_any_length(client):
    session = SessionFactory()
    PollFactory.create_batch(6, status="closed", session_id=session.id)

    with record_queries() as statements:
        assert len(client.get(f"/sessions/{session.id}/polls").json) == 6

    assert len(statements) == 3
