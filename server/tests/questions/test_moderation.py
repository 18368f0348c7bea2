import json

import pytest

from health_summit.accounts.signals import user_deleting
from health_summit.core.transaction import open_transaction
from health_summit.questions.events import upvote_coalescer
from tests.questions.factories import (
    QuestionFactory,
    ask_question,
    list_questions,
    set_status,
    watch_session,
)
from tests.support.clients import ApiClient, get_error
from tests.support.coalescing import wait_until_idle
from tests.support.factories import SessionFactory, UserFactory


@pytest.fixture
def speaker_client():
    return ApiClient(UserFactory())


@pytest.fixture
def session(speaker_client):
    return SessionFactory(speakers=[speaker_client.user])


def test_anonymous_author_is_in_no_response_or_event_to_a_non_organizer(
    speaker_client, organizer_client, session
):
    author = UserFactory(name="Zelda Quill")
    socket = watch_session(speaker_client, session.id)

    question = ask_question(ApiClient(author), session, anonymous=True).json
    upvote_total = speaker_client.put(f"/questions/{question['id']}/upvote").json
    for status in ("answered", "hidden", "open"):
        set_status(organizer_client, question["id"], status)
    wait_until_idle(upvote_coalescer)

    events = socket.connection.queue
    received = json.dumps(
        [question, upvote_total, events, list_questions(speaker_client, session.id)]
    )
    assert len(events) == 5
    assert not any(value in received for value in (author.name, author.email, str(author.id)))


def test_organizer_sees_the_anonymous_author(client, organizer_client, session):
    QuestionFactory(session_id=session.id)
    ask_question(client, session, anonymous=True)

    (question,) = organizer_client.get("/organizer/questions?hidden=false").json

    assert (question["anonymous"], question["authorName"]) == (True, client.user.name)


def test_speaker_marks_a_question_answered(client, speaker_client, session):
    question = QuestionFactory(session_id=session.id)
    socket = watch_session(client, session.id)

    set_status(speaker_client, question.id, "answered")

    assert socket.get_payloads("question:update")[0]["status"] == "answered"
    assert list_questions(client, session.id)[0]["status"] == "answered"


@pytest.mark.usefixtures("session")
def test_speaker_of_another_session_cannot_moderate(speaker_client):
    response = set_status(speaker_client, QuestionFactory().id, "hidden")

    assert get_error(response) == (403, "moderator_only")


def test_hidden_text_reaches_only_organizers(speaker_client, organizer_client, session):
    question = QuestionFactory(session_id=session.id, text="Spam")
    socket = watch_session(speaker_client, session.id)

    set_status(speaker_client, question.id, "hidden")

    assert list_questions(speaker_client, session.id) == []
    assert socket.get_payloads("question:hidden") == [
        {"id": str(question.id), "sessionId": str(session.id)}
    ]
    assert organizer_client.get("/organizer/questions?hidden=true").json[0]["text"] == "Spam"


def test_count_leaves_out_hidden_questions(client, session):
    for status in ("open", "answered", "hidden"):
        QuestionFactory(session_id=session.id, status=status)

    assert client.get(f"/sessions/{session.id}/questions/count").json == {"questionCount": 2}


def test_only_an_organizer_restores_a_question(speaker_client, organizer_client, session):
    question = QuestionFactory(session_id=session.id, status="hidden")

    assert set_status(speaker_client, question.id, "open").status_code == 404
    assert set_status(organizer_client, question.id, "open").status_code == 204


def test_account_deletion_anonymises_questions_for_organizers_too(user, organizer_client):
    question = QuestionFactory(author_id=user.id)

    with open_transaction():
        user_deleting.send(user)

    (body,) = list_questions(organizer_client, question.session_id)
    assert (body["text"], body["anonymous"], body["authorName"]) == (question.text, True, None)
