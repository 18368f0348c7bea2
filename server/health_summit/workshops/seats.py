"""Seat primitives. Every function that writes requires the lock from `lock_seats`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from health_summit.core.queries import execute_write
from health_summit.errors import ConflictError, NotFoundError
from health_summit.extensions import db
from health_summit.programme.models import Session
from health_summit.programme.service import INSERT_STAR
from health_summit.workshops.models import Reservation, ReservationStatus, WaitlistEntry

SEATS_LOCK_KEY = 1
IS_CONFIRMED = Reservation.status == ReservationStatus.CONFIRMED
IS_USER_SEAT = and_(Reservation.user_id == bindparam("user_id"), IS_CONFIRMED)
OVERLAPS_SESSION = Reservation.during.overlaps(func.tstzrange(Session.start, Session.end))

LOCK_QUERY = select(func.pg_advisory_xact_lock(SEATS_LOCK_KEY))
USER_SEATS_QUERY = select(Reservation).where(IS_USER_SEAT)
SEAT_QUERY = USER_SEATS_QUERY.where(Reservation.session_id == bindparam("session_id"))
SESSION_AND_SEAT_QUERY = (
    select(Session, Reservation)
    .outerjoin_from(Session, Reservation, and_(IS_USER_SEAT, OVERLAPS_SESSION))
    .where(Session.id == bindparam("session_id"))
    .limit(1)
)
RESERVED_SESSION_IDS_QUERY = USER_SEATS_QUERY.with_only_columns(Reservation.session_id)
DELETE_WAITLIST_ENTRY = delete(WaitlistEntry).filter_by(
    user_id=bindparam("user_id"), session_id=bindparam("session_id")
)
# One statement, because every round trip prolongs the lock.
TAKE_SEAT = (
    update(Session)
    .where(Session.id == bindparam("session_id"), Session.reserved_count < Session.capacity)
    .values(reserved_count=Session.reserved_count + 1)
    .add_cte(DELETE_WAITLIST_ENTRY.cte(), INSERT_STAR.cte())
    .returning(Session.reserved_count)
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


def get_session_and_seat(user_id: UUID, session_id: UUID) -> tuple[Session, Reservation | None]:
    """Return the session, and the user's seat in it or else in a workshop that overlaps it."""
    parameters = {"user_id": user_id, "session_id": session_id}
    row = db.session.execute(SESSION_AND_SEAT_QUERY, parameters).first()
    if row is None:
        raise NotFoundError("Session")
    return row[0], row[1]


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


def allocate_seat(user_id: UUID, session: Session) -> Reservation:
    """Give `user_id` a seat in `session`, star it, and remove them from its waitlist."""
    reserved_count = execute_write(TAKE_SEAT, user_id=user_id, session_id=session.id).scalar()
    if reserved_count is None:
        raise WorkshopFullError
    set_committed_value(session, "reserved_count", reserved_count)
    reservation = Reservation(user_id=user_id, session=session, during=get_interval(session))
    db.session.add(reservation)
    db.session.flush()
    return reservation


def deallocate_seat(reservation: Reservation) -> None:
    reservation.status = ReservationStatus.CANCELLED
    reservation.session.reserved_count -= 1
    db.session.flush()
