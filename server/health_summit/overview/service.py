from sqlalchemy import func, select

from health_summit.accounts.models import Role, User
from health_summit.chat.moderation import count_open_reports
from health_summit.event.models import Category
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.meetings.models import Meeting, MeetingStatus
from health_summit.polls.models import Poll, PollStatus
from health_summit.programme.models import Session

USER_COUNTS_QUERY = select(
    func.count().label("registered_count"),
    func.count().filter(User.role == Role.ATTENDEE).label("attendee_count"),
    func.count(User.onboarded_at).label("signed_in_count"),
).where(User.deleted_at.is_(None))
COUNT_QUERIES = {
    "meeting_count": select(func.count()).where(Meeting.status == MeetingStatus.ACCEPTED),
    "open_poll_count": select(func.count()).where(Poll.status == PollStatus.OPEN),
    "session_count": select(func.count(Session.id)),
    "exhibitor_count": select(func.count(Exhibitor.id)),
    "category_count": select(func.count(Category.id)),
}
OVERVIEW_QUERY = USER_COUNTS_QUERY.add_columns(
    *(query.label(name) for name, query in COUNT_QUERIES.items())
)


def get_overview() -> dict[str, int]:
    counts = db.session.execute(OVERVIEW_QUERY).mappings().one()
    return {**counts, "open_report_count": count_open_reports()}
