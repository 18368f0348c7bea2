"""Notification settings."""

from collections.abc import Mapping

from sqlalchemy import ColumnElement, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from health_summit.accounts.models import User
from health_summit.extensions import db
from health_summit.notifications.models import NotificationSettings


def get_settings(user: User) -> NotificationSettings:
    return db.session.get(NotificationSettings, user.id) or NotificationSettings(
        reminders=True, messages=True, meeting_updates=True
    )


def update_settings(user: User, changes: Mapping[str, bool]) -> NotificationSettings:
    if changes:
        db.session.execute(
            insert(NotificationSettings)
            .values(user_id=user.id, **changes)
            .on_conflict_do_update(index_elements=[NotificationSettings.user_id], set_=changes)
        )
    return get_settings(user)


def build_enabled_condition(setting: InstrumentedAttribute[bool]) -> ColumnElement[bool]:
    """Return a condition on `User` that holds unless the user turned `setting` off."""
    return ~exists().where(NotificationSettings.user_id == User.id, ~setting)
