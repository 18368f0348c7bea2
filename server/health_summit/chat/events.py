from typing import Any

from health_summit.accounts.access import get_current_user
from health_summit.chat.schemas import MessageSendSchema
from health_summit.chat.sending import send_message
from health_summit.chat.serialization import serialize_message
from health_summit.realtime.events import handle_event


@handle_event("message:send", MessageSendSchema)
def receive_message(payload: dict[str, Any]) -> object:
    message = send_message(
        get_current_user(), payload["id"], payload["conversation_id"], payload["text"]
    )
    return serialize_message(message, message.author)
