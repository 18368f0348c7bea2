"""Waitlist positions and promotion."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, bindparam, exists, func, select
from sqlalchemy.orm import aliased

from health_summit.accounts.models import IS_ACTIVE_USER, User
from health_summit.core.clock import get_now
from health_summit.extensions import db
from health_summit.notifications.models import NotificationKind
from health_summit.notifications.service import notify_users
from health_summit.programme.models import Session, SessionStatus
from health_summit.programme.service import emit_schedule_change
from health_summit.workshops import seats
from health_summit.workshops.models import Reservation, WaitlistEntry

entry_ahead = aliased(WaitlistEntry)
POSITIONS_QUERY = (
    select(WaitlistEntry.session_id, func.count().label("position"))
    .join(entry_ahead, entry_ahead.session_id == WaitlistEntry.session_id)
    .where(WaitlistEntry.user_id == bindparam("user_id"), entry_ahead.id <= WaitlistEntry.id)
    .group_by(WaitlistEntry.session_id)
)
WAITING_USER_IDS_QUERY = select(WaitlistEntry.user_id).where(
    WaitlistEntry.session_id == bindparam("session_id"), WaitlistEntry.id > bindparam("entry_id")
)
HAS_OVERLAPPING_SEAT = exists().where(
    Reservation.user_id == WaitlistEntry.user_id,
    seats.OVERLAPS_SESSION,
    seats.IS_CONFIRMED,
)
NEXT_PROMOTION_QUERY = (
    select(User, Session)
    .select_from(WaitlistEntry)
    .join(User)
    .join(Session)
    .where(
        Session.reserved_count < Session.capacity,
        Session.status == SessionStatus.SCHEDULED,
        Session.start > bindparam("now"),
        IS_ACTIVE_USER,
        ~HAS_OVERLAPPING_SEAT,
    )
    .order_by(WaitlistEntry.id)
    .limit(1)
)


def list_positions(user_id: UUID) -> Sequence[Row[UUID, int]]:
    """Return a `(session_id, position)` row, counted from 1, for each waitlist of `user_id`."""
    return db.session.execute(POSITIONS_QUERY, {"user_id": user_id}).all()


def list_waiting_users(session_id: UUID) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .join(WaitlistEntry)
        .where(WaitlistEntry.session_id == session_id)
        .order_by(WaitlistEntry.id)
    ).all()


def emit_position_change(session_id: UUID, after_entry_id: int = 0) -> None:
    """Tell the users who wait for `session_id` behind `after_entry_id` that they moved."""
    parameters = {"session_id": session_id, "entry_id": after_entry_id}
    emit_schedule_change(*db.session.scalars(WAITING_USER_IDS_QUERY, parameters))


def promote_waiting_users() -> None:
    """Fill free seats, in every future workshop, with the first eligible users in line.

    Requires the lock from `seats.lock_seats`. All workshops are considered, because a user who
    loses one seat can become eligible for an overlapping one.
    """
    now = get_now()
    while promotion := db.session.execute(NEXT_PROMOTION_QUERY, {"now": now}).first():
        user, session = promotion
        emit_position_change(session.id)
        seats.allocate_seat(user.id, session.id, now)
        notify_users(
            [user],
            NotificationKind.SEAT,
            f"You have a seat: {session.title}",
            "A seat became free and it is now yours. If you can no longer come, "
            "please cancel it in the app so that the next person can have it.",
            session_id=session.id,
            send_email=True,
        )
