from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask import Response, jsonify
from flask.sansio.blueprints import BlueprintSetupState
from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.accounts.models import User
from health_summit.accounts.schemas import PersonSchema
from health_summit.chat import (
    blocks,
    conversations,
    history,
    moderation,
    read_marks,
    schemas,
    summaries,
)
from health_summit.extensions import limiter

blueprint = Blueprint("chat", __name__)


@blueprint.record_once
def document_socket_payloads(state: BlueprintSetupState) -> None:
    """Add the payload of `message:send` to the OpenAPI file, from which the app reads limits."""
    components = state.app.extensions["api"].spec.components
    components.schema("MessageSend", schema=schemas.MessageSendSchema)


@blueprint.get("/conversations")
@blueprint.response(200, schemas.ConversationSummarySchema(many=True))
def list_conversations() -> Response:
    """List General and the user's direct conversations that have a message."""
    return jsonify(summaries.list_conversation_summaries(get_current_user()))


@blueprint.post("/conversations")
@blueprint.arguments(schemas.DirectConversationRequestSchema)
@blueprint.response(200, schemas.ConversationSchema)
def open_direct_conversation(body: dict[str, UUID]) -> dict[str, Any]:
    """Return the direct conversation with a user, creating it if needed. Idempotent."""
    conversation = conversations.open_direct_conversation(get_current_user(), body["user_id"])
    return conversations.describe_conversation(get_current_user(), conversation)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.response(200, schemas.ConversationSchema)
def get_conversation(conversation_id: UUID) -> dict[str, Any]:
    """Return a conversation, with the reason why it is closed, if it is."""
    conversation = conversations.get_conversation(get_current_user(), conversation_id)
    return conversations.describe_conversation(get_current_user(), conversation)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.arguments(schemas.MessagePageQuerySchema, location="query")
@blueprint.response(200, schemas.MessagePageSchema)
def get_message_page(query: dict[str, int | None], conversation_id: UUID) -> Response:
    """Return the latest page of messages, or the page before `beforeSequence`."""
    conversation = conversations.get_conversation(get_current_user(), conversation_id)
    return jsonify(history.get_message_page(conversation, query["before_sequence"]))


@blueprint.get("/conversations/<uuid:conversation_id>/changes")
@blueprint.arguments(schemas.MessageChangesQuerySchema, location="query")
@blueprint.response(200, schemas.MessageChangesSchema)
def get_message_changes(query: dict[str, int], conversation_id: UUID) -> Response:
    """Return the messages sent, hidden, restored or deleted since `afterRevision`."""
    conversation = conversations.get_conversation(get_current_user(), conversation_id)
    return jsonify(history.get_message_changes(conversation, query["after_revision"]))


@blueprint.put("/conversations/<uuid:conversation_id>/read-mark")
@blueprint.arguments(schemas.ReadMarkSchema)
@blueprint.response(204)
def save_read_mark(body: dict[str, int], conversation_id: UUID) -> None:
    """Mark a conversation as read up to `sequence`."""
    conversation = conversations.get_conversation(get_current_user(), conversation_id)
    read_marks.mark_read(get_current_user(), conversation, body["sequence"])


@blueprint.post("/messages/<uuid:message_id>/reports")
@limiter.limit("30 per 10 minutes")
@blueprint.arguments(schemas.MessageReportSchema)
@blueprint.response(204)
def report_message(body: dict[str, Any], message_id: UUID) -> None:
    """Report a message. Idempotent; reports by three users hide it."""
    moderation.report_message(get_current_user(), message_id, body["reason"])


@blueprint.get("/me/blocks")
@blueprint.response(200, PersonSchema(many=True))
def list_blocked_users() -> Sequence[User]:
    """List the people whom the user has blocked."""
    return blocks.list_blocked_users(get_current_user())


@blueprint.put("/me/blocks/<uuid:user_id>")
@blueprint.response(204)
def block_user(user_id: UUID) -> None:
    """Block a user. Idempotent."""
    blocks.block_user(get_current_user(), user_id)


@blueprint.delete("/me/blocks/<uuid:user_id>")
@blueprint.response(204)
def unblock_user(user_id: UUID) -> None:
    """Unblock a user. Idempotent."""
    blocks.unblock_user(get_current_user(), user_id)


@blueprint.get("/organizer/reported-messages")
@blueprint.response(200, schemas.ReportedMessageSchema(many=True))
def list_reported_messages() -> list[dict[str, Any]]:
    """List the messages with an open report."""
    return moderation.list_reported_messages()


@blueprint.post("/organizer/messages/<uuid:message_id>/restoration")
@blueprint.response(204)
def restore_message(message_id: UUID) -> None:
    """Dismiss a message's reports and keep it visible. Idempotent."""
    moderation.restore_message(get_current_user(), message_id)


@blueprint.delete("/organizer/messages/<uuid:message_id>")
@blueprint.response(204)
def delete_message(message_id: UUID) -> None:
    """Erase a message's text. Idempotent."""
    moderation.delete_message(get_current_user(), message_id)
