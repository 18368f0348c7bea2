"""Reads a user's meetings."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, exists, or_, select

from health_summit.accounts.models import IS_ACTIVE_USER, User
from health_summit.core.clock import get_now
from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingStatus
from health_summit.meetings.slots import INVOLVES_USERS

MAX_LISTED_MEETING_COUNT = 300

IS_REQUESTER = Meeting.requester_id == bindparam("user_id")
IS_PARTICIPANT = or_(IS_REQUESTER, Meeting.invitee_id == bindparam("user_id"))
OTHER_USER_ID = case((IS_REQUESTER, Meeting.invitee_id), else_=Meeting.requester_id)
MEETINGS_QUERY = (
    select(Meeting, User)
    .join(User, User.id == OTHER_USER_ID)
    .where(IS_PARTICIPANT, IS_ACTIVE_USER)
    # The limit drops the oldest closed meetings first, and accepted meetings last.
    .order_by(
        Meeting.status != MeetingStatus.ACCEPTED,
        Meeting.status != MeetingStatus.PENDING,
        Meeting.updated_at.desc(),
    )
    .limit(MAX_LISTED_MEETING_COUNT)
)
MET_USER_IDS_QUERY = select(OTHER_USER_ID).where(
    IS_PARTICIPANT, Meeting.status == MeetingStatus.ACCEPTED
)
HAS_SHARED_MEETING_QUERY = select(exists().where(IS_PARTICIPANT, INVOLVES_USERS))


def list_meetings(user: User) -> list[dict[str, Any]]:
    """Return the meetings of `user` with active people, by start time."""
    # Selecting the other person puts them in the identity map, so no relationship loads lazily.
    rows = db.session.execute(MEETINGS_QUERY, {"user_id": user.id}).all()
    meetings = sorted((meeting for meeting, _person in rows), key=lambda meeting: meeting.start)
    return [build_meeting_view(meeting, user) for meeting in meetings]


def build_meeting_view(meeting: Meeting, viewer: User) -> dict[str, Any]:
    """Return the attributes of `MeetingSchema` for `viewer`."""
    return {
        "id": meeting.id,
        "requester_id": meeting.requester_id,
        "invitee_id": meeting.invitee_id,
        "start": meeting.start,
        "end": meeting.end,
        "place": meeting.place,
        "note": meeting.note,
        "status": meeting.get_status(get_now()),
        "updated_at": meeting.updated_at,
        "is_incoming": meeting.invitee_id == viewer.id,
        "other_person": meeting.get_other_person(viewer.id),
    }


def list_met_user_ids(user_id: UUID) -> Sequence[UUID]:
    """Return the people with whom `user_id` has an accepted meeting, past or future."""
    return db.session.scalars(MET_USER_IDS_QUERY, {"user_id": user_id}).all()


def has_shared_meeting(first_id: UUID, second_id: UUID) -> bool:
    parameters = {"user_id": first_id, "user_ids": [second_id]}
    return bool(db.session.scalar(HAS_SHARED_MEETING_QUERY, parameters))
