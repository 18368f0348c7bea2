"""Changes of a meeting's status: accepting, declining, cancelling and expiring."""

from uuid import UUID

from psycopg.errors import ExclusionViolation
from sqlalchemy import bindparam, delete, or_, update
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.exc import IntegrityError

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.chat.blocks import get_blocked_user_ids
from health_summit.core.clock import get_now
from health_summit.core.queries import execute_statement
from health_summit.errors import ConflictError, ForbiddenError, NotFoundError
from health_summit.extensions import db
from health_summit.meetings.locks import lock_meeting_users, lock_users, select_locked_meetings
from health_summit.meetings.models import Meeting, MeetingBooking, MeetingStatus
from health_summit.meetings.notices import MeetingNotice, publish_meeting_change
from health_summit.meetings.slots import INVOLVES_USERS, OVERLAPS_INTERVAL, SlotTakenError

IS_PENDING = Meeting.status == MeetingStatus.PENDING
LOCKED_MEETING_QUERY = select_locked_meetings(Meeting.id == bindparam("meeting_id"))
LOCKED_OVERLAPPING_REQUESTS_QUERY = select_locked_meetings(
    IS_PENDING, INVOLVES_USERS, OVERLAPS_INTERVAL
)
DELETE_BOOKINGS = delete(MeetingBooking).filter_by(meeting_id=bindparam("meeting_id"))


def accept_meeting(user: User, meeting_id: UUID) -> Meeting:
    """Accept a request, and decline both people's other pending requests for its slot."""
    meeting = lock_incoming_meeting(user, meeting_id)
    if meeting.status is MeetingStatus.ACCEPTED:
        return meeting
    require_pending(meeting)
    if not meeting.requester.is_active or meeting.requester_id in get_blocked_user_ids(user.id):
        raise ForbiddenError("meeting_unavailable", "The requester is unavailable.")
    book_interval(meeting)
    try:
        change_status(meeting, MeetingStatus.ACCEPTED, MeetingNotice.ACCEPTED, user)
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, ExclusionViolation):
            raise
        raise SlotTakenError from None
    decline_overlapping_requests(meeting)
    return meeting


def book_interval(meeting: Meeting) -> None:
    during = Range(meeting.start, meeting.end)
    for user_id in meeting.user_ids:
        db.session.add(MeetingBooking(meeting_id=meeting.id, user_id=user_id, during=during))


def decline_overlapping_requests(meeting: Meeting) -> None:
    parameters = {"user_ids": list(meeting.user_ids), "start": meeting.start, "end": meeting.end}
    for request in db.session.scalars(LOCKED_OVERLAPPING_REQUESTS_QUERY, parameters).all():
        is_requester_busy = request.requester_id in meeting.user_ids
        busy_user = request.requester if is_requester_busy else request.invitee
        change_status(request, MeetingStatus.DECLINED, MeetingNotice.SLOT_TAKEN, busy_user)


def decline_meeting(user: User, meeting_id: UUID) -> Meeting:
    meeting = lock_incoming_meeting(user, meeting_id)
    if meeting.get_status(get_now()) is not MeetingStatus.DECLINED:
        require_pending(meeting)
        change_status(meeting, MeetingStatus.DECLINED, MeetingNotice.DECLINED, user)
    return meeting


def cancel_meeting(user: User, meeting_id: UUID) -> Meeting:
    """Cancel a pending request, or an accepted meeting that has not ended."""
    meeting = lock_own_meeting(user, meeting_id)
    if meeting.status is MeetingStatus.CANCELLED:
        return meeting
    if meeting.status is not MeetingStatus.ACCEPTED:
        require_pending(meeting)
    elif meeting.end <= get_now():
        raise ConflictError("meeting_ended", f"Meeting {meeting.id} has ended.")
    is_withdrawal = meeting.status is MeetingStatus.PENDING and user.id == meeting.requester_id
    notice = MeetingNotice.WITHDRAWN if is_withdrawal else MeetingNotice.CANCELLED
    change_status(meeting, MeetingStatus.CANCELLED, notice, user)
    return meeting


def expire_request(meeting: Meeting) -> None:
    change_status(meeting, MeetingStatus.DECLINED, MeetingNotice.EXPIRED, meeting.invitee)


def cancel_future_meetings(user: User) -> None:
    """Cancel the pending and accepted future meetings of `user`, who is leaving the event."""
    lock_users([user.id])
    is_open = or_(IS_PENDING, Meeting.status == MeetingStatus.ACCEPTED)
    query = select_locked_meetings(is_open, INVOLVES_USERS, Meeting.start > get_now())
    for meeting in db.session.scalars(query, {"user_ids": [user.id]}).all():
        change_status(meeting, MeetingStatus.CANCELLED, MeetingNotice.PERSON_LEFT, user)


@user_deleting.connect
def erase_meeting_data(user: User) -> None:
    cancel_future_meetings(user)
    db.session.execute(update(Meeting).filter_by(requester_id=user.id).values(note=""))


def change_status(
    meeting: Meeting, status: MeetingStatus, notice: MeetingNotice, actor: User
) -> None:
    if meeting.status is MeetingStatus.ACCEPTED:
        execute_statement(DELETE_BOOKINGS, meeting_id=meeting.id)
    meeting.status = status
    meeting.updated_at = get_now()
    publish_meeting_change(meeting, notice, actor)


def lock_own_meeting(user: User, meeting_id: UUID) -> Meeting:
    """Lock a meeting of `user` and both its people. Another pair's meeting is not found."""
    people = lock_meeting_users(meeting_id)
    if user not in people:
        raise NotFoundError("Meeting")
    # The reference keeps both people in the identity map, where the relationships find them.
    db.session.info["meeting_users"] = people
    return db.session.scalars(LOCKED_MEETING_QUERY, {"meeting_id": meeting_id}).one()


def lock_incoming_meeting(user: User, meeting_id: UUID) -> Meeting:
    meeting = lock_own_meeting(user, meeting_id)
    if meeting.invitee_id != user.id:
        raise ForbiddenError("invitee_only", "Only the invitee can answer a request.")
    return meeting


def require_pending(meeting: Meeting) -> None:
    status = meeting.get_status(get_now())
    if status is not MeetingStatus.PENDING:
        raise ConflictError("request_closed", f"Meeting {meeting.id} is {status}.")
