from functools import partial

import pytest

from tests.chat.factories import GENERAL_ID, ChatClient
from tests.support.database import record_queries, run_concurrently


def list_conversation_ids(client):
    return [conversation["id"] for conversation in client.get("/conversations").json]


def get_general_read_mark(client):
    return client.get("/conversations").json[0]["lastReadSequence"]


def test_list_starts_with_an_empty_general(author):
    assert author.get("/conversations").json == [
        {
            "id": GENERAL_ID,
            "type": "general",
            "otherPerson": None,
            "lastMessage": None,
            "lastReadSequence": 0,
        }
    ]


def test_empty_direct_conversation_is_not_listed(author, reader):
    author.open_conversation(reader)

    assert list_conversation_ids(reader) == [GENERAL_ID]


def test_direct_message_reaches_both_participants(author, reader):
    message = author.post_message("Hello", author.open_conversation(reader))

    summary = reader.get("/conversations").json[1]
    assert (summary["otherPerson"]["id"], summary["lastMessage"]) == (str(author.user.id), message)
    assert reader.socket.get_payloads("message:new") == [[message]]
    assert author.socket.get_payloads("message:new") == [[message]]


def test_list_is_ordered_by_last_message(author, clock):
    conversation_ids = [author.open_conversation(ChatClient()) for _ in range(3)]
    for conversation_id in conversation_ids:
        clock.advance(minutes=1)
        author.post_message("Hello", conversation_id)

    assert list_conversation_ids(author) == [GENERAL_ID, *reversed(conversation_ids)]


def test_list_takes_one_query_after_authentication(author):
    for other in [ChatClient() for _ in range(3)]:
        other.post_message("Hello", other.open_conversation(author))
        other.post_message()

    with record_queries() as statements:
        author.get("/conversations")

    assert len(statements) == 2


def test_concurrent_opens_share_one_conversation(author, reader):
    opens = [partial(author.open_conversation, reader), partial(reader.open_conversation, author)]

    assert len(set(run_concurrently(opens * 4))) == 1


@pytest.mark.parametrize("role", ["attendee", "organizer"])
def test_third_user_gets_nothing_of_a_direct_conversation(author, reader, role):
    outsider = ChatClient(role=role)
    conversation_id = author.open_conversation(reader)
    message = author.post_message("Private", conversation_id)
    path = f"/conversations/{conversation_id}"

    responses = [
        outsider.get(path),
        outsider.get(f"{path}/messages"),
        outsider.get(f"{path}/changes?afterRevision=0"),
        outsider.put(f"{path}/read-mark", json={"sequence": 1}),
        outsider.report(message),
    ]

    assert [response.status_code for response in responses] == [404] * 5
    assert outsider.send("Hello", conversation_id)["error"]["status"] == 404
    assert outsider.socket.get_payloads("message:new") == []
    assert list_conversation_ids(outsider) == [GENERAL_ID]


@pytest.mark.parametrize(("sequences", "expected"), [([2], 2), ([2, 1], 2), ([99], 3)])
def test_read_mark_only_advances_and_stops_at_the_last_message(author, reader, sequences, expected):
    for _ in range(3):
        author.post_message()

    for sequence in sequences:
        reader.put(f"/conversations/{GENERAL_ID}/read-mark", json={"sequence": sequence})

    assert get_general_read_mark(reader) == expected


def test_sending_marks_the_conversation_read_for_the_author_only(author, reader):
    author.post_message()

    assert (get_general_read_mark(author), get_general_read_mark(reader)) == (1, 0)
