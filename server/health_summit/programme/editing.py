"""Creates and changes sessions, for the organizer's editor and for imports."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.orm import aliased, joinedload

from health_summit.accounts.models import User
from health_summit.core.shared_lists import SharedList, invalidate_list
from health_summit.errors import ConflictError, InvalidInputError
from health_summit.event.service import find_event_day, get_event
from health_summit.extensions import db
from health_summit.programme.change_notices import SessionSnapshot, notify_session_change
from health_summit.programme.models import Session, SessionSpeaker, SessionType
from health_summit.programme.service import emit_schedule_change
from health_summit.workshops import seats, waitlist
from health_summit.workshops.models import Reservation, WaitlistEntry


def create_session(values: Mapping[str, Any]) -> Session:
    """Create a session from `values`: `Session` attributes, and optionally `speaker_ids`."""
    session = Session(reserved_count=0)
    apply_values(session, values)
    db.session.add(session)
    db.session.flush()
    invalidate_list(SharedList.SESSIONS)
    return session


def update_session(
    session: Session, changes: Mapping[str, Any], *, release_overlapping_seats: bool = False
) -> Session:
    """Apply `changes` to `session`, keep its seats consistent, and notify those affected.

    A move that gives someone two overlapping seats raises the conflict `seats_would_overlap`,
    which lists them. With `release_overlapping_seats`, they lose the seat in `session` instead.
    """
    affects_seats = lock_for_change(session, changes)
    before = SessionSnapshot.from_session(session)
    with db.session.no_autoflush:
        apply_values(session, changes)
    if affects_seats:
        update_seats(session, before, release_overlapping_seats)
    else:
        notify_session_change(session, before, ())
    invalidate_list(SharedList.SESSIONS)
    return session


def lock_for_change(session: Session, changes: Mapping[str, Any]) -> bool:
    """Lock and reload `session`. Return whether it is a workshop, before or after `changes`."""
    if SessionType.WORKSHOP not in (session.type, changes.get("type")):
        db.session.flush()
        db.session.refresh(session, with_for_update={"key_share": True})
        # A concurrent edit can have made it a workshop.
        if session.type is not SessionType.WORKSHOP:
            return False
    seats.lock_seats()
    return True


def update_seats(
    session: Session, before: SessionSnapshot, release_overlapping_seats: bool
) -> None:
    """Move or release the seats of the changed `session`, and notify those affected."""
    if session.is_cancelled:
        lost_reservations = seats.list_reservations(session.id)
    else:
        lost_reservations = list_overlapped_reservations(session.id, session.start, session.end)
        if lost_reservations and not release_overlapping_seats:
            raise build_overlap_error(lost_reservations)

    notify_session_change(session, before, {seat.user_id for seat in lost_reservations})
    for reservation in lost_reservations:
        seats.deallocate_seat(reservation.user_id, session.id, removes_star=False)
    emit_schedule_change(*(seat.user_id for seat in lost_reservations))
    for reservation in seats.list_reservations(session.id):
        reservation.during = seats.get_interval(session)
    if session.is_cancelled or session.type is not SessionType.WORKSHOP:
        waitlist.emit_position_change(session.id)
        db.session.execute(delete(WaitlistEntry).filter_by(session_id=session.id))
    waitlist.promote_waiting_users()


def list_overlapped_reservations(
    session_id: UUID, start: datetime, end: datetime
) -> Sequence[Reservation]:
    """Return the seats in `session_id` whose holders have another between `start` and `end`."""
    other = aliased(Reservation)
    has_other_seat = (
        select(other)
        .where(
            other.user_id == Reservation.user_id,
            other.session_id != session_id,
            other.status == Reservation.status,
            other.during.overlaps(Range(start, end, bounds="[)")),
        )
        .exists()
    )
    return db.session.scalars(
        select(Reservation)
        .options(joinedload(Reservation.user))
        .where(Reservation.session_id == session_id, seats.IS_CONFIRMED, has_other_seat)
    ).all()


def build_overlap_error(reservations: Sequence[Reservation]) -> ConflictError:
    return ConflictError(
        "seats_would_overlap",
        f"The move gives {len(reservations)} users two overlapping reservations.",
        details={"names": sorted(reservation.user.name for reservation in reservations)},
    )


def apply_values(session: Session, values: Mapping[str, Any]) -> None:
    for name, value in values.items():
        if name == "speaker_ids":
            replace_speakers(session, value)
        else:
            setattr(session, name, value)

    if session.end <= session.start:
        raise InvalidInputError({"end": ["Must be after start."]})
    day = find_event_day(get_event(), session.start)
    if day is None:
        raise InvalidInputError({"start": ["Must be on an event day."]}, code="outside_event")
    session.day = day

    if session.type is not SessionType.WORKSHOP:
        session.capacity = None
    elif session.capacity is None:
        raise InvalidInputError({"capacity": ["Required for a workshop."]})
    if (session.capacity or 0) < session.reserved_count:
        raise ConflictError(
            "capacity_below_reserved",
            f"capacity={session.capacity} is below reservedCount={session.reserved_count}.",
            details={"count": session.reserved_count},
        )


def replace_speakers(session: Session, speaker_ids: Sequence[UUID]) -> None:
    query = select(User).where(User.id.in_(speaker_ids), User.deleted_at.is_(None))
    users_by_id = {user.id: user for user in db.session.scalars(query)}
    if unknown_ids := set(speaker_ids) - set(users_by_id):
        raise InvalidInputError({"speakerIds": [f"Unknown user id {min(unknown_ids)}."]})
    session.speaker_links = [
        SessionSpeaker(user_id=user_id, user=users_by_id[user_id], order=index)
        for index, user_id in enumerate(dict.fromkeys(speaker_ids))
    ]
