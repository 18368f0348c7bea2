"""A user's stars, seats and waitlist positions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row

from health_summit.accounts.models import User
from health_summit.core.queries import get_or_raise
from health_summit.errors import ConflictError
from health_summit.programme import service
from health_summit.programme.models import Session
from health_summit.workshops import seats, waitlist


@dataclass(frozen=True)
class Schedule:
    items: Sequence[Row[UUID, datetime]]
    reserved_session_ids: Sequence[UUID]
    waitlist: Sequence[Row[UUID, int]]


def get_schedule(user: User) -> Schedule:
    return Schedule(
        items=service.list_schedule_items(user.id),
        reserved_session_ids=seats.list_reserved_session_ids(user.id),
        waitlist=waitlist.list_positions(user.id),
    )


def star_session(user: User, session_id: UUID) -> None:
    get_or_raise(Session, session_id)
    service.add_schedule_item(user.id, session_id)


def unstar_session(user: User, session_id: UUID) -> None:
    if seats.find_reservation(user.id, session_id):
        raise ConflictError("seat_reserved", "Cancel the reservation to remove this workshop.")
    service.remove_schedule_item(user.id, session_id)
