"""Waitlist positions and promotion."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, exists, func, select
from sqlalchemy.orm import aliased

from health_summit.accounts.models import User
from health_summit.accounts.service import IS_ACTIVE_USER
from health_summit.core.clock import get_now
from health_summit.extensions import db
from health_summit.notifications.models import NotificationKind
from health_summit.notifications.service import notify_users
from health_summit.programme.models import Session, SessionStatus
from health_summit.programme.service import emit_schedule_change
from health_summit.workshops import seats
from health_summit.workshops.models import Reservation, WaitlistEntry


def list_positions(user_id: UUID) -> Sequence[Row[UUID, int]]:
    """Return a `(session_id, position)` row, counted from 1, for each waitlist of `user_id`."""
    entry_ahead = aliased(WaitlistEntry)
    return db.session.execute(
        select(WaitlistEntry.session_id, func.count().label("position"))
        .join(entry_ahead, entry_ahead.session_id == WaitlistEntry.session_id)
        .where(WaitlistEntry.user_id == user_id, entry_ahead.id <= WaitlistEntry.id)
        .group_by(WaitlistEntry.session_id)
    ).all()


def list_waiting_users(session_id: UUID) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .join(WaitlistEntry)
        .where(WaitlistEntry.session_id == session_id)
        .order_by(WaitlistEntry.id)
    ).all()


def emit_position_change(session_id: UUID) -> None:
    emit_schedule_change(*(user.id for user in list_waiting_users(session_id)))


def promote_waiting_users() -> None:
    """Fill free seats, in every future workshop, with the first eligible users in line.

    Requires the lock from `seats.lock_seats`. All workshops are considered, because a user who
    loses one seat can become eligible for an overlapping one.
    """
    has_overlapping_seat = exists().where(
        Reservation.user_id == WaitlistEntry.user_id,
        Reservation.during.overlaps(func.tstzrange(Session.start, Session.end)),
        seats.IS_CONFIRMED,
    )
    next_promotion_query = (
        select(User, Session)
        .select_from(WaitlistEntry)
        .join(User)
        .join(Session)
        .where(
            Session.reserved_count < Session.capacity,
            Session.status == SessionStatus.SCHEDULED,
            Session.start > get_now(),
            IS_ACTIVE_USER,
            ~has_overlapping_seat,
        )
        .order_by(WaitlistEntry.id)
        .limit(1)
    )
    while promotion := db.session.execute(next_promotion_query).first():
        user, session = promotion
        emit_position_change(session.id)
        seats.allocate_seat(user.id, session)
        notify_users(
            [user],
            NotificationKind.SEAT,
            f"You have a seat: {session.title}",
            "A seat became free and it is now yours. If you can no longer come, "
            "please cancel it in the app so that the next person can have it.",
            session_id=session.id,
            send_email=True,
        )
