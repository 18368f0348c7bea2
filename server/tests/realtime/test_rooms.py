import pytest

from health_summit.realtime.emit import get_user_room
from tests.chat.factories import ChatClient


@pytest.mark.parametrize("event_name", ["join", "session:watch", "poll:watch"])
def test_client_cannot_choose_its_room(event_name):
    author, reader, outsider = (ChatClient() for _ in range(3))
    user_id = str(reader.user.id)
    payload = {"room": get_user_room(reader.user.id), "sessionId": user_id, "pollId": user_id}
    outsider.socket.emit(event_name, payload)

    message = author.post_message("Private", author.open_conversation(reader))

    assert reader.socket.get_payloads("message:new") == [[message]]
    assert outsider.socket.get_payloads("message:new") == []
