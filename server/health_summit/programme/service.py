"""Reads the programme and keeps personal schedules."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, selectinload

from health_summit.accounts.models import User
from health_summit.core.queries import execute_statement
from health_summit.errors import NotFoundError
from health_summit.extensions import db
from health_summit.programme.models import ScheduleItem, Session
from health_summit.realtime.emit import emit_after_commit, get_user_room

SESSION_WITH_SPEAKERS_QUERY = (
    select(Session)
    .options(joinedload(Session.speaker_links))
    .where(Session.id == bindparam("session_id"))
)
STARS_QUERY = select(ScheduleItem.session_id, ScheduleItem.added_at).filter_by(
    user_id=bindparam("user_id")
)
INSERT_STAR = insert(ScheduleItem).on_conflict_do_nothing()
DELETE_STAR = delete(ScheduleItem).filter_by(
    user_id=bindparam("user_id"), session_id=bindparam("session_id")
)


def get_session_with_speakers(session_id: UUID) -> Session:
    sessions = db.session.scalars(SESSION_WITH_SPEAKERS_QUERY, {"session_id": session_id})
    session = sessions.unique().one_or_none()
    if session is None:
        raise NotFoundError("Session")
    return session


def list_sessions() -> Sequence[Session]:
    return db.session.scalars(
        select(Session)
        .options(selectinload(Session.speaker_links))
        .order_by(Session.start, Session.room, Session.id)
    ).all()


def can_moderate_session(user: User, session: Session) -> bool:
    return user.is_organizer or user.id in session.speaker_ids


def list_schedule_items(user_id: UUID) -> Sequence[Row[UUID, datetime]]:
    return db.session.execute(STARS_QUERY, {"user_id": user_id}).all()


def add_schedule_item(user_id: UUID, session_id: UUID) -> None:
    execute_statement(INSERT_STAR, user_id=user_id, session_id=session_id)


def remove_schedule_item(user_id: UUID, session_id: UUID) -> None:
    execute_statement(DELETE_STAR, user_id=user_id, session_id=session_id)


def emit_schedule_change(*user_ids: UUID) -> None:
    """Tell `user_ids` that someone else changed their seats or waitlist positions."""
    emit_after_commit("schedule:changed", {}, *map(get_user_room, user_ids))
