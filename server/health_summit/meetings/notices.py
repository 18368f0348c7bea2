"""Tells the people in a meeting that it changed."""

from enum import Enum

from health_summit.accounts.models import User
from health_summit.event.service import get_event
from health_summit.meetings.models import Meeting
from health_summit.notifications.models import NotificationKind
from health_summit.notifications.service import notify_users
from health_summit.realtime.emit import emit_after_commit, get_user_room


class MeetingNotice(Enum):
    """The title and body templates of an inbox entry."""

    REQUESTED = ("{name} would like to meet", "{time} · {place}. Answer under My meetings.")
    ACCEPTED = ("{name} accepted your meeting", "{time} · {place}")
    DECLINED = ("{name} declined your request", "You can suggest another time than {time}.")
    CANCELLED = ("{name} cancelled your meeting", "It was planned for {time}.")
    WITHDRAWN = ("{name} withdrew a meeting request", "It was for {time}.")
    SLOT_TAKEN = ("{name} is no longer free on {time}", "The meeting request has been closed.")
    EXPIRED = ("Your meeting request expired", "{name} did not answer before {time}.")
    PERSON_LEFT = (
        "Your meeting on {time} is cancelled",
        "The other person is no longer taking part in the summit.",
    )


def publish_meeting_change(meeting: Meeting, notice: MeetingNotice, actor: User) -> None:
    """Emit `meeting:update` to both people, and send `notice` about `actor` to the other one."""
    payload = {"id": str(meeting.id), "status": meeting.status.value}
    emit_after_commit("meeting:update", payload, *map(get_user_room, meeting.user_ids))

    local_start = meeting.start.astimezone(get_event().zone)
    title, body = (
        template.format(name=actor.name, time=f"{local_start:%a %H:%M}", place=meeting.place)
        for template in notice.value
    )
    notify_users(
        [meeting.get_other_person(actor.id)],
        NotificationKind.MEETING,
        title,
        body,
        # This notice names nobody, and must outlive the account of `actor`.
        actor_id=None if notice is MeetingNotice.PERSON_LEFT else actor.id,
    )
