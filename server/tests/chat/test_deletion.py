from health_summit.chat.models import Block, ReadMark
from tests.support.database import count_rows


def test_deleted_account_leaves_messages_without_an_author(author, reader):
    message = author.post_message()

    author.delete("/me")

    anonymous_message = message | {"author": None, "revision": 2}
    assert reader.socket.get_payloads("message:updated") == [[anonymous_message]]
    assert reader.get_changes(1)["messages"] == [anonymous_message]


def test_deleted_account_closes_its_direct_conversations(author, reader):
    conversation_id = author.open_conversation(reader)
    author.post_message("Hello", conversation_id)

    author.delete("/me")

    conversation = reader.get(f"/conversations/{conversation_id}").json
    assert conversation["closedReason"] == "recipient_deleted"
    assert conversation["otherPerson"]["name"] == "Deleted participant"


def test_deleted_account_leaves_no_blocks_or_read_marks(author, reader):
    author.post_message()
    author.put(f"/me/blocks/{reader.user.id}")
    reader.put(f"/me/blocks/{author.user.id}")

    author.delete("/me")

    assert (count_rows(Block), count_rows(ReadMark)) == (0, 0)
