"""Reserving, cancelling and queueing for workshop seats."""

from collections.abc import Sequence
from uuid import UUID

from psycopg.errors import ExclusionViolation
from sqlalchemy import Row, bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.core.clock import get_now
from health_summit.core.queries import execute_statement
from health_summit.core.transaction import commit_transaction
from health_summit.errors import ConflictError
from health_summit.extensions import db
from health_summit.notifications.models import NotificationKind
from health_summit.notifications.service import notify_users
from health_summit.programme.models import Session, SessionStatus, SessionType
from health_summit.programme.service import emit_schedule_change
from health_summit.workshops import seats, waitlist
from health_summit.workshops.models import Reservation, WaitlistEntry

SEAT_COUNTS_QUERY = select(Session.id.label("session_id"), Session.reserved_count).where(
    Session.type == SessionType.WORKSHOP
)
# Holds when `reserve_seat` would raise `WorkshopFullError` for the enclosing query's `User`.
IS_FULL_FOR_USER = exists().where(
    Session.id == bindparam("session_id"),
    Session.reserved_count >= Session.capacity,
    Session.status == SessionStatus.SCHEDULED,
    Session.start > bindparam("now", callable_=get_now),
    ~exists()
    .where(Reservation.session_id == Session.id, Reservation.user_id == User.id, seats.IS_CONFIRMED)
    .correlate(Session, User),
)
JOIN_WAITLIST = insert(WaitlistEntry).on_conflict_do_nothing()
LEAVE_WAITLIST = (
    delete(WaitlistEntry)
    .filter_by(user_id=bindparam("user_id"), session_id=bindparam("session_id"))
    .returning(WaitlistEntry.id)
)


def list_seat_counts() -> Sequence[Row[UUID, int]]:
    return db.session.execute(SEAT_COUNTS_QUERY).all()


def reserve_seat(user_id: UUID, session_id: UUID) -> Reservation:
    """Return the confirmed reservation of `user_id` in `session_id`, creating it if necessary.

    Requires autocommit. If a concurrent change makes the allocation fail, the checks run again.
    """
    while True:
        session, held_seat = seats.get_session_and_seat(user_id, session_id)
        if held_seat and held_seat.session_id == session_id:
            return held_seat
        require_reservable(session, held_seat)
        try:
            if reservation := seats.allocate_seat(user_id, session_id, get_now()):
                return reservation
        except IntegrityError as error:
            if not isinstance(error.orig, ExclusionViolation):
                raise


def require_reservable(session: Session, overlapping_seat: Reservation | None) -> None:
    require_open_workshop(session)
    if not seats.has_free_seat(session):
        raise seats.WorkshopFullError
    if overlapping_seat:
        raise ConflictError(
            "workshop_overlap",
            f"The user holds a seat in the overlapping session {overlapping_seat.session_id}.",
            details={"title": overlapping_seat.session.title},
        )


def cancel_reservation(user: User, session_id: UUID) -> None:
    session, held_seat = seats.get_session_and_seat(user.id, session_id)
    if held_seat and held_seat.session_id == session_id:
        if session.start <= get_now():
            raise ConflictError("cancellation_closed", "The workshop has started.")
        release_reservation(user.id, session_id)


def release_seat(session_id: UUID, user_id: UUID) -> None:
    """Release the seat of `user_id` on an organizer's behalf, and notify the user."""
    seats.lock_seats()
    if reservation := seats.find_reservation(user_id, session_id):
        release_reservation(user_id, session_id)
        emit_schedule_change(user_id)
        notify_users(
            [reservation.user],
            NotificationKind.SEAT,
            f"Seat released: {reservation.session.title}",
            "The organizers released your seat in this workshop.",
            session_id=session_id,
            send_email=True,
        )


def release_reservation(user_id: UUID, session_id: UUID) -> None:
    if seats.deallocate_seat(user_id, session_id, removes_star=True):
        waitlist.promote_waiting_users()


def join_waitlist(user: User, session_id: UUID) -> None:
    """Queue `user` for `session_id`. If a seat is free meanwhile, they get it at once."""
    seats.lock_seats(shared=True)
    session, held_seat = seats.get_session_and_seat(user.id, session_id)
    require_open_workshop(session)
    if held_seat and held_seat.session_id == session_id:
        return
    execute_statement(JOIN_WAITLIST, user_id=user.id, session_id=session_id)
    if seats.has_free_seat(session):
        # Releases the shared lock, as two holders that both upgraded it would deadlock.
        commit_transaction()
        seats.lock_seats()
        waitlist.promote_waiting_users()


def leave_waitlist(user: User, session_id: UUID) -> None:
    seats.lock_seats(shared=True)
    if entry_id := execute_statement(
        LEAVE_WAITLIST, user_id=user.id, session_id=session_id
    ).scalar():
        waitlist.emit_position_change(session_id, entry_id)


def require_open_workshop(session: Session) -> None:
    if session.type is not SessionType.WORKSHOP:
        raise ConflictError("not_a_workshop", f"Session {session.id} is not a workshop.")
    if session.is_cancelled:
        raise ConflictError("session_cancelled", f"Session {session.id} is cancelled.")
    if session.start <= get_now():
        raise ConflictError("reservation_closed", "The workshop has started.")


@user_deleting.connect
def release_future_seats(user: User) -> None:
    seats.lock_seats()
    db.session.execute(delete(WaitlistEntry).filter_by(user_id=user.id))
    future_session_ids = db.session.scalars(
        select(Session.id)
        .join(Reservation)
        .where(Reservation.user_id == user.id, seats.IS_CONFIRMED, Session.start > get_now())
    ).all()
    for session_id in future_session_ids:
        release_reservation(user.id, session_id)
