"""Delivers notifications to individual users."""

from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Executable, bindparam, literal, select
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import IS_ACTIVE_USER, User
from health_summit.core.clock import get_now
from health_summit.core.mail import send_mail_after_commit
from health_summit.core.queries import bind_any_id, execute_statement
from health_summit.notifications.models import Audience, Notification, NotificationKind
from health_summit.notifications.push import push_after_commit
from health_summit.notifications.schemas import NotificationSchema
from health_summit.realtime.emit import emit_after_commit, get_user_room

COPIED_COLUMNS = (
    Notification.id,
    Notification.kind,
    Notification.title,
    Notification.body,
    Notification.session_id,
    Notification.actor_id,
    Notification.sent_at,
)

notification_schema = NotificationSchema()


def build_copy_statement(is_recipient: ColumnElement[bool]) -> Executable:
    """Return the statement that copies a notification to each active user with `is_recipient`."""
    values = [bindparam(f"new_{column.key}", type_=column.type) for column in COPIED_COLUMNS]
    rows = (
        select(User.id, literal(Audience.USER.value), *values)
        .where(is_recipient, IS_ACTIVE_USER)
        # Concurrent deliveries of one `id` would deadlock if they inserted in different orders.
        .order_by(User.id)
    )
    return (
        insert(Notification)
        .from_select([Notification.user_id, Notification.audience, *COPIED_COLUMNS], rows)
        .on_conflict_do_nothing()
        .returning(Notification.user_id)
    )


COPY_TO_USERS = build_copy_statement(User.id == bind_any_id("user_ids"))


def notify_users(
    users: Iterable[User],
    kind: NotificationKind,
    title: str,
    body: str,
    *,
    session_id: UUID | None = None,
    actor_id: UUID | None = None,
    send_email: bool = False,
) -> None:
    """Add an inbox entry for each active user in `users`, and emit `notification:new`."""
    emails_by_user_id = {user.id: user.email for user in users}
    if not emails_by_user_id:
        return
    template = Notification(
        id=str(uuid4()),
        kind=kind,
        title=title,
        body=body,
        session_id=session_id,
        actor_id=actor_id,
        sent_at=get_now(),
    )
    for user_id in deliver_copies(template, COPY_TO_USERS, user_ids=list(emails_by_user_id)):
        if send_email and (email := emails_by_user_id[user_id]):
            send_mail_after_commit(email, title, body)


def deliver_copies(
    template: Notification, copy_statement: Executable, **parameters: object
) -> Sequence[UUID]:
    """Run `copy_statement`, from `build_copy_statement`, for the unsaved `template`.

    Users who already have a notification with its `id` are skipped. Returns the others' ids.
    """
    values = {f"new_{column.key}": getattr(template, column.key) for column in COPIED_COLUMNS}
    user_ids = execute_statement(copy_statement, **values, **parameters).scalars().all()
    publish_notification(template, user_ids)
    return user_ids


def publish_notification(notification: Notification, user_ids: Sequence[UUID]) -> None:
    """Send `notification` to the sockets and push tokens of `user_ids`, after the commit."""
    payload = notification_schema.dump(notification)
    emit_after_commit("notification:new", payload, *map(get_user_room, user_ids))
    push_after_commit(payload, user_ids)
