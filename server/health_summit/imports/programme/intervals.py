"""Combines a row's date, start, end and duration into an interval."""

import re
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta

from health_summit.event.models import Event
from health_summit.event.service import find_event_day
from health_summit.imports.files.record import Record
from health_summit.imports.programme.times import (
    TimeCell,
    parse_date_cell,
    parse_duration,
    parse_time_cell,
)
from health_summit.imports.report import ImportRefusedError, NoteCode, RowError

# "09:00-10:30", but not "2027-05-14" or an offset such as "09:00-05:00" after a date.
TIME_RANGE = re.compile(r"(\d[\d:.hapm ]*?) ?(?:[-–—]|to) ?(\d[\d:.hapmur ]*)", re.IGNORECASE)
TIME_WITHOUT_MERIDIEM = re.compile(r"(?P<hour>[1-9]|1[01])([:.]\d\d)?")
PM_TIME = re.compile(r"(?P<hour>\d\d?)([:.]\d\d)? ?p\.? ?m\.?", re.IGNORECASE)
# An end before the start means "after midnight" only for a session of at most this length.
MAX_OVERNIGHT_DURATION = timedelta(hours=8)
MAX_DURATION = timedelta(days=2)
LAST_NIGHT_HOUR = 6


def read_interval(record: Record, event: Event) -> tuple[datetime, datetime]:
    """Return the start and end of `record` in UTC, or raise `RowError`."""
    start_text, end_text = record.get_text("start"), record.get_text("end")
    if match := TIME_RANGE.fullmatch(start_text):
        start_text, end_text = match.groups()
    if shares_pm_with_end(start_text, end_text):
        start_text += " pm"
    start = read_start(record, start_text, event)

    if end_text:
        end = read_end(end_text, start, event)
    elif duration_text := record.get_text("duration"):
        end = start.astimezone(UTC) + parse_duration(duration_text)
    else:
        raise RowError(NoteCode.MISSING_VALUE, "end")
    if end - start > MAX_DURATION:
        raise RowError(NoteCode.INVALID_TIME, "end", end_text or record.get_text("duration"))
    if end <= start:
        raise RowError(NoteCode.END_NOT_AFTER_START)
    return start.astimezone(UTC), end.astimezone(UTC)


def shares_pm_with_end(start_text: str, end_text: str) -> bool:
    """True for "7:00" to "8:30 pm"; false for "11:00" to "12:30 pm" or "9:00" to "5:00 pm"."""
    start, end = TIME_WITHOUT_MERIDIEM.fullmatch(start_text), PM_TIME.fullmatch(end_text)
    return bool(start and end and int(start["hour"]) <= int(end["hour"]) % 12)


def read_start(record: Record, start_text: str, event: Event) -> datetime:
    """Return the one reading of the row's date and start that falls on an event day."""
    cell = parse_time_cell(start_text, "start", event)
    date_text = start_text
    if not cell.dates:
        date_text = record.get_text("date")
        date_cell = parse_date_cell(date_text, event)
        is_complete = date_cell.zone is not None or not start_text
        cell = date_cell if is_complete else replace(cell, dates=date_cell.dates)
    if not cell.dates:
        raise RowError(NoteCode.MISSING_VALUE, "date")
    if cell.clock_time is None:
        code = NoteCode.INVALID_TIME if start_text else NoteCode.MISSING_VALUE
        raise RowError(code, "start", start_text)
    if is_probably_afternoon(cell, cell.clock_time, event):
        raise RowError(NoteCode.TIME_NEEDS_AM_OR_PM, "start", start_text)

    readings = [
        datetime.combine(day, cell.clock_time, cell.zone or event.zone)
        for day in sorted(cell.dates)
        if is_near(day, event.first_day)
    ]
    starts = [start for start in readings if find_event_day(event, start)]
    if not starts:
        raise RowError(NoteCode.OUTSIDE_THE_EVENT, "date", date_text)
    if len(starts) > 1:
        raise ImportRefusedError(
            "import_ambiguous_date",
            f"Line {record.row.line}: the date {date_text!r} is ambiguous, since both "
            f"{starts[0].date()} and {starts[1].date()} are event days; write it as YYYY-MM-DD.",
            line=record.row.line,
            value=date_text,
        )
    return starts[0]


def read_end(end_text: str, start: datetime, event: Event) -> datetime:
    cell = parse_time_cell(end_text, "end", event)
    dates = [day for day in cell.dates or [start.date()] if is_near(day, start.date())]
    if cell.clock_time is None or not dates:
        raise RowError(NoteCode.INVALID_TIME, "end", end_text)
    end_date = min(dates, key=lambda day: abs(day - start.date()))
    end = datetime.combine(end_date, cell.clock_time, cell.zone or start.tzinfo)
    next_day_end = end + timedelta(days=1)
    if not cell.dates and end < start and next_day_end - start <= MAX_OVERNIGHT_DURATION:
        return next_day_end
    return end


def is_probably_afternoon(cell: TimeCell, clock_time: time, event: Event) -> bool:
    is_at_night = clock_time.hour <= LAST_NIGHT_HOUR and clock_time < event.opens_at
    return cell.may_be_afternoon and is_at_night


def is_near(day: date, reference_day: date) -> bool:
    """Exclude years such as 1 and 9999, where time zone arithmetic overflows."""
    return abs(day.year - reference_day.year) <= 1
