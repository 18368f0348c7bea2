"""Who may request a meeting, with which options, and the request itself."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import and_, bindparam, or_

from health_summit.accounts.models import User
from health_summit.accounts.service import get_user
from health_summit.chat.blocks import get_blocked_user_ids
from health_summit.core.clock import get_now
from health_summit.errors import ConflictError, ForbiddenError, NotFoundError
from health_summit.event.service import get_event
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.meetings import slots
from health_summit.meetings.locks import lock_users, select_locked_meetings
from health_summit.meetings.models import Meeting, MeetingStatus
from health_summit.meetings.notices import MeetingNotice, publish_meeting_change
from health_summit.meetings.transitions import IS_PENDING, expire_request
from health_summit.networking.directory import is_listed

MAX_PENDING_REQUEST_COUNT = 5

# The rows that can conflict with a new request: the pending requests of `requester_id` or to
# them from `invitee_id`, and both people's accepted meetings between `start` and `end`.
COMPETING_MEETINGS_QUERY = select_locked_meetings(
    slots.INVOLVES_USERS,
    or_(
        and_(IS_PENDING, Meeting.requester_id == bindparam("requester_id")),
        and_(
            IS_PENDING,
            Meeting.requester_id == bindparam("invitee_id"),
            Meeting.invitee_id == bindparam("requester_id"),
        ),
        and_(Meeting.status == MeetingStatus.ACCEPTED, slots.OVERLAPS_INTERVAL),
    ),
)


def find_meeting_refusal(requester: User, invitee: User) -> str | None:
    """Return the error code that keeps `requester` from inviting `invitee`, if there is one."""
    if invitee.id == requester.id:
        return "meeting_with_self"
    if not is_listed(invitee):
        return "invitee_not_networking"
    if invitee.id in get_blocked_user_ids(requester.id):
        return "meeting_unavailable"
    return None


def require_invitable(requester: User, invitee: User) -> None:
    if code := find_meeting_refusal(requester, invitee):
        raise ForbiddenError(code, f"A meeting with user {invitee.id} cannot be requested.")


def get_meeting_options(requester: User, invitee_id: UUID) -> dict[str, Any]:
    """Return the slots that are free for both people, and the places to suggest."""
    invitee = get_user(invitee_id)
    require_invitable(requester, invitee)
    event = get_event()
    stand_places = [f"Stand {stand}" for stand in list_stands(requester, invitee)]
    return {
        "invitee": invitee,
        "slots": slots.list_free_slots(event, [requester.id, invitee.id]),
        "places": list(dict.fromkeys(event.meeting_points + stand_places)),
    }


def list_stands(*users: User) -> list[str]:
    exhibitors = [
        db.session.get_one(Exhibitor, user.exhibitor_id) for user in users if user.exhibitor_id
    ]
    return [exhibitor.stand for exhibitor in exhibitors if exhibitor.stand]


def request_meeting(
    requester: User, invitee_id: UUID, start: datetime, place: str, note: str
) -> Meeting:
    """Create a pending meeting. Repeating the same request returns the same meeting."""
    invitee = lock_pair(requester, invitee_id)
    require_invitable(requester, invitee)
    slot = slots.get_future_slot(get_event(), start)
    competing_meetings = list_competing_meetings(requester, invitee, slot)
    pending_requests = [
        other for other in competing_meetings if other.status is MeetingStatus.PENDING
    ]

    if pending := next((other for other in pending_requests if invitee_id in other.user_ids), None):
        pending_values = (pending.invitee_id, pending.start, pending.place, pending.note)
        if pending_values == (invitee_id, start, place, note):
            return pending
        raise ConflictError("request_already_pending", f"Meeting {pending.id} is still pending.")
    if len(pending_requests) >= MAX_PENDING_REQUEST_COUNT:
        raise ConflictError(
            "too_many_pending_requests",
            f"At most {MAX_PENDING_REQUEST_COUNT} outgoing requests may be pending.",
            details={"maxCount": MAX_PENDING_REQUEST_COUNT},
        )
    if any(meeting.status is MeetingStatus.ACCEPTED for meeting in competing_meetings):
        raise slots.SlotTakenError

    meeting = Meeting(
        requester=requester, invitee=invitee, start=slot.start, end=slot.end, place=place, note=note
    )
    db.session.add(meeting)
    db.session.flush()
    publish_meeting_change(meeting, MeetingNotice.REQUESTED, requester)
    return meeting


def lock_pair(requester: User, invitee_id: UUID) -> User:
    """Lock both people, and return the invitee."""
    for user in lock_users([requester.id, invitee_id]):
        if user.id == invitee_id and not user.deleted_at:
            return user
    raise NotFoundError("User")


def list_competing_meetings(requester: User, invitee: User, slot: slots.Slot) -> Sequence[Meeting]:
    """Run `COMPETING_MEETINGS_QUERY`, and expire the pending requests that have started."""
    parameters = {
        "user_ids": [requester.id, invitee.id],
        "requester_id": requester.id,
        "invitee_id": invitee.id,
        "start": slot.start,
        "end": slot.end,
    }
    meetings = db.session.scalars(COMPETING_MEETINGS_QUERY, parameters).all()
    for meeting in meetings:
        if meeting.status is MeetingStatus.PENDING and meeting.start <= get_now():
            expire_request(meeting)
    return meetings
