"""A user's inbox: their own notifications, and the broadcasts to their role or to everyone."""

from collections.abc import Sequence

from sqlalchemy import Uuid, and_, bindparam, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import User
from health_summit.core.queries import execute_statement
from health_summit.extensions import db
from health_summit.notifications.models import Notification, NotificationRead, NotificationSettings
from health_summit.notifications.schemas import MAX_INBOX_SIZE

READER_ID = bindparam("reader_id", type_=Uuid)
IS_IN_INBOX = or_(
    Notification.user_id == READER_ID,
    and_(
        Notification.user_id.is_(None),
        or_(Notification.role.is_(None), Notification.role == bindparam("reader_role")),
    ),
)
IS_READ = exists().where(
    NotificationRead.user_id == READER_ID,
    NotificationRead.notification_row_id == Notification.row_id,
)
INBOX_QUERY = (
    select(
        Notification.id,
        Notification.kind,
        Notification.title,
        Notification.body,
        Notification.session_id,
        Notification.sent_at,
        IS_READ.label("is_read"),
    )
    .where(IS_IN_INBOX)
    .order_by(Notification.sent_at.desc(), Notification.row_id.desc())
    .limit(MAX_INBOX_SIZE)
)
INSERT_READS = (
    insert(NotificationRead)
    .from_select(
        [NotificationRead.user_id, NotificationRead.notification_row_id],
        select(READER_ID, Notification.row_id)
        .where(IS_IN_INBOX, Notification.id.in_(bindparam("ids")))
        .order_by(Notification.row_id),
    )
    .on_conflict_do_nothing()
)


def list_notifications(user: User) -> Sequence[object]:
    parameters = {"reader_id": user.id, "reader_role": user.role}
    return db.session.execute(INBOX_QUERY, parameters).all()


def mark_notifications_read(user: User, notification_ids: Sequence[str]) -> None:
    """Mark `notification_ids` as read. An id that is not in the inbox of `user` is ignored."""
    execute_statement(INSERT_READS, reader_id=user.id, reader_role=user.role, ids=notification_ids)


def erase_notifications(user: User) -> None:
    """Delete the inbox and settings of `user`, and others' notifications that name them."""
    db.session.execute(
        delete(Notification).where(
            or_(Notification.user_id == user.id, Notification.actor_id == user.id)
        )
    )
    db.session.execute(delete(NotificationRead).filter_by(user_id=user.id))
    db.session.execute(delete(NotificationSettings).filter_by(user_id=user.id))
