"""Records votes."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from health_summit.core.queries import execute_statement
from health_summit.errors import ApiError, ConflictError, InvalidInputError, NotFoundError
from health_summit.extensions import db
from health_summit.polls.events import results_coalescer
from health_summit.polls.models import Poll, PollOption, PollStatus, Vote
from health_summit.polls.results import PollResults, count_votes

OPEN_OPTION_QUERY = (
    select(Poll.id, PollOption.id, bindparam("voter_id", type_=Uuid))
    .join_from(Poll, PollOption)
    .where(
        Poll.id == bindparam("poll_id"),
        Poll.status == PollStatus.OPEN,
        PollOption.id == bindparam("option_id"),
    )
    # Voters share this lock. Closing or editing the poll waits for their votes, and they for it.
    .with_for_update(read=True)
)
INSERT_VOTE = (
    insert(Vote)
    .from_select([Vote.poll_id, Vote.option_id, Vote.user_id], OPEN_OPTION_QUERY)
    .on_conflict_do_nothing()
    .returning(Vote.option_id)
)


def cast_vote(user_id: UUID, poll_id: UUID, option_id: UUID) -> PollResults:
    """Record the only vote of `user_id` in poll `poll_id`, and return results that include it."""
    parameters = {"voter_id": user_id, "poll_id": poll_id, "option_id": option_id}
    if not execute_statement(INSERT_VOTE, **parameters).first():
        raise build_refusal(poll_id, option_id)
    results_coalescer.mark_after_commit(poll_id)
    results = count_votes([poll_id]).get(poll_id)
    if results is None:
        raise NotFoundError("Poll")
    return results


def build_refusal(poll_id: UUID, option_id: UUID) -> ApiError:
    """Return the error that explains why `INSERT_VOTE` inserted nothing."""
    poll = db.session.get(Poll, poll_id)
    if poll is None or poll.status is PollStatus.DRAFT:
        return NotFoundError("Poll")
    if poll.status is PollStatus.CLOSED:
        return ConflictError("poll_closed", "The poll is closed.")
    if all(option.id != option_id for option in poll.options):
        return InvalidInputError({"optionId": ["Not an option of this poll."]}, "unknown_option")
    return ConflictError("already_voted", "The user has already voted in this poll.")
