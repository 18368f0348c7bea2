from concurrent.futures import ThreadPoolExecutor, wait
from uuid import UUID

import pytest

from health_summit.chat.moderation import delete_message
from health_summit.chat.schemas import (
    ConversationSummarySchema,
    MessageChangesSchema,
    MessagePageSchema,
)
from health_summit.extensions import db
from tests.chat.factories import GENERAL_ID, list_texts, store_general_history
from tests.support.database import record_queries


def test_pages_cover_the_history_once_and_in_order(author):
    store_general_history(author.user, 70)

    pages = [author.get_page(beforeSequence=11), author.get_page(beforeSequence=41)]
    pages.append(author.get_page())

    assert [text for page in pages for text in list_texts(page)] == [str(n) for n in range(1, 71)]


@pytest.mark.parametrize("message_count", [100, 10_000])
def test_opening_a_thread_costs_the_same_at_any_length(author, message_count):
    store_general_history(author.user, message_count)

    with record_queries() as statements:
        page = author.get_page()

    assert (len(statements), len(page["messages"])) == (3, 30)


def test_disconnected_user_gets_what_they_missed_in_order(author, reader):
    author.post_message("Seen")
    revision = reader.get_page()["revision"]
    reader.socket.disconnect()
    missed_messages = [author.post_message(text) for text in ("One", "Two", "Three")]

    assert reader.get_changes(revision) == {
        "messages": missed_messages,
        "revision": 4,
        "replacesHistory": False,
    }


def test_catch_up_includes_a_message_deleted_meanwhile(author, reader, organizer_client):
    message = author.post_message()
    organizer_client.delete(f"/organizer/messages/{message['id']}")

    assert reader.get_changes(1)["messages"] == [
        message | {"status": "deleted", "text": "", "revision": 2}
    ]


def test_later_message_cannot_commit_ahead_of_an_open_change(author, reader):
    message = author.post_message("Seen")
    delete_message(author.user, UUID(message["id"]))

    with ThreadPoolExecutor() as executor:
        wait([executor.submit(reader.post_message, "Later")], timeout=0.3)
        early_changes = author.get_changes(1)
        db.session.commit()

    assert list_texts(early_changes) == []
    assert list_texts(author.get_changes(early_changes["revision"])) == ["", "Later"]


def test_responses_match_their_documented_schemas(author, reader):
    author.post_message()
    author.post_message("Hello", author.open_conversation(reader))

    assert MessagePageSchema().validate(reader.get_page()) == {}
    assert MessageChangesSchema().validate(reader.get_changes(0)) == {}
    assert ConversationSummarySchema(many=True).validate(reader.get("/conversations").json) == {}


def test_catch_up_without_changes_reads_no_messages(author):
    author.post_message()

    with record_queries() as statements:
        changes = author.get_changes(1)

    assert (len(statements), changes["messages"]) == (2, [])


@pytest.mark.parametrize("after_revision", [99, 201])
def test_distant_revision_gets_the_latest_page(author, after_revision):
    store_general_history(author.user, 200)

    assert author.get_changes(after_revision) == author.get_page() | {"replacesHistory": True}


@pytest.mark.parametrize("value", ["-1", "abc", str(2**31)])
def test_invalid_revision_is_refused_by_field_name(author, value):
    response = author.get(f"/conversations/{GENERAL_ID}/changes?afterRevision={value}")

    assert (response.status_code, list(response.json["fields"])) == (422, ["afterRevision"])
