"""Decides which sessions to add and update."""

from collections.abc import Hashable, Iterable, Sequence
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy.dialects.postgresql import Range

from health_summit.event.models import Event
from health_summit.event.service import get_event
from health_summit.imports.files.record import Record
from health_summit.imports.files.text import normalize_words
from health_summit.imports.programme.changes import SessionChange, plan_change
from health_summit.imports.programme.matching import get_stable_id, get_title_key, match_sessions
from health_summit.imports.programme.rows import SessionRow, read_session
from health_summit.imports.programme.seat_moves import EMPTY_INTERVAL, SeatMoves, plan_seat_moves
from health_summit.imports.programme.speakers import SpeakerResolver
from health_summit.imports.report import ImportRefusedError, Note, NoteCode, Plan, RowError
from health_summit.programme.editing import create_session, update_session
from health_summit.programme.models import Session, SessionStatus, SessionType
from health_summit.programme.service import list_sessions
from health_summit.workshops.seats import lock_seats

MAX_SESSION_COUNT = 2000


def plan_programme(records: Iterable[Record], *, will_write: bool) -> Plan:
    event = get_event()
    records = list(records)
    rows = read_rows(records, event)
    resolver = SpeakerResolver()
    sessions = list_sessions()
    matches = match_sessions(rows, sessions)
    # A file that matches no stored workshop moves no seat, so reservations need not wait for it.
    if will_write and any(session.type is SessionType.WORKSHOP for session in matches.values()):
        lock_seats()
        # One query reloads the sessions that the lock expired.
        sessions = list_sessions()

    changes = []
    for row in rows:
        try:
            changes.append(plan_change(row, matches.get(row), resolver, event))
        except RowError as error:
            row.result.skip(error.note)
    assign_external_ids(changes, sessions)
    moves = plan_seat_moves(get_new_intervals(changes))
    report_lost_seats(changes, moves)

    plan = Plan(
        [record.result for record in records], partial(write_programme, changes, resolver, moves)
    )
    plan.lost_reservation_ids = {reservation.id for reservation in moves.lost_reservations}
    if unlisted_count := len(sessions) - len(matches):
        plan.notes.append(Note(NoteCode.SESSIONS_NOT_IN_FILE, value=str(unlisted_count)))
    return plan


def read_rows(records: Iterable[Record], event: Event) -> list[SessionRow]:
    """Return the valid rows, without those that repeat an earlier one."""
    rows: dict[Hashable, SessionRow] = {}
    for record in records:
        try:
            row = read_session(record, event)
            key = get_stable_id(row) or (get_title_key(row), row.start, normalize_words(row.room))
            if rows.setdefault(key, row) is not row:
                raise RowError(NoteCode.DUPLICATE_OF_LINE, value=rows[key].result.line)
        except RowError as error:
            record.result.skip(error.note)
        if len(rows) > MAX_SESSION_COUNT:
            raise ImportRefusedError(
                "import_too_many_sessions",
                f"The file has more than {MAX_SESSION_COUNT} sessions on the event's days.",
            )
    return list(rows.values())


def assign_external_ids(changes: Iterable[SessionChange], sessions: Iterable[Session]) -> None:
    """Store each row's id on its session, unless another session has it."""
    used_ids = {None, *(session.external_id for session in sessions)}
    for change in changes:
        if change.row.external_id not in used_ids:
            used_ids.add(change.row.external_id)
            change.values["external_id"] = change.row.external_id


def get_new_intervals(changes: Iterable[SessionChange]) -> dict[UUID, Range[datetime]]:
    intervals = {}
    for change in changes:
        if change.session and change.values.get("status") is SessionStatus.CANCELLED:
            intervals[change.session.id] = EMPTY_INTERVAL
        elif change.session and change.values.keys() & {"start", "end"}:
            intervals[change.session.id] = Range(change.row.start, change.row.attributes["end"])
    return intervals


def report_lost_seats(changes: Iterable[SessionChange], moves: SeatMoves) -> None:
    for change in changes:
        names = [
            reservation.user.name
            for reservation in moves.lost_reservations
            if change.session and reservation.session_id == change.session.id
        ]
        if names:
            note = Note(NoteCode.SEATS_LOST, value="; ".join(sorted(names)))
            change.row.result.notes.insert(0, note)


def write_programme(
    changes: Sequence[SessionChange], resolver: SpeakerResolver, moves: SeatMoves
) -> None:
    resolver.write_users()
    moves.stage_intervals()
    for change in changes:
        if change.session is None:
            create_session(change.values)
        elif change.values:
            update_session(change.session, change.values, release_overlapping_seats=True)
