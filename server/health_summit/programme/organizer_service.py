"""The session editor's operations."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import exists, or_, select

from health_summit.accounts.models import Role, User
from health_summit.core.idempotency import lock_client_id
from health_summit.core.queries import get_or_raise
from health_summit.core.shared_lists import SharedList, invalidate_list
from health_summit.errors import ConflictError
from health_summit.extensions import db
from health_summit.participants.service import publish_account_change
from health_summit.polls.models import Poll
from health_summit.programme import editing
from health_summit.programme.models import ScheduleItem, Session
from health_summit.questions.models import Question
from health_summit.ratings.models import Rating
from health_summit.workshops import seats, waitlist
from health_summit.workshops.models import WaitlistEntry

# Seats are not listed, because each one comes with a `ScheduleItem`.
USAGE_COLUMNS = (
    ScheduleItem.session_id,
    WaitlistEntry.session_id,
    Question.session_id,
    Rating.session_id,
    Poll.session_id,
)
DEFAULT_VALUES = {"description": "", "room": "", "track": "", "speaker_ids": ()}


@dataclass(frozen=True)
class Roster:
    reserved: Sequence[User]
    waiting: Sequence[User]


def create_session(
    session_id: UUID, values: Mapping[str, Any], *, release_overlapping_seats: bool
) -> Session:
    """Create the session `session_id`, or replace its values if an earlier request created it."""
    if lock_client_id(Session, session_id):
        return update_session(
            session_id,
            {**DEFAULT_VALUES, **values},
            release_overlapping_seats=release_overlapping_seats,
        )
    session = editing.create_session({"id": session_id, **values})
    assign_speaker_role(session.speakers)
    return session


def update_session(
    session_id: UUID, changes: Mapping[str, Any], *, release_overlapping_seats: bool
) -> Session:
    seats.lock_seats()
    session = get_or_raise(Session, session_id)
    previous_ids = session.speaker_ids
    editing.update_session(session, changes, release_overlapping_seats=release_overlapping_seats)
    assign_speaker_role([user for user in session.speakers if user.id not in previous_ids])
    return session


def assign_speaker_role(users: Sequence[User]) -> None:
    """Make each attendee in `users` a speaker. Exhibitors and organizers keep their role."""
    for user in users:
        if user.role is Role.ATTENDEE:
            user.role = Role.SPEAKER
            publish_account_change(user)


def delete_session(session_id: UUID) -> None:
    """Delete the session, or raise the conflict `session_in_use` if anything depends on it."""
    seats.lock_seats()
    session = get_or_raise(Session, session_id)
    # The row lock blocks concurrent inserts that reference the session.
    db.session.refresh(session, with_for_update=True)
    usages = (exists().where(column == session_id) for column in USAGE_COLUMNS)
    if db.session.scalar(select(or_(*usages))):
        raise ConflictError(
            "session_in_use", "The session has stars, seats, questions, ratings or polls."
        )
    db.session.delete(session)
    invalidate_list(SharedList.SESSIONS)


def get_roster(session_id: UUID) -> Roster:
    get_or_raise(Session, session_id)
    return Roster(
        reserved=[reservation.user for reservation in seats.list_reservations(session_id)],
        waiting=waitlist.list_waiting_users(session_id),
    )
