"""Socket events of polls."""

from typing import Any
from uuid import UUID

from flask_socketio import join_room, leave_room
from sqlalchemy import bindparam, exists, select

from health_summit.accounts.access import get_current_user
from health_summit.accounts.models import Role, User
from health_summit.core.queries import execute_statement
from health_summit.errors import ForbiddenError
from health_summit.extensions import db
from health_summit.polls.models import Poll, PollStatus, Vote
from health_summit.polls.results import count_votes
from health_summit.polls.schemas import PollResultsSchema, PollSchema, PollSubscriptionSchema
from health_summit.polls.views import PollView, get_poll
from health_summit.programme.models import SessionSpeaker
from health_summit.realtime.coalescing import Coalescer
from health_summit.realtime.emit import GENERAL_ROOM, emit_after_commit, get_user_room
from health_summit.realtime.events import handle_event

HAS_VOTED_QUERY = select(
    exists().where(Vote.poll_id == bindparam("poll_id"), Vote.user_id == bindparam("user_id"))
)

public_poll_schema = PollSchema(exclude=["my_option_id"])
results_schema = PollResultsSchema()


def get_voter_room(poll_id: UUID) -> str:
    return f"poll:{poll_id}"


@handle_event("poll:watch", PollSubscriptionSchema)
def watch_poll(payload: dict[str, Any]) -> object:
    """Subscribe a voter to `poll:results`, and acknowledge with the current results.

    Speakers and organizers join no room, so they stop receiving results when they lose the role.
    """
    user, poll_id = get_current_user(), payload["poll_id"]
    if execute_statement(HAS_VOTED_QUERY, poll_id=poll_id, user_id=user.id).scalar():
        # Joined before counting, so that no vote falls between the count and the first event.
        join_room(get_voter_room(poll_id))
        results = count_votes([poll_id]).get(poll_id)
    else:
        results = get_poll(user, poll_id).results
    if results is None:
        raise ForbiddenError("vote_required", "The results of an open poll require a vote.")
    return results_schema.dump(results)


@handle_event("poll:unwatch", PollSubscriptionSchema)
def unwatch_poll(payload: dict[str, Any]) -> None:
    leave_room(get_voter_room(payload["poll_id"]))


def list_moderator_ids(poll_id: UUID) -> list[UUID]:
    organizer_ids = select(User.id).where(User.role == Role.ORGANIZER)
    speaker_ids = (
        select(SessionSpeaker.user_id)
        .join(Poll, Poll.session_id == SessionSpeaker.session_id)
        .where(Poll.id == poll_id)
    )
    # Sorted, because only events with equal room lists are merged.
    return sorted(db.session.scalars(organizer_ids.union(speaker_ids)))


def emit_results(poll_ids: set[UUID]) -> None:
    for poll_id, results in count_votes(poll_ids).items():
        rooms = [get_voter_room(poll_id), *map(get_user_room, list_moderator_ids(poll_id))]
        emit_after_commit("poll:results", results_schema.dump(results), *rooms)


results_coalescer = Coalescer(emit_results)


def emit_poll_update(poll: Poll) -> None:
    """Send the whole of a published `poll` to every client, so that none has to fetch it."""
    if poll.status is PollStatus.DRAFT:
        return
    results = count_votes([poll.id])[poll.id] if poll.status is PollStatus.CLOSED else None
    payload = public_poll_schema.dump(PollView(poll, None, results))
    emit_after_commit("poll:update", payload, GENERAL_ROOM)
    if poll.status is PollStatus.OPEN:
        results_coalescer.mark_after_commit(poll.id)


def emit_poll_removal(poll: Poll) -> None:
    if poll.status is not PollStatus.DRAFT:
        emit_after_commit("poll:removed", {"id": str(poll.id)}, GENERAL_ROOM)
