import factory

from health_summit.questions.models import Question, QuestionStatus
from tests.support.factories import BaseFactory, SessionFactory, UserFactory


class QuestionFactory(BaseFactory):
    class Meta:
        model = Question

    session_id = factory.LazyFunction(lambda: SessionFactory().id)
    author_id = factory.LazyFunction(lambda: UserFactory().id)
    text = factory.Sequence(lambda index: f"Question {index}?")
    anonymous = False
    status = factory.Transformer("open", transform=QuestionStatus)


def ask_question(client, session, text="Why?", **values):
    return client.post(f"/sessions/{session.id}/questions", json={"text": text, **values})


def list_questions(client, session_id):
    return client.get(f"/sessions/{session_id}/questions").json


def set_status(client, question_id, status):
    return client.put(f"/questions/{question_id}/status", json={"status": status})


def watch_session(client, session_id):
    socket = client.connect_socket()
    assert socket.emit("session:watch", {"sessionId": str(session_id)}) == {"data": None}
    return socket
