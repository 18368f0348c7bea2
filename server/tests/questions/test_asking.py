from functools import partial
from uuid import uuid4

import pytest

from health_summit.programme.models import SessionStatus, SessionType
from health_summit.questions.models import Question
from tests.questions.factories import QuestionFactory, ask_question, list_questions, watch_session
from tests.support.clients import ApiClient, get_error
from tests.support.clock import get_event_time
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import SessionFactory, UserFactory


def test_question_reaches_only_the_watchers_of_its_session(client):
    session = SessionFactory()
    watcher = watch_session(ApiClient(UserFactory()), session.id)
    other_watcher = watch_session(ApiClient(UserFactory()), SessionFactory().id)

    ask_question(client, session, " Why? ")

    (payload,) = watcher.get_payloads("question:new")
    assert (payload["text"], payload["authorName"]) == ("Why?", client.user.name)
    assert other_watcher.get_payloads("question:new") == []


def test_list_item_equals_the_response_to_asking(client):
    session = SessionFactory()

    question = ask_question(client, session, 'Is "5 < 6" a \\ test? 🧬').json

    assert list_questions(client, session.id) == [question]


def test_unknown_session_cannot_be_watched(client):
    acknowledgement = client.connect_socket().emit("session:watch", {"sessionId": str(uuid4())})

    assert acknowledgement["error"]["status"] == 404


@pytest.mark.parametrize(
    ("text", "expected_status_code"),
    [("🧬" * 300, 201), ("x" * 301, 422), ("  ", 422), ("a\x00", 422)],
)
def test_text_has_1_to_300_characters(client, text, expected_status_code):
    assert ask_question(client, SessionFactory(), text).status_code == expected_status_code


def test_concurrent_retries_store_one_question(client):
    responses = run_concurrently([partial(ask_question, client, SessionFactory())] * 5)

    assert len({response.json["id"] for response in responses}) == 1
    assert count_rows(Question) == 1


def test_hidden_question_cannot_be_asked_again(client):
    session = SessionFactory()
    QuestionFactory(session_id=session.id, author_id=client.user.id, text="Why?", status="hidden")

    assert get_error(ask_question(client, session, "Why?")) == (409, "already_asked")


@pytest.mark.parametrize(
    "attributes", [{"type": SessionType.BREAK}, {"status": SessionStatus.CANCELLED}]
)
def test_break_and_cancelled_session_take_no_question(client, attributes):
    response = ask_question(client, SessionFactory(**attributes))

    assert get_error(response) == (409, "questions_unavailable")


@pytest.mark.parametrize(
    ("limit_name", "code"),
    [
        ("MAX_QUESTIONS_PER_AUTHOR", "author_question_limit"),
        ("MAX_QUESTIONS_PER_SESSION", "session_question_limit"),
    ],
)
def test_question_past_a_limit_is_rejected(client, monkeypatch, limit_name, code):
    monkeypatch.setattr(f"health_summit.questions.service.{limit_name}", 1)
    session = SessionFactory()
    ask_question(client, session, "First?")

    assert get_error(ask_question(client, session, "Second?")) == (409, code)
    assert count_rows(Question) == 1


def test_asking_is_rate_limited(client):
    session = SessionFactory()

    responses = [ask_question(client, session, f"Number {index}?") for index in range(11)]

    assert [response.status_code for response in responses] == [201] * 10 + [429]


def test_questions_sort_by_upvotes_and_then_oldest_first(client):
    session = SessionFactory()
    create_question = partial(QuestionFactory, session_id=session.id)
    create_question(text="Newer", upvote_count=1, created_at=get_event_time("09:30"))
    create_question(text="Older", upvote_count=1, created_at=get_event_time("09:00"))
    create_question(text="Top", upvote_count=2, created_at=get_event_time("09:45"))

    texts = [question["text"] for question in list_questions(client, session.id)]

    assert texts == ["Top", "Older", "Newer"]
