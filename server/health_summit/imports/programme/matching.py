"""Finds the stored session that each row describes, so that importing again never duplicates."""

import re
from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from difflib import SequenceMatcher

from health_summit.imports.files.text import normalize_name, normalize_words
from health_summit.imports.programme.rows import SessionRow
from health_summit.programme.models import Session, SessionType

Item = SessionRow | Session
# A small number is often a row number, which changes when rows are inserted.
ROW_NUMBER = re.compile(r"\d{1,3}")
MIN_TITLE_SIMILARITY = 0.6


def match_sessions(
    rows: Sequence[SessionRow], sessions: Sequence[Session]
) -> dict[SessionRow, Session]:
    """Pair `rows` with `sessions`, one to one, from the strongest evidence to the weakest."""
    matches: dict[SessionRow, Session] = {}
    days_in_file = {row.day for row in rows}

    def match_by(
        get_key: Callable[[Item], Hashable],
        is_plausible: Callable[[SessionRow, Session], bool] = lambda _row, _session: True,
    ) -> None:
        matched_sessions = set(matches.values())
        sessions_by_key = defaultdict(list)
        for session in sessions:
            if session not in matched_sessions and (key := get_key(session)):
                sessions_by_key[key].append(session)
        pairs = [
            (row, session)
            for row in rows
            if row not in matches
            for session in sessions_by_key.get(get_key(row), ())
            if is_plausible(row, session)
        ]
        # Among namesakes, such as coffee breaks, the closest in time pair first.
        for row, session in sorted(pairs, key=lambda pair: abs(pair[0].start - pair[1].start)):
            if row not in matches and session not in matched_sessions:
                matches[row] = session
                matched_sessions.add(session)

    def can_change_day(row: SessionRow, session: Session) -> bool:
        # A file for day 2 alone has its own lunch; it does not move that of day 1.
        is_other_break = session.type is SessionType.BREAK and session.day not in days_in_file
        return has_compatible_id(row, session) and not is_other_break

    match_by(get_stable_id)
    match_by(lambda item: (get_title_key(item), item.start, normalize_words(item.room)))
    match_by(lambda item: (get_title_key(item), item.start))
    match_by(lambda item: (get_title_key(item), item.day), has_compatible_id)
    match_by(get_title_key, can_change_day)
    match_by(lambda item: item.external_id and (item.external_id, item.day))
    match_by(lambda item: (item.start, normalize_words(item.room)), is_renamed)
    return matches


def get_title_key(item: Item) -> str:
    return normalize_words(item.title) or item.title


def get_stable_id(item: Item) -> str | None:
    return None if ROW_NUMBER.fullmatch(item.external_id or "") else item.external_id


def has_compatible_id(row: SessionRow, session: Session) -> bool:
    """Two different stable ids mean two sessions, even under one title."""
    return not (get_stable_id(row) and get_stable_id(session))


def is_renamed(row: SessionRow, session: Session) -> bool:
    """Whether `row`, in the slot of `session`, shares a speaker or most of the title with it."""
    if session.is_cancelled or not has_compatible_id(row, session):
        return False
    stored_names = {normalize_name(user.name) for user in session.speakers}
    if any(normalize_name(speaker.name) in stored_names for speaker in row.speakers):
        return True
    matcher = SequenceMatcher(a=get_title_key(row), b=get_title_key(session))
    return bool(row.room) and matcher.ratio() >= MIN_TITLE_SIMILARITY
