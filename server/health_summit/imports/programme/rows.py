"""Reads a session from a row."""

import re
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from health_summit.event.models import Event
from health_summit.event.service import find_event_day
from health_summit.imports.files.columns import ColumnSpec
from health_summit.imports.files.record import Record
from health_summit.imports.files.text import normalize_number, normalize_words
from health_summit.imports.programme.intervals import read_interval
from health_summit.imports.programme.speaker_cells import SpeakerReference, read_speakers
from health_summit.imports.report import NoteCode, RowError, RowResult
from health_summit.programme.models import SessionStatus, SessionType
from health_summit.programme.organizer_schemas import (
    MAX_CAPACITY,
    MAX_DESCRIPTION_LENGTH,
    MAX_LABEL_LENGTH,
    MAX_TITLE_LENGTH,
)

MAX_ID_LENGTH = 200

COLUMN_SPEC = ColumnSpec(
    headers_by_field={
        "title": "session title, proposal title, talk title, title, session name, session, "
        "name, talk, titel, topic",
        "date": "date, start date, session date, datum, day, tag",
        "start": "start, start time, starts, starts at, time start, begin, begins, from, time, "
        "time slot, beginn, von, uhrzeit, zeit",
        "end": "end, end time, ends, ends at, time end, finish, to, until, ende, bis",
        "duration": "duration, duration min, duration minutes, length, minutes, dauer",
        "room": "room, stage, location, hall, venue, raum, ort",
        "track": "track, theme, stream, category",
        "type": "type, session type, format, session format, kind, typ",
        "speakers": "speakers, speaker, speaker s, speaker names, speaker name, presenters, "
        "presenter, referent, referenten",
        "speaker_emails": "speaker emails, speaker email, emails, email",
        "capacity": "capacity, seats, places, max participants, max attendees, plätze",
        "description": "description, abstract, summary, details, beschreibung",
        "status": "status, state, proposal state",
        "id": "guid, session id, id, code",
    },
    required_groups=[("title",), ("start", "date")],
)

# The first match counts, so a "Lunch symposium" is a talk.
TYPE_PATTERNS = {
    SessionType.WORKSHOP: re.compile(r"workshop|hands on|masterclass"),
    SessionType.PANEL: re.compile(r"panel|round ?table|podium"),
    SessionType.TALK: re.compile(
        r"talk|keynote|lecture|presentation|symposium|seminar|learn|vortrag"
    ),
    SessionType.BREAK: re.compile(r"\b(break|lunch|pause)\b"),
}
STATUSES_BY_WORD = {
    **dict.fromkeys(("scheduled", "confirmed", "accepted"), SessionStatus.SCHEDULED),
    **dict.fromkeys(
        ("cancelled", "canceled", "withdrawn", "rejected", "abgesagt"), SessionStatus.CANCELLED
    ),
}
# "20", "20.0", "1,200", "1 200" or "20 seats".
CAPACITY = re.compile(r"(\d{1,3}(?:[,. ]\d{3})|\d{1,9})(?:[.,]0{1,2})?(?: [a-z]+)?", re.IGNORECASE)


@dataclass(eq=False)
class SessionRow:
    result: RowResult
    external_id: str | None
    title: str
    day: int | None
    start: datetime
    room: str
    speakers: list[SpeakerReference]
    # The `Session` attributes for which the row has a value.
    attributes: dict[str, Any]


def read_session(record: Record, event: Event) -> SessionRow:
    """Return the session in `record`, or raise `RowError`."""
    title = record.result.values["title"] = record.get_bounded_text("title", MAX_TITLE_LENGTH)
    record.require_aligned_cells()
    if not title:
        raise RowError(NoteCode.MISSING_VALUE, "title")
    start, end = read_interval(record, event)
    room = record.get_bounded_text("room", MAX_LABEL_LENGTH)
    session_type = read_type(record)
    # Beside any other type, a capacity is the room's.
    has_seats = session_type is SessionType.WORKSHOP or not record.get_text("type")
    attributes = {
        "title": title,
        "start": start,
        "end": end,
        "room": room,
        "track": record.get_bounded_text("track", MAX_LABEL_LENGTH),
        "type": session_type,
        "capacity": read_capacity(record) if has_seats else None,
        "status": read_status(record),
        "description": record.get_bounded_text(
            "description", MAX_DESCRIPTION_LENGTH, is_multiline=True
        ),
    }
    return SessionRow(
        result=record.result,
        external_id=record.get_bounded_text("id", MAX_ID_LENGTH) or None,
        title=title,
        day=find_event_day(event, start),
        start=start,
        room=room,
        speakers=read_speakers(record),
        attributes={name: value for name, value in attributes.items() if value},
    )


def read_type(record: Record) -> SessionType | None:
    """Return the type that the free text suggests, such as a workshop for "Workshop 60 Min"."""
    words = normalize_words(record.get_text("type"))
    return next((name for name, pattern in TYPE_PATTERNS.items() if pattern.search(words)), None)


def read_capacity(record: Record) -> int | None:
    text = record.get_text("capacity")
    if normalize_words(text) in ("", "n a", "0"):
        return None
    match = CAPACITY.fullmatch(normalize_number(text))
    capacity = int(re.sub(r"\D", "", match[1])) if match else 0
    if not 1 <= capacity <= MAX_CAPACITY:
        raise RowError(NoteCode.INVALID_CAPACITY, "capacity", text)
    return capacity


def read_status(record: Record) -> SessionStatus | None:
    text = record.get_text("status")
    status = STATUSES_BY_WORD.get(normalize_words(text))
    if text and status is None:
        record.add_note(NoteCode.UNKNOWN_STATUS, "status", text)
    return status
