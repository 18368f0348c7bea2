"""Records votes."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import User
from health_summit.core.queries import execute_write
from health_summit.errors import ConflictError, InvalidInputError, NotFoundError
from health_summit.extensions import db
from health_summit.polls.events import results_coalescer
from health_summit.polls.models import Poll, PollStatus, Vote
from health_summit.polls.results import PollResults, build_results, count_votes

# Voters share this lock. Closing or editing the poll waits for their commits, and they for its.
LOCKED_STATUS_QUERY = (
    select(Poll.status).where(Poll.id == bindparam("poll_id")).with_for_update(read=True)
)
INSERT_VOTE = insert(Vote).on_conflict_do_nothing().returning(Vote.option_id)


def cast_vote(user: User, poll_id: UUID, option_id: UUID) -> PollResults:
    """Record the only vote of `user` in poll `poll_id`, and return results that include it."""
    status = db.session.scalar(LOCKED_STATUS_QUERY, {"poll_id": poll_id})
    if status in (None, PollStatus.DRAFT):
        raise NotFoundError("Poll")
    if status is PollStatus.CLOSED:
        raise ConflictError("poll_closed", "The poll is closed.")

    results = count_votes([poll_id])[poll_id]
    counts_by_option = {option.option_id: option.vote_count for option in results.options}
    if option_id not in counts_by_option:
        raise InvalidInputError({"optionId": ["Not an option of this poll."]}, "unknown_option")
    if not execute_write(
        INSERT_VOTE, poll_id=poll_id, user_id=user.id, option_id=option_id
    ).first():
        raise ConflictError("already_voted", "The user has already voted in this poll.")

    results_coalescer.mark_after_commit(poll_id)
    counts_by_option[option_id] += 1
    return build_results(poll_id, counts_by_option)
