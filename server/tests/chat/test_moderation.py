from functools import partial

import pytest

from health_summit.chat.models import Message
from health_summit.chat.moderation import count_open_reports
from tests.chat.factories import ChatClient, list_texts
from tests.support.clients import get_error
from tests.support.database import count_rows, run_concurrently

QUEUE_PATH = "/organizer/reported-messages"


@pytest.fixture
def message(author):
    return author.post_message("Buy now")


def add_reports(message, report_count):
    for _ in range(report_count):
        ChatClient().report(message)


def restore(client, message):
    return client.post(f"/organizer/messages/{message['id']}/restoration")


def delete(client, message):
    return client.delete(f"/organizer/messages/{message['id']}")


def get_status(client):
    return client.get_page()["messages"][0]["status"]


def test_one_report_queues_the_message_and_leaves_it_visible(message, reader, organizer_client):
    reader.report(message, "harassment")

    (entry,) = organizer_client.get(QUEUE_PATH).json
    assert (entry["id"], entry["status"]) == (message["id"], "visible")
    assert (entry["reportCount"], entry["reasons"]) == (1, ["harassment"])


def test_repeated_reports_by_one_user_count_once(message, reader):
    add_reports(message, 1)
    for _ in range(3):
        reader.report(message)

    assert get_status(reader) == "visible"


def test_three_reports_hide_the_text_from_participants(message, reader):
    add_reports(message, 3)

    hidden_message = message | {"status": "hidden", "text": "", "revision": 2}
    assert reader.socket.get_payloads("message:updated") == [[hidden_message]]
    assert reader.get_page()["messages"] == [hidden_message]
    assert reader.get("/conversations").json[0]["lastMessage"] == hidden_message


def test_organizer_reads_the_hidden_text_in_the_queue(message, organizer_client):
    add_reports(message, 3)

    assert [entry["text"] for entry in organizer_client.get(QUEUE_PATH).json] == ["Buy now"]
    assert count_open_reports() == 1


def test_three_concurrent_reports_hide_the_message(author):
    reporters = [ChatClient() for _ in range(3)]

    for message in [author.post_message() for _ in range(5)]:
        run_concurrently(partial(reporter.report, message) for reporter in reporters)

    assert list_texts(author.get_page()) == [""] * 5


def test_reporting_ones_own_message_is_refused(message, author):
    assert get_error(author.report(message)) == (409, "own_message")


def test_restoring_shows_the_message_and_empties_the_queue(message, reader, organizer_client):
    add_reports(message, 3)

    restore(organizer_client, message)

    assert list_texts(reader.get_changes(2)) == ["Buy now"]
    assert count_open_reports() == 0


def test_restored_message_is_queued_but_not_hidden_by_new_reports(
    message, reader, organizer_client
):
    add_reports(message, 3)
    restore(organizer_client, message)

    add_reports(message, 3)

    assert (get_status(reader), count_open_reports()) == ("visible", 1)


def test_deleting_erases_the_text_and_empties_the_queue(message, reader, organizer_client):
    reader.report(message)

    delete(organizer_client, message)

    assert (get_status(reader), count_rows(Message, text="")) == ("deleted", 1)
    assert count_open_reports() == 0


def test_deleted_message_cannot_be_restored(message, organizer_client):
    delete(organizer_client, message)

    assert get_error(restore(organizer_client, message)) == (409, "message_deleted")


def test_attendee_cannot_delete(message, reader):
    assert get_error(delete(reader, message)) == (403, "organizer_only")


def test_organizer_reaches_only_the_reported_direct_message(author, reader, organizer_client):
    conversation_id = author.open_conversation(reader)
    private_message = author.post_message("Private", conversation_id)
    reported_message = author.post_message("Rude", conversation_id)

    reader.report(reported_message)

    assert [entry["text"] for entry in organizer_client.get(QUEUE_PATH).json] == ["Rude"]
    assert delete(organizer_client, private_message).status_code == 404
    assert delete(organizer_client, reported_message).status_code == 204
