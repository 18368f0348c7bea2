from health_summit.extensions import db
from health_summit.polls.events import results_coalescer
from tests.polls.factories import PollFactory, cast_vote, get_vote_counts, set_status
from tests.support.clients import ApiClient
from tests.support.coalescing import wait_until_idle
from tests.support.factories import SessionFactory, UserFactory


def watch_poll(client, poll):
    socket = client.connect_socket()
    return socket, socket.emit("poll:watch", {"pollId": str(poll.id)})


def publish_vote(poll, option_index=0):
    cast_vote(ApiClient(UserFactory()), poll, option_index)
    wait_until_idle(results_coalescer)


def test_opening_sends_the_whole_poll_without_results(client, organizer_client):
    poll = PollFactory(status="draft")
    socket = client.connect_socket()

    set_status(organizer_client, poll, "open")

    (payload,) = socket.get_payloads("poll:update")
    assert payload | {"myOptionId": None} == client.get(f"/polls/{poll.id}").json
    assert payload["results"] is None


def test_closing_sends_the_results_to_everyone(client, organizer_client):
    poll = PollFactory()
    publish_vote(poll, 2)
    socket = client.connect_socket()

    set_status(organizer_client, poll, "closed")

    (payload,) = socket.get_payloads("poll:update")
    assert get_vote_counts(payload["results"]) == [0, 0, 1]


def test_editing_a_draft_sends_nothing(client, organizer_client):
    socket = client.connect_socket()
    body = {"question": "Secret?", "options": [{"label": "Yes"}, {"label": "No"}]}

    response = organizer_client.put(f"/organizer/polls/{PollFactory(status='draft').id}", json=body)

    assert response.status_code == 200
    assert socket.get_payloads("poll:update") == []


def test_voter_gets_the_current_and_later_results(client):
    poll = PollFactory()
    cast_vote(client, poll, 0)
    socket, acknowledgement = watch_poll(client, poll)

    publish_vote(poll, 1)

    assert get_vote_counts(acknowledgement["data"]) == [1, 0, 0]
    assert get_vote_counts(socket.get_payloads("poll:results")[-1]) == [1, 1, 0]


def test_user_without_a_vote_cannot_watch(client):
    poll = PollFactory()
    socket, acknowledgement = watch_poll(client, poll)

    publish_vote(poll)

    assert acknowledgement["error"]["code"] == "vote_required"
    assert socket.get_payloads("poll:results") == []


def test_unwatching_ends_the_results(client):
    poll = PollFactory()
    cast_vote(client, poll)
    wait_until_idle(results_coalescer)
    socket, _ = watch_poll(client, poll)

    socket.emit("poll:unwatch", {"pollId": str(poll.id)})
    publish_vote(poll)

    assert socket.get_payloads("poll:results") == []


def test_organizer_gets_results_without_watching(organizer_client):
    socket = organizer_client.connect_socket()

    publish_vote(PollFactory())

    assert [results["voteCount"] for results in socket.get_payloads("poll:results")] == [1]


def test_speaker_gets_results_until_removed_from_the_session(client):
    session = SessionFactory(speakers=[client.user])
    poll = PollFactory(session_id=session.id)
    socket, _ = watch_poll(client, poll)
    publish_vote(poll)

    session.speaker_links = []
    db.session.commit()
    publish_vote(poll)

    assert [results["voteCount"] for results in socket.get_payloads("poll:results")] == [1]
