"""Delivers notifications to individual users."""

from collections.abc import Iterable
from uuid import UUID

from health_summit.accounts.models import User
from health_summit.core.mail import send_mail_after_commit
from health_summit.extensions import db
from health_summit.notifications.models import Notification, NotificationKind
from health_summit.notifications.schemas import NotificationSchema
from health_summit.realtime.emit import emit_after_commit, get_user_room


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
    notifications = {
        user: Notification(
            user_id=user.id,
            kind=kind,
            title=title,
            body=body,
            session_id=session_id,
            actor_id=actor_id,
        )
        for user in users
        if user.is_active
    }
    db.session.add_all(notifications.values())
    db.session.flush()
    schema = NotificationSchema()
    for user, notification in notifications.items():
        emit_after_commit("notification:new", schema.dump(notification), get_user_room(user.id))
        if send_email and user.email:
            send_mail_after_commit(user.email, title, body)
