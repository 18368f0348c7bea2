"""Seat primitives, and the lock that serializes seat changes."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import and_, bindparam, func, select, text
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.util import identity_key

from health_summit.core.queries import execute_statement
from health_summit.errors import ConflictError, NotFoundError
from health_summit.extensions import db
from health_summit.programme.models import Session
from health_summit.workshops.models import Reservation, ReservationStatus

SEATS_LOCK_KEY = 1
IS_CONFIRMED = Reservation.status == ReservationStatus.CONFIRMED
IS_USER_SEAT = and_(Reservation.user_id == bindparam("user_id"), IS_CONFIRMED)
OVERLAPS_SESSION = Reservation.during.overlaps(func.tstzrange(Session.start, Session.end))

LOCK_QUERY = select(func.pg_advisory_xact_lock(SEATS_LOCK_KEY))
SHARED_LOCK_QUERY = select(func.pg_advisory_xact_lock_shared(SEATS_LOCK_KEY))
USER_SEATS_QUERY = select(Reservation).where(IS_USER_SEAT)
SEAT_QUERY = USER_SEATS_QUERY.where(Reservation.session_id == bindparam("session_id"))
SESSION_AND_SEAT_QUERY = (
    select(Session, Reservation)
    .outerjoin_from(Session, Reservation, and_(IS_USER_SEAT, OVERLAPS_SESSION))
    .where(Session.id == bindparam("session_id"))
    .limit(1)
    .execution_options(populate_existing=True)
)
RESERVED_SESSION_IDS_QUERY = USER_SEATS_QUERY.with_only_columns(Reservation.session_id)
# A statement with this condition takes the lock itself, which saves a round trip under it.
LOCK_CONDITION = f"(SELECT true FROM pg_advisory_xact_lock({SEATS_LOCK_KEY}))"
TAKE_SEAT = select(Reservation).from_statement(
    text(f"""
        WITH workshop AS (
            UPDATE sessions SET reserved_count = reserved_count + 1
            WHERE {LOCK_CONDITION} AND id = :session_id AND reserved_count < capacity
                AND status = 'scheduled' AND start > :now
            RETURNING id, tstzrange(start, "end") AS during
        ), star AS (
            INSERT INTO schedule_items (user_id, session_id, added_at)
            SELECT :user_id, id, :now FROM workshop
            ON CONFLICT DO NOTHING
        ), waitlist_entry AS (
            DELETE FROM waitlist_entries USING workshop
            WHERE user_id = :user_id AND session_id = workshop.id
        )
        INSERT INTO reservations (id, user_id, session_id, status, during, created_at)
        SELECT :id, :user_id, id, 'confirmed', during, :now FROM workshop
        RETURNING *
    """)
)
FREE_SEAT = text(f"""
    WITH seat AS (
        UPDATE reservations SET status = 'cancelled'
        WHERE {LOCK_CONDITION}
            AND user_id = :user_id AND session_id = :session_id AND status = 'confirmed'
        RETURNING session_id
    ), star AS (
        DELETE FROM schedule_items USING seat
        WHERE :removes_star AND user_id = :user_id AND schedule_items.session_id = seat.session_id
    )
    UPDATE sessions SET reserved_count = reserved_count - 1 FROM seat WHERE id = seat.session_id
""")


class WorkshopFullError(ConflictError):
    def __init__(self) -> None:
        super().__init__("workshop_full", "Full")


def lock_seats(*, shared: bool = False) -> None:
    """Serialize all seat changes until the transaction ends, and expire rows read before.

    One lock covers every workshop, because a freed seat can promote a user in another workshop.
    A `shared` lock only keeps seats from changing, which is all that a waitlist change needs.
    """
    execute_statement(SHARED_LOCK_QUERY if shared else LOCK_QUERY)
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


def allocate_seat(user_id: UUID, session_id: UUID, now: datetime) -> Reservation | None:
    """Give `user_id` a seat in `session_id`, star it, and remove them from its waitlist.

    Returns None if the workshop is full, cancelled or has started at `now`. Raises
    `IntegrityError` if the user holds a seat at that time.
    """
    parameters = {"id": uuid4(), "user_id": user_id, "session_id": session_id, "now": now}
    reservation: Reservation | None = db.session.scalar(TAKE_SEAT, parameters)
    expire_reserved_count(session_id)
    return reservation


def deallocate_seat(user_id: UUID, session_id: UUID, *, removes_star: bool) -> bool:
    """Cancel the seat of `user_id`. Return whether there was one, and the lock is thus held."""
    parameters = {"user_id": user_id, "session_id": session_id, "removes_star": removes_star}
    was_held = execute_statement(FREE_SEAT, **parameters).rowcount > 0
    expire_reserved_count(session_id)
    return was_held


def expire_reserved_count(session_id: UUID) -> None:
    if session := db.session.identity_map.get(identity_key(Session, session_id)):
        db.session.expire(session, ["reserved_count"])
