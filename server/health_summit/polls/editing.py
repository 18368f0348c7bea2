"""The organizer's changes to polls."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select

from health_summit.core.clock import get_now
from health_summit.core.idempotency import lock_client_id
from health_summit.errors import ConflictError, InvalidInputError, NotFoundError
from health_summit.extensions import db
from health_summit.polls.events import emit_poll_removal, emit_poll_update
from health_summit.polls.models import Poll, PollOption, PollStatus, Vote
from health_summit.programme.models import Session

NEXT_STATUS = {PollStatus.DRAFT: PollStatus.OPEN, PollStatus.OPEN: PollStatus.CLOSED}


def create_poll(values: Mapping[str, Any]) -> Poll:
    """Create a draft from `values`, as loaded by `PollCreationSchema`.

    If a poll has the `id` in `values`, it is updated instead.
    """
    if lock_client_id(Poll, values["id"]):
        return update_poll(values["id"], values)
    poll = Poll(id=values["id"])
    apply_values(poll, values)
    db.session.add(poll)
    db.session.flush()
    return poll


def update_poll(poll_id: UUID, values: Mapping[str, Any]) -> Poll:
    poll = lock_poll(poll_id)
    apply_values(poll, values)
    db.session.flush()
    emit_poll_update(poll)
    return poll


def set_poll_status(poll_id: UUID, status: PollStatus) -> None:
    """Move the poll to `status`, which must be its current or its next one."""
    poll = lock_poll(poll_id)
    if status is poll.status:
        return
    if status is not NEXT_STATUS.get(poll.status):
        raise ConflictError(
            "invalid_poll_transition", f"status cannot change from {poll.status} to {status}."
        )
    poll.status = status
    poll.opened_at = poll.opened_at or get_now()
    emit_poll_update(poll)


def delete_poll(poll_id: UUID) -> None:
    poll = lock_poll(poll_id)
    emit_poll_removal(poll)
    db.session.delete(poll)


def lock_poll(poll_id: UUID) -> Poll:
    poll = db.session.get(Poll, poll_id, with_for_update=True)
    if poll is None:
        raise NotFoundError("Poll")
    return poll


def apply_values(poll: Poll, values: Mapping[str, Any]) -> None:
    session_id = values["session_id"]
    if session_id and db.session.get(Session, session_id) is None:
        raise InvalidInputError({"sessionId": [f"Unknown session id {session_id}."]})
    poll.session_id = session_id
    poll.question = values["question"]

    labels = [option["label"] for option in values["options"]]
    if labels == [option.label for option in poll.options]:
        return
    if db.session.scalar(select(exists().where(Vote.poll_id == poll.id))):
        raise ConflictError("poll_options_frozen", "options cannot change after the first vote.")
    poll.options = [PollOption(label=label, order=index) for index, label in enumerate(labels)]
