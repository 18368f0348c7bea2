"""Broadcasts to everyone or to one role. The request writes one row, and tasks deliver it."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import IS_ACTIVE_USER, Role, User
from health_summit.core.jobs import enqueue_after_commit
from health_summit.core.mail import send_mail_after_commit
from health_summit.errors import ConflictError
from health_summit.extensions import celery, db
from health_summit.notifications.models import Audience, Notification, NotificationKind
from health_summit.notifications.schemas import MAX_INBOX_SIZE
from health_summit.notifications.service import publish_notification

MAIL_BATCH_SIZE = 50
ANNOUNCEMENTS_QUERY = select(Notification).where(Notification.user_id.is_(None))


def build_recipient_condition(role: Role | None) -> ColumnElement[bool]:
    # A speaker without an address can neither sign in nor receive mail.
    is_reachable = and_(IS_ACTIVE_USER, User.email.is_not(None))
    return and_(is_reachable, User.role == role) if role else is_reachable


def count_recipients() -> dict[Role | None, int]:
    """Return the number of recipients of each role, and their sum under None."""
    query = select(User.role, func.count()).where(build_recipient_condition(None))
    counts = dict(db.session.execute(query.group_by(User.role)).all())
    return {None: sum(counts.values())} | {role: counts.get(role, 0) for role in Role}


def list_announcements() -> Sequence[Notification]:
    query = ANNOUNCEMENTS_QUERY.order_by(Notification.row_id.desc()).limit(MAX_INBOX_SIZE)
    return db.session.scalars(query).all()


def get_announcement(announcement_id: str) -> Notification:
    return db.session.scalars(ANNOUNCEMENTS_QUERY.filter_by(id=announcement_id)).one()


def send_announcement(draft: Mapping[str, Any]) -> Notification:
    """Store and deliver `draft`, as loaded by `AnnouncementDraftSchema`, once per `id`."""
    inserted_row_id = db.session.scalar(
        insert(Notification)
        .values(
            kind=NotificationKind.ANNOUNCEMENT,
            audience=Audience.ROLE if draft["role"] else Audience.ALL,
            recipient_count=count_recipients()[draft["role"]],
            **draft,
        )
        .on_conflict_do_nothing()
        .returning(Notification.row_id)
    )
    announcement = get_announcement(draft["id"])
    if inserted_row_id:
        enqueue_after_commit(deliver_announcement, announcement.id)
    elif any(getattr(announcement, name) != value for name, value in draft.items()):
        raise ConflictError(
            "announcement_already_sent", f"id={announcement.id} was sent with other content."
        )
    return announcement


@celery.task
def deliver_announcement(announcement_id: str) -> None:
    announcement = get_announcement(announcement_id)
    query = select(User.id).where(build_recipient_condition(announcement.role))
    publish_notification(announcement, db.session.scalars(query).all())
    if announcement.send_email:
        enqueue_after_commit(mail_announcement, announcement_id, UUID(int=0))


@celery.task
def mail_announcement(announcement_id: str, after_user_id: UUID) -> None:
    """Queue the mail for one batch of recipients, followed by the task for the next batch.

    The queue stays short, so a sign-in code never waits behind thousands of mails.
    """
    announcement = get_announcement(announcement_id)
    recipients = db.session.execute(
        select(User.id, User.email)
        .where(build_recipient_condition(announcement.role), User.id > after_user_id)
        .order_by(User.id)
        .limit(MAIL_BATCH_SIZE)
    ).all()
    for recipient in recipients:
        send_mail_after_commit(recipient.email, announcement.title, announcement.body)
    if len(recipients) == MAIL_BATCH_SIZE:
        enqueue_after_commit(mail_announcement, announcement_id, recipients[-1].id)
