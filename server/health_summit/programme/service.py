"""Reads the programme and keeps personal schedules."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from health_summit.accounts.models import User
from health_summit.extensions import db
from health_summit.programme.models import ScheduleItem, Session
from health_summit.realtime.emit import emit_after_commit, get_user_room


def list_sessions() -> Sequence[Session]:
    return db.session.scalars(
        select(Session)
        .options(selectinload(Session.speaker_links))
        .order_by(Session.start, Session.room, Session.id)
    ).all()


def can_moderate_session(user: User, session: Session) -> bool:
    return user.is_organizer or user.id in session.speaker_ids


def list_schedule_items(user_id: UUID) -> Sequence[ScheduleItem]:
    return db.session.scalars(select(ScheduleItem).where(ScheduleItem.user_id == user_id)).all()


def add_schedule_item(user_id: UUID, session_id: UUID) -> None:
    db.session.execute(
        insert(ScheduleItem).values(user_id=user_id, session_id=session_id).on_conflict_do_nothing()
    )


def remove_schedule_item(user_id: UUID, session_id: UUID) -> None:
    db.session.execute(delete(ScheduleItem).filter_by(user_id=user_id, session_id=session_id))


def emit_schedule_change(*user_ids: UUID) -> None:
    """Tell `user_ids` that someone else changed their seats or waitlist positions."""
    emit_after_commit("schedule:changed", {}, *map(get_user_room, user_ids))
