"""Reads dates, times and durations as people write them."""

import re
import unicodedata
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, tzinfo

from dateutil import parser as date_parser

from health_summit.event.models import Event
from health_summit.imports.files.text import normalize_number
from health_summit.imports.report import NoteCode, RowError

SPREADSHEET_EPOCH = datetime.fromisoformat("1899-12-30")
MINUTES_PER_DAY = 24 * 60
MAX_CELL_LENGTH = 80

ISO_DATE_TIME = re.compile(r"\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.,]*(Z| ?[+-][\d:]+)?")
# 46521 is 14 May 2027, and 0.375 is 09:00. "0.30" is a time of day instead.
SERIAL_NUMBER = re.compile(r"(?P<days>\d{5}|0(?=[.,](?![0-5]\d$)))(?P<fraction>[.,]\d+)?")
CLOCK_TIME = re.compile(
    r"(?P<hour>\d{1,2})(?:[:.h](?P<minute>[0-5]\d)(?::\d\d)?)? ?"
    r"(?:(?P<meridiem>[ap])\.? ?m\.?|h|uhr)?",
    re.IGNORECASE,
)
DATE_AND_TIME = re.compile(
    r"(?P<date>.+?),?(?: at)? (?P<time>\d{1,2}(?::\d\d.*| ?[ap]m))", re.IGNORECASE
)
DAY_NUMBER = re.compile(r"(?:day|tag)? ?(?P<day>[12])", re.IGNORECASE)
DAY_OF_MONTH_OR_WEEK = re.compile(
    r"(?<!\d)(\d\d?|\d{8})(?!\d)|mon|tue|wed|thu|fri|sat|sun", re.IGNORECASE
)
YEAR_FIRST = re.compile(r"\D*\d{4}")
DURATION = re.compile(
    r"(?:(?P<hours>\d{1,2}(?:[.,]\d+)?) ?(?::|h|hrs?|hours?) ?)?"
    r"(?:(?P<minutes>\d{1,4})(?::00|\.0)? ?(?:m|mins?\.?|minutes?)?)?",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class TimeCell:
    """What one cell states. `dates` holds every reading of a date such as 05/06."""

    dates: frozenset[date] = frozenset()
    clock_time: time | None = None
    zone: tzinfo | None = None
    # The hour has one digit and no am or pm, so "2:00" may stand for 14:00.
    may_be_afternoon: bool = False


def parse_date_cell(text: str, event: Event) -> TimeCell:
    """Read a date, a weekday or a day number, with or without a time."""
    text = unicodedata.normalize("NFKC", text)
    if match := DAY_NUMBER.fullmatch(text):
        return TimeCell(frozenset({event.days[int(match["day"]) - 1]}))
    try:
        return parse_date_and_time(text, event) if text else TimeCell()
    except (ValueError, ArithmeticError):
        raise RowError(NoteCode.INVALID_DATE, "date", text) from None


def parse_time_cell(text: str, field_name: str, event: Event) -> TimeCell:
    """Read a time of day, with or without a date."""
    text = unicodedata.normalize("NFKC", text)
    with suppress(ValueError):
        return parse_clock_time(text)
    try:
        return parse_date_and_time(text, event) if text else TimeCell()
    except (ValueError, ArithmeticError):
        raise RowError(NoteCode.INVALID_TIME, field_name, text) from None


def parse_date_and_time(text: str, event: Event) -> TimeCell:
    if len(text) > MAX_CELL_LENGTH:
        raise ValueError(f"text exceeds {MAX_CELL_LENGTH} characters.")
    if ISO_DATE_TIME.fullmatch(text):
        instant = datetime.fromisoformat(text)
        return TimeCell(frozenset({instant.date()}), instant.time(), instant.tzinfo)
    if match := SERIAL_NUMBER.fullmatch(text):
        minute_count = round(float(text.replace(",", ".")) * MINUTES_PER_DAY)
        instant = SPREADSHEET_EPOCH + timedelta(minutes=minute_count)
        dates = frozenset({instant.date()} if int(match["days"]) else ())
        return TimeCell(dates, instant.time() if match["fraction"] else None)
    if match := DATE_AND_TIME.fullmatch(text):
        cell = parse_clock_time(match["time"])
        dates = parse_dates(match["date"], event)
        return TimeCell(dates, cell.clock_time, may_be_afternoon=cell.may_be_afternoon)
    return TimeCell(parse_dates(text, event))


def parse_dates(text: str, event: Event) -> frozenset[date]:
    """Return the month-first and day-first readings. Missing parts come from the event's days."""
    # Otherwise "May" or "10:00" would read as the first day.
    if ":" in text or not DAY_OF_MONTH_OR_WEEK.search(text):
        raise ValueError(f"text={text!r} names no day.")
    default = datetime.combine(event.first_day, time.min)
    # dateutil would read "15.5." as one decimal number.
    text = text.replace(".", "/").rstrip("/")
    dates = set()
    for is_day_first in [False] if YEAR_FIRST.match(text) else [False, True]:
        with suppress(ValueError):
            reading = date_parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True)
            dates.add(reading.date())
    if not dates:
        raise ValueError(f"text={text!r} is not a date.")
    return frozenset(dates)


def parse_clock_time(text: str) -> TimeCell:
    match = CLOCK_TIME.fullmatch(text)
    if match is None or int(match["hour"]) > 24:
        raise ValueError(f"text={text!r} is not a time of day.")
    hour = int(match["hour"]) % 24
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"].lower() == "p" else 0)
    return TimeCell(
        clock_time=time(hour, int(match["minute"] or 0)),
        may_be_afternoon=len(match["hour"]) == 1 and hour > 0 and not match["meridiem"],
    )


def parse_duration(text: str) -> timedelta:
    """Read "45", "45 min", "0:45", "1h 30" or "1.5 h"."""
    match = DURATION.fullmatch(normalize_number(text))
    if match is None:
        raise RowError(NoteCode.INVALID_DURATION, "duration", text)
    hours = float((match["hours"] or "0").replace(",", "."))
    return timedelta(minutes=round(hours * 60) + int(match["minutes"] or 0))
