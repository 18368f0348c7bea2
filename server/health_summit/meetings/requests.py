"""Who may request a meeting, with which options, and the request itself."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select

from health_summit.accounts.models import User
from health_summit.accounts.service import get_user
from health_summit.chat.blocks import get_blocked_user_ids
from health_summit.core.clock import get_now
from health_summit.errors import ConflictError, ForbiddenError
from health_summit.event.service import get_event
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.meetings import slots
from health_summit.meetings.locks import lock_users, select_locked_meetings
from health_summit.meetings.models import Meeting
from health_summit.meetings.notices import MeetingNotice, publish_meeting_change
from health_summit.meetings.transitions import IS_PENDING, expire_request
from health_summit.networking.directory import is_listed

MAX_PENDING_REQUEST_COUNT = 5

LOCKED_PAIR_REQUESTS_QUERY = select_locked_meetings(
    IS_PENDING, Meeting.requester_id.in_(slots.USER_IDS), Meeting.invitee_id.in_(slots.USER_IDS)
)
PENDING_COUNT_QUERY = select(func.count()).where(
    IS_PENDING, Meeting.requester_id == bindparam("user_id"), Meeting.start > bindparam("now")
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
    invitee = get_user(invitee_id)
    user_ids = [requester.id, invitee.id]
    lock_users(user_ids)
    require_invitable(requester, invitee)
    slot = slots.get_future_slot(get_event(), start)

    if pending := find_pending_request(user_ids):
        pending_values = (pending.invitee_id, pending.start, pending.place, pending.note)
        if pending_values == (invitee_id, start, place, note):
            return pending
        raise ConflictError("request_already_pending", f"Meeting {pending.id} is still pending.")
    if count_pending_requests(requester) >= MAX_PENDING_REQUEST_COUNT:
        raise ConflictError(
            "too_many_pending_requests",
            f"At most {MAX_PENDING_REQUEST_COUNT} outgoing requests may be pending.",
            details={"maxCount": MAX_PENDING_REQUEST_COUNT},
        )
    slots.require_free_interval(user_ids, slot.start, slot.end)

    meeting = Meeting(
        requester=requester, invitee=invitee, start=slot.start, end=slot.end, place=place, note=note
    )
    db.session.add(meeting)
    db.session.flush()
    publish_meeting_change(meeting, MeetingNotice.REQUESTED, requester)
    return meeting


def find_pending_request(user_ids: list[UUID]) -> Meeting | None:
    """Return the pending request between `user_ids`. One that has started is expired instead."""
    for meeting in db.session.scalars(LOCKED_PAIR_REQUESTS_QUERY, {"user_ids": user_ids}).all():
        if meeting.start > get_now():
            return meeting
        expire_request(meeting)
    return None


def count_pending_requests(requester: User) -> int:
    parameters = {"user_id": requester.id, "now": get_now()}
    return db.session.execute(PENDING_COUNT_QUERY, parameters).scalar_one()
