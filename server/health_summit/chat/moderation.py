"""Reports, and the organizers' decisions on them."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, distinct, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from health_summit.accounts.models import User
from health_summit.chat.conversations import can_read
from health_summit.chat.models import (
    Conversation,
    Message,
    MessageReport,
    MessageStatus,
    ReportReason,
)
from health_summit.chat.publishing import publish_changes
from health_summit.core.clock import get_now
from health_summit.core.queries import execute_statement
from health_summit.errors import ConflictError, NotFoundError
from health_summit.extensions import db

REPORT_COUNT_TO_HIDE = 3
MAX_QUEUE_LENGTH = 200

IS_OPEN_REPORT = MessageReport.resolved_at.is_(None)
LOCKED_MESSAGE_QUERY = (
    select(Message, Conversation)
    .join(Conversation)
    .where(Message.id == bindparam("message_id"))
    .with_for_update(of=Message, key_share=True)
)
INSERT_REPORT = insert(MessageReport).on_conflict_do_nothing()
REPORT_COUNT_QUERY = select(func.count()).where(MessageReport.message_id == bindparam("message_id"))


def count_open_reports() -> int:
    """Return the number of messages in the moderation queue."""
    message_count = func.count(distinct(MessageReport.message_id))
    return db.session.scalars(select(message_count).where(IS_OPEN_REPORT)).one()


def list_reported_messages() -> list[dict[str, Any]]:
    """Return the moderation queue: most reported first, then oldest first."""
    reports = (
        select(MessageReport.message_id, func.array_agg(MessageReport.reason).label("reasons"))
        .where(IS_OPEN_REPORT)
        .group_by(MessageReport.message_id)
        .subquery()
    )
    rows = db.session.execute(
        select(Message, Conversation, reports.c.reasons)
        .join(reports, reports.c.message_id == Message.id)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .order_by(func.cardinality(reports.c.reasons).desc(), Message.created_at, Message.id)
        .limit(MAX_QUEUE_LENGTH)
        .options(joinedload(Message.author))
    )
    return [
        {
            "id": message.id,
            "conversation_type": conversation.type,
            "author": message.author,
            "is_author_suspended": bool(message.author and message.author.suspended_at),
            "text": message.text,
            "status": message.status,
            "created_at": message.created_at,
            "report_count": len(reasons),
            "reasons": [reason for reason in ReportReason if reason in reasons],
        }
        for message, conversation, reasons in rows
    ]


def report_message(reporter: User, message_id: UUID, reason: ReportReason) -> None:
    message, conversation = lock_message(message_id)
    if not can_read(reporter, conversation):
        raise NotFoundError("Message")
    if message.author_id == reporter.id:
        raise ConflictError("own_message", "A user cannot report their own message.")
    if message.status is MessageStatus.DELETED:
        return
    execute_statement(INSERT_REPORT, message_id=message_id, reporter_id=reporter.id, reason=reason)
    if message.restored_at is None and count_reports(message) >= REPORT_COUNT_TO_HIDE:
        set_status(message, MessageStatus.HIDDEN)


def restore_message(organizer: User, message_id: UUID) -> None:
    """Close the message's reports and keep it visible, whatever reports follow."""
    message = lock_moderated_message(organizer, message_id)
    if message.status is MessageStatus.DELETED:
        raise ConflictError("message_deleted", f"Message {message_id} has been deleted.")
    message.restored_at = get_now()
    resolve_reports(message)
    set_status(message, MessageStatus.VISIBLE)


def delete_message(organizer: User, message_id: UUID) -> None:
    """Close the message's reports and erase its text. The row keeps its sequence."""
    message = lock_moderated_message(organizer, message_id)
    message.text = ""
    resolve_reports(message)
    set_status(message, MessageStatus.DELETED)


def lock_message(message_id: UUID) -> tuple[Message, Conversation]:
    row = db.session.execute(LOCKED_MESSAGE_QUERY, {"message_id": message_id}).first()
    if row is None:
        raise NotFoundError("Message")
    return row.Message, row.Conversation


def lock_moderated_message(organizer: User, message_id: UUID) -> Message:
    """Lock a message. Another pair's direct message is found only if it was reported."""
    message, conversation = lock_message(message_id)
    if not can_read(organizer, conversation) and not count_reports(message):
        raise NotFoundError("Message")
    return message


def count_reports(message: Message) -> int:
    return db.session.scalars(REPORT_COUNT_QUERY, {"message_id": message.id}).one()


def resolve_reports(message: Message) -> None:
    db.session.execute(
        update(MessageReport)
        .where(MessageReport.message_id == message.id, IS_OPEN_REPORT)
        .values(resolved_at=get_now())
    )


def set_status(message: Message, status: MessageStatus) -> None:
    if message.status is not status:
        message.status = status
        publish_changes(message.conversation_id, [message])
