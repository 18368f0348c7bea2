"""Reads polls as one user may see them."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.orm import joinedload

from health_summit.accounts.models import User
from health_summit.errors import NotFoundError
from health_summit.extensions import db
from health_summit.polls.models import Poll, PollStatus, Vote
from health_summit.polls.results import PollResults, count_votes
from health_summit.programme.models import SessionSpeaker

MY_OPTION_ID = (
    select(Vote.option_id)
    .where(Vote.poll_id == Poll.id, Vote.user_id == bindparam("user_id"))
    .scalar_subquery()
)
IS_SPEAKER = exists().where(
    SessionSpeaker.session_id == Poll.session_id, SessionSpeaker.user_id == bindparam("user_id")
)
ALL_POLLS_QUERY = (
    select(Poll, MY_OPTION_ID, IS_SPEAKER)
    .options(joinedload(Poll.options))
    .order_by(Poll.opened_at.desc(), Poll.created_at.desc(), Poll.id)
)
OPEN_POLLS_QUERY = ALL_POLLS_QUERY.where(Poll.status == PollStatus.OPEN)
PUBLISHED_POLLS_QUERY = ALL_POLLS_QUERY.where(Poll.status != PollStatus.DRAFT)
SESSION_POLLS_QUERY = PUBLISHED_POLLS_QUERY.where(Poll.session_id == bindparam("session_id"))
POLL_BY_ID_QUERY = ALL_POLLS_QUERY.where(Poll.id == bindparam("poll_id"))


@dataclass(frozen=True)
class PollView:
    poll: Poll
    my_option_id: UUID | None
    results: PollResults | None


def list_all_polls(organizer: User) -> list[PollView]:
    return load_views(organizer, ALL_POLLS_QUERY)


def list_open_polls(user: User) -> list[PollView]:
    return load_views(user, OPEN_POLLS_QUERY)


def list_session_polls(user: User, session_id: UUID) -> list[PollView]:
    return load_views(user, SESSION_POLLS_QUERY, session_id=session_id)


def get_poll(user: User, poll_id: UUID) -> PollView:
    """Return poll `poll_id`. A draft raises `NotFoundError` unless `user` is an organizer."""
    for view in load_views(user, POLL_BY_ID_QUERY, poll_id=poll_id):
        if user.is_organizer or view.poll.status is not PollStatus.DRAFT:
            return view
    raise NotFoundError("Poll")


def load_views(user: User, query: Select[Any, Any, Any], **parameters: UUID) -> list[PollView]:
    rows = db.session.execute(query, {"user_id": user.id, **parameters}).unique().all()
    results_by_poll = count_votes(
        [
            poll.id
            for poll, my_option_id, is_speaker in rows
            if my_option_id or is_speaker or user.is_organizer or poll.status is PollStatus.CLOSED
        ]
    )
    return [
        PollView(poll, my_option_id, results_by_poll.get(poll.id))
        for poll, my_option_id, _is_speaker in rows
    ]
