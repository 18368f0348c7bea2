"""Participants with a socket, and stored history."""

from uuid import uuid4

from sqlalchemy import insert

from health_summit.chat.models import GENERAL_CONVERSATION_ID, Conversation, Message
from health_summit.extensions import db
from tests.support.clients import ApiClient
from tests.support.factories import UserFactory

GENERAL_ID = str(GENERAL_CONVERSATION_ID)


class ChatClient(ApiClient):
    """A new, opted-in participant. `attributes` override the user's fields."""

    def __init__(self, **attributes):
        super().__init__(UserFactory(**{"networking_opt_in": True} | attributes))
        self.socket = self.connect_socket()

    def send(self, text="Hello", conversation_id=GENERAL_ID, message_id=None):
        """Return the acknowledgement of `message:send`."""
        payload = {
            "id": message_id or str(uuid4()),
            "conversationId": conversation_id,
            "text": text,
        }
        return self.socket.emit("message:send", payload)

    def post_message(self, *arguments):
        return self.send(*arguments)["data"]

    def request_conversation(self, other):
        return self.post("/conversations", json={"userId": str(other.user.id)})

    def open_conversation(self, other):
        return self.request_conversation(other).json["id"]

    def get_page(self, conversation_id=GENERAL_ID, **query):
        return self.get(f"/conversations/{conversation_id}/messages", query_string=query).json

    def get_changes(self, after_revision):
        return self.get(f"/conversations/{GENERAL_ID}/changes?afterRevision={after_revision}").json

    def report(self, message, reason="spam"):
        return self.post(f"/messages/{message['id']}/reports", json={"reason": reason})


def store_general_history(author, message_count):
    """Fill an empty General with the messages "1" to `message_count`."""
    counters = {"last_sequence": message_count, "revision": message_count}
    db.session.execute(insert(Conversation).values(id=GENERAL_CONVERSATION_ID, **counters))
    shared_values = {"conversation_id": GENERAL_CONVERSATION_ID, "author_id": author.id}
    db.session.execute(
        insert(Message),
        [
            shared_values | {"sequence": number, "revision": number, "text": str(number)}
            for number in range(1, message_count + 1)
        ],
    )
    db.session.commit()


def list_texts(page):
    return [message["text"] for message in page["messages"]]
