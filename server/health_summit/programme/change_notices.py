"""Tells participants that a session was moved, re-roomed, cancelled or reinstated."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Self
from uuid import UUID

from sqlalchemy import or_, select

from health_summit.accounts.models import User
from health_summit.event.service import get_event
from health_summit.extensions import db
from health_summit.notifications.models import NotificationKind
from health_summit.notifications.service import notify_users
from health_summit.programme.models import ScheduleItem, Session
from health_summit.workshops.models import WaitlistEntry


@dataclass(frozen=True)
class SessionSnapshot:
    """The attributes whose change participants are told about."""

    start: datetime
    end: datetime
    room: str
    is_cancelled: bool

    @classmethod
    def from_session(cls, session: Session) -> Self:
        return cls(session.start, session.end, session.room, session.is_cancelled)


def notify_session_change(
    session: Session, before: SessionSnapshot, unseated_user_ids: Collection[UUID]
) -> None:
    """Mark how `session` differs from `before`, and send each affected user one notice."""
    after = SessionSnapshot.from_session(session)
    if after == before or (before.is_cancelled and after.is_cancelled):
        return
    if after.start != before.start:
        session.previous_start = before.start
    if after.room != before.room:
        session.previous_room = before.room

    title = f"{'Cancelled' if after.is_cancelled else 'Changed'}: {session.title}"
    body = describe_change(before, after)
    seat_notice = (
        "Your seat has been released."
        if after.is_cancelled
        else "It now overlaps another workshop of yours: you keep that seat, and this one "
        "has been released."
    )
    users = list_affected_users(session)
    for recipients, text in (
        ([user for user in users if user.id not in unseated_user_ids], body),
        ([user for user in users if user.id in unseated_user_ids], f"{body} {seat_notice}"),
    ):
        notify_users(
            recipients,
            NotificationKind.PROGRAMME_CHANGE,
            title,
            text,
            session_id=session.id,
            send_email=True,
        )


def describe_change(before: SessionSnapshot, after: SessionSnapshot) -> str:
    if after.is_cancelled:
        return f"This session, planned for {format_interval(before)}, will not take place."
    sentences = []
    if before.is_cancelled:
        sentences.append("This session will take place after all.")
    if (after.start, after.end) != (before.start, before.end):
        sentences.append(f"New time: {format_interval(after)} (was {format_interval(before)}).")
    if after.room != before.room:
        sentences.append(f"New room: {after.room or 'not set'} (was {before.room or 'not set'}).")
    return " ".join(sentences)


def format_interval(snapshot: SessionSnapshot) -> str:
    zone = get_event().zone
    return f"{snapshot.start.astimezone(zone):%a %H:%M}–{snapshot.end.astimezone(zone):%H:%M}"


def list_affected_users(session: Session) -> Sequence[User]:
    """Return the speakers, and everyone who starred, reserved or waits for `session`."""
    return db.session.scalars(
        select(User).where(
            or_(
                User.id.in_(session.speaker_ids),
                User.id.in_(select(ScheduleItem.user_id).filter_by(session_id=session.id)),
                User.id.in_(select(WaitlistEntry.user_id).filter_by(session_id=session.id)),
            )
        )
    ).all()
