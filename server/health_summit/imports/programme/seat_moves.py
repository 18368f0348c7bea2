"""Judges seats by the programme after the import, so that swapping two workshops costs none."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.orm import joinedload

from health_summit.extensions import db
from health_summit.workshops.models import Reservation
from health_summit.workshops.seats import IS_CONFIRMED

# The interval of a cancelled session, which overlaps nothing.
EMPTY_INTERVAL: Range[datetime] = Range(empty=True)


@dataclass
class SeatMoves:
    kept_intervals: dict[Reservation, Range[datetime]] = field(default_factory=dict)
    lost_reservations: list[Reservation] = field(default_factory=list)

    def stage_intervals(self) -> None:
        """Give the moving seats their final intervals before any session is updated.

        `update_session` then finds an overlap for exactly the `lost_reservations`.
        """
        for reservation in (*self.kept_intervals, *self.lost_reservations):
            reservation.during = EMPTY_INTERVAL
        db.session.flush()
        for reservation, interval in self.kept_intervals.items():
            reservation.during = interval
        db.session.flush()


def plan_seat_moves(new_intervals: Mapping[UUID, Range[datetime]]) -> SeatMoves:
    """Move the seats of the sessions in `new_intervals`.

    On an overlap, the seat that did not move stays; of two that moved, the older one.
    """
    is_moving = Reservation.session_id.in_(new_intervals)
    holder_ids = select(Reservation.user_id).where(IS_CONFIRMED, is_moving)
    reservations = db.session.scalars(
        select(Reservation)
        .options(joinedload(Reservation.user))
        .where(IS_CONFIRMED, Reservation.user_id.in_(holder_ids))
        .order_by(is_moving, Reservation.created_at, Reservation.id)
    )
    moves = SeatMoves()
    intervals_by_user: defaultdict[UUID, list[Range[datetime]]] = defaultdict(list)
    for reservation in reservations:
        interval = new_intervals.get(reservation.session_id, reservation.during)
        held_intervals = intervals_by_user[reservation.user_id]
        if any(interval.overlaps(held) for held in held_intervals):
            moves.lost_reservations.append(reservation)
            continue
        held_intervals.append(interval)
        if reservation.session_id in new_intervals:
            moves.kept_intervals[reservation] = interval
    return moves
