"""Seat primitives. Every function that writes requires the lock from `lock_seats`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from health_summit.core.queries import execute_write
from health_summit.errors import ConflictError
from health_summit.extensions import db
from health_summit.programme.models import Session
from health_summit.programme.service import add_schedule_item
from health_summit.workshops.models import Reservation, ReservationStatus, WaitlistEntry

SEATS_LOCK_KEY = 1
IS_CONFIRMED = Reservation.status == ReservationStatus.CONFIRMED

LOCK_QUERY = select(func.pg_advisory_xact_lock(SEATS_LOCK_KEY))
USER_SEATS_QUERY = select(Reservation).where(
    Reservation.user_id == bindparam("user_id"), IS_CONFIRMED
)
SEAT_QUERY = USER_SEATS_QUERY.where(Reservation.session_id == bindparam("session_id"))
OVERLAPPING_SEAT_QUERY = USER_SEATS_QUERY.where(
    Reservation.during.overlaps(bindparam("during"))
).limit(1)
RESERVED_SESSION_IDS_QUERY = USER_SEATS_QUERY.with_only_columns(Reservation.session_id)
TAKE_SEAT = (
    update(Session)
    .where(Session.id == bindparam("session_id"), Session.reserved_count < Session.capacity)
    .values(reserved_count=Session.reserved_count + 1)
    .returning(Session.reserved_count)
)
DELETE_WAITLIST_ENTRY = delete(WaitlistEntry).filter_by(
    user_id=bindparam("user_id"), session_id=bindparam("session_id")
)


class WorkshopFullError(ConflictError):
    def __init__(self) -> None:
        super().__init__("workshop_full", "Full")


def lock_seats() -> None:
    """Serialize all seat changes until the transaction ends, and expire rows read before.

    One lock covers every workshop, because a freed seat can promote a user in another workshop.
    """
    db.session.flush()
    db.session.execute(LOCK_QUERY)
    for row in db.session.identity_map.values():
        if isinstance(row, Session | Reservation):
            db.session.expire(row)


def get_interval(session: Session) -> Range[datetime]:
    return Range(session.start, session.end, bounds="[)")


def has_free_seat(session: Session) -> bool:
    return session.reserved_count < (session.capacity or 0)


def find_reservation(user_id: UUID, session_id: UUID) -> Reservation | None:
    return db.session.scalar(SEAT_QUERY, {"user_id": user_id, "session_id": session_id})


def find_overlapping_reservation(user_id: UUID, session: Session) -> Reservation | None:
    parameters = {"user_id": user_id, "during": get_interval(session)}
    return db.session.scalar(OVERLAPPING_SEAT_QUERY, parameters)


def list_reservations(session_id: UUID) -> Sequence[Reservation]:
    """Return the confirmed reservations of `session_id`, oldest first, with their users."""
    return db.session.scalars(
        select(Reservation)
        .options(joinedload(Reservation.user))
        .where(Reservation.session_id == session_id, IS_CONFIRMED)
        .order_by(Reservation.created_at, Reservation.id)
    ).all()


def list_reserved_session_ids(user_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(RESERVED_SESSION_IDS_QUERY, {"user_id": user_id}).all()


def remove_waitlist_entry(user_id: UUID, session_id: UUID) -> None:
    execute_write(DELETE_WAITLIST_ENTRY, user_id=user_id, session_id=session_id)


def allocate_seat(user_id: UUID, session: Session) -> Reservation:
    """Give `user_id` a seat in `session`, star it, and remove them from its waitlist."""
    reserved_count = execute_write(TAKE_SEAT, session_id=session.id).scalar()
    if reserved_count is None:
        raise WorkshopFullError
    set_committed_value(session, "reserved_count", reserved_count)
    reservation = Reservation(user_id=user_id, session=session, during=get_interval(session))
    db.session.add(reservation)
    remove_waitlist_entry(user_id, session.id)
    add_schedule_item(user_id, session.id)
    return reservation


def deallocate_seat(reservation: Reservation) -> None:
    reservation.status = ReservationStatus.CANCELLED
    reservation.session.reserved_count -= 1
    db.session.flush()
