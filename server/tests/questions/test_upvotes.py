from functools import partial

from health_summit.questions.events import upvote_coalescer
from tests.questions.factories import QuestionFactory, list_questions, watch_session
from tests.support.clients import ApiClient, get_error
from tests.support.coalescing import wait_until_idle
from tests.support.database import reload_row, run_concurrently
from tests.support.factories import UserFactory


def add_upvote(client, question):
    return client.put(f"/questions/{question.id}/upvote")


def test_upvote_is_marked_only_for_its_user(client, organizer_client):
    question = QuestionFactory()

    add_upvote(client, question)

    assert list_questions(client, question.session_id)[0]["hasUpvoted"]
    assert not list_questions(organizer_client, question.session_id)[0]["hasUpvoted"]


def test_upvote_is_taken_back_once(client, organizer_client):
    question = QuestionFactory()
    add_upvote(client, question)
    add_upvote(organizer_client, question)

    responses = [client.delete(f"/questions/{question.id}/upvote") for _ in range(2)]

    expected = {"id": str(question.id), "upvoteCount": 1, "upvoteVersion": 3}
    assert [response.json for response in responses] == [expected, expected]


def test_author_cannot_upvote(client):
    question = QuestionFactory(author_id=client.user.id, anonymous=True)

    assert get_error(add_upvote(client, question)) == (403, "own_question")


def test_hidden_question_cannot_be_upvoted(client):
    assert add_upvote(client, QuestionFactory(status="hidden")).status_code == 404


def test_concurrent_upvotes_count_once_per_user():
    question = QuestionFactory()
    clients = [ApiClient(UserFactory()) for _ in range(4)]

    responses = run_concurrently(partial(add_upvote, client, question) for client in clients * 2)

    assert {response.status_code for response in responses} == {200}
    assert reload_row(question).upvote_count == 4


def test_watchers_get_the_final_total_without_the_upvoters(client, organizer_client):
    question = QuestionFactory()
    socket = watch_session(client, question.session_id)

    add_upvote(client, question)
    add_upvote(organizer_client, question)
    wait_until_idle(upvote_coalescer)

    assert socket.get_payloads("question:upvote")[-1] == {
        "sessionId": str(question.session_id),
        "totals": [{"id": str(question.id), "upvoteCount": 2, "upvoteVersion": 2}],
    }
