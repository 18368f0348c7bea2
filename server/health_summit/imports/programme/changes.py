"""Turns one row into the values with which a session is created or updated."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from health_summit.event.models import Event
from health_summit.imports.files.text import normalize_words, truncate_text
from health_summit.imports.programme.rows import SessionRow
from health_summit.imports.programme.speakers import SpeakerResolver
from health_summit.imports.report import Action, Note, NoteCode, RowError
from health_summit.programme.models import Session, SessionStatus, SessionType

DEFAULT_CAPACITY = 20
MAX_PREVIEW_LENGTH = 200
BREAK_TITLE = re.compile(r"(\w+ )?break|lunch|coffee|(kaffee|mittags)?pause")


@dataclass
class SessionChange:
    row: SessionRow
    # None for a new session.
    session: Session | None
    # The attributes that differ from those of `session`.
    values: dict[str, Any]


def plan_change(
    row: SessionRow, session: Session | None, resolver: SpeakerResolver, event: Event
) -> SessionChange:
    """Compare `row` with `session` and complete `row.result`, or raise `RowError`."""
    result = row.result
    if session is None and row.attributes.get("status") is SessionStatus.CANCELLED:
        raise RowError(NoteCode.CANCELLED_SESSION)
    values = row.attributes | resolve_type_and_capacity(row, session)
    result.values = {name: format_value(value, event) for name, value in values.items() if value}

    current_ids = session.speaker_ids if session else []
    users = (resolver.resolve_speaker(each, current_ids, result.notes) for each in row.speakers)
    if names_by_id := {user.id: user.name for user in users if user}:
        values["speaker_ids"] = list(names_by_id)
        result.values["speakers"] = "; ".join(names_by_id.values())

    if session is None:
        result.action = Action.ADD
        return SessionChange(row, None, values)

    values = {name: value for name, value in values.items() if value != getattr(session, name)}
    result.action = Action.UPDATE if values else Action.UNCHANGED
    for name in values:
        if name == "speaker_ids":
            result.previous_values["speakers"] = "; ".join(user.name for user in session.speakers)
        else:
            result.previous_values[name] = format_value(getattr(session, name), event)
    if resolver.ids_given_email.intersection(names_by_id):
        result.action = Action.UPDATE
        result.notes.append(Note(NoteCode.EMAIL_ADDED_TO_SPEAKER))
    return SessionChange(row, session, values)


def resolve_type_and_capacity(row: SessionRow, session: Session | None) -> dict[str, Any]:
    """Fill in what the row leaves open from the stored session, else from defaults."""
    session_type = row.attributes.get("type") or (session.type if session else infer_type(row))
    capacity = None
    if session_type is SessionType.WORKSHOP:
        capacity = row.attributes.get("capacity") or (session.capacity if session else None)
        if capacity is None:
            capacity = DEFAULT_CAPACITY
            row.result.notes.append(Note(NoteCode.DEFAULT_CAPACITY, value=str(capacity)))
    if session and (capacity or 0) < session.reserved_count:
        raise RowError(NoteCode.CAPACITY_BELOW_RESERVED, value=session.reserved_count)
    return {"type": session_type, "capacity": capacity}


def infer_type(row: SessionRow) -> SessionType:
    if "capacity" in row.attributes:
        return SessionType.WORKSHOP
    is_break = not row.speakers and BREAK_TITLE.fullmatch(normalize_words(row.title))
    return SessionType.BREAK if is_break else SessionType.TALK


def format_value(value: object, event: Event) -> str:
    if isinstance(value, datetime):
        return value.astimezone(event.zone).isoformat(timespec="minutes")
    return truncate_text(str(value or ""), MAX_PREVIEW_LENGTH)
