from contextlib import ExitStack
from functools import partial
from uuid import uuid4

import pytest

from health_summit.chat.models import GENERAL_CONVERSATION_ID, Message
from health_summit.chat.sending import send_message
from health_summit.core.transaction import open_transaction, use_autocommit
from health_summit.extensions import db
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import UserFactory


def send_in_transaction(app, user, message_id):
    with app.app_context(), open_transaction():
        use_autocommit()
        author = db.session.merge(user)
        return send_message(author, message_id, GENERAL_CONVERSATION_ID, "Hello").sequence


def test_general_message_reaches_another_user_as_a_list(author, reader):
    message = author.post_message("  Hello ")

    assert message["text"] == "Hello"
    assert reader.socket.get_payloads("message:new") == [[message]]


def test_message_carries_no_private_field_of_its_author(author):
    assert author.post_message()["author"] == {
        "id": str(author.user.id),
        "name": author.user.name,
        "photoUrl": None,
        "role": "attendee",
    }


@pytest.mark.parametrize("text", ["", " \n", "x" * 2001, "a\x00b", None, 7])
def test_invalid_text_is_refused_by_field_name(author, text):
    error = author.send(text)["error"]

    assert (error["status"], list(error["fields"])) == (422, ["text"])
    assert count_rows(Message) == 0


def test_length_limit_counts_code_points(author):
    assert author.post_message("🙂" * 2000)["text"] == "🙂" * 2000


def test_retry_after_a_lost_acknowledgement_yields_one_message(author, reader):
    message = author.post_message()
    author.socket.disconnect()
    author.socket = author.connect_socket()

    acknowledgement = author.send(message_id=message["id"])

    assert acknowledgement == {"data": message}
    assert reader.get_page()["messages"] == [message]
    assert reader.socket.get_payloads("message:new") == [[message]]


def test_id_of_another_users_message_is_refused(author, reader):
    message = author.post_message()

    assert reader.send(message_id=message["id"])["error"]["code"] == "message_id_in_use"


def test_concurrent_retries_store_one_message(app, author):
    author.post_message()
    retry = partial(send_in_transaction, app, author.user, uuid4())

    assert run_concurrently([retry] * 8) == [2] * 8


def test_concurrent_senders_get_consecutive_sequences(app):
    users = UserFactory.create_batch(8)

    sequences = run_concurrently(partial(send_in_transaction, app, user, uuid4()) for user in users)

    assert sorted(sequences) == list(range(1, 9))


def test_general_is_rate_limited_per_user(author, reader):
    for _ in range(10):
        author.post_message()

    error = author.send()["error"]

    assert (error["status"], error["code"]) == (429, "sending_too_fast")
    assert reader.post_message()["sequence"] == 11


def test_general_limit_leaves_direct_messages_open(author, reader):
    for _ in range(11):
        author.send()

    assert author.post_message("Hello", author.open_conversation(reader))["sequence"] == 1


def test_sending_leaves_no_pooled_connection_in_autocommit_mode(author):
    author.post_message()

    with ExitStack() as stack:
        connections = [
            stack.enter_context(db.engine.connect()) for _ in range(db.engine.pool.checkedin())
        ]
        modes = {connection.connection.dbapi_connection.autocommit for connection in connections}

    assert modes == {False}
