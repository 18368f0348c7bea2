"""Counts an exhibitor's leads. The screen and both exports use these figures."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select

from health_summit.event.models import Event
from health_summit.event.service import get_event, list_categories
from health_summit.expo.models import Exhibitor, StandView
from health_summit.extensions import db
from health_summit.leads.models import LeadRating

UNRATED = "unrated"


@dataclass(frozen=True)
class HourCount:
    hour: int
    lead_count: int


@dataclass(frozen=True)
class DayCount:
    date: date
    day: int | None
    lead_count: int
    hours: list[HourCount]


@dataclass(frozen=True)
class GroupCount:
    name: str
    lead_count: int


@dataclass(frozen=True)
class LeadReport:
    exhibitor_name: str
    lead_count: int
    stand_view_count: int
    self_shared_count: int
    with_note_count: int
    days: list[DayCount]
    ratings: dict[str, int]
    categories: list[GroupCount]
    staff: list[GroupCount]
    unassigned_count: int


def build_report(exhibitor_id: UUID, leads: Sequence[Row[Any]]) -> LeadReport:
    """Count `leads`, the rows of `list_visible_leads`."""
    rating_counts = Counter(lead.rating or UNRATED for lead in leads)
    stand_view_query = select(func.count()).where(StandView.exhibitor_id == exhibitor_id)
    return LeadReport(
        exhibitor_name=db.session.get_one(Exhibitor, exhibitor_id).name,
        lead_count=len(leads),
        stand_view_count=db.session.scalars(stand_view_query).one(),
        self_shared_count=sum(lead.self_shared_at is not None for lead in leads),
        with_note_count=sum(bool(lead.note or lead.overflow_notes) for lead in leads),
        days=count_by_day(leads, get_event()),
        ratings={str(rating): rating_counts[rating] for rating in (*LeadRating, UNRATED)},
        categories=count_by_category(leads),
        staff=count_by_staff(leads),
        unassigned_count=sum(lead.captured_by_id is None for lead in leads),
    )


def count_by_day(leads: Sequence[Row[Any]], event: Event) -> list[DayCount]:
    """Cover both event days and the opening hours, and any other date or hour with a lead."""
    zone = event.zone
    hour_counts_by_date: dict[date, Counter[int]] = {day: Counter() for day in event.days}
    for lead in leads:
        local_time = lead.captured_at.astimezone(zone)
        hour_counts_by_date.setdefault(local_time.date(), Counter())[local_time.hour] += 1

    last_open_hour = event.closes_at.hour if event.closes_at.minute else event.closes_at.hour - 1
    days = []
    for local_date, counts in sorted(hour_counts_by_date.items()):
        hours = [event.opens_at.hour, last_open_hour, *counts]
        days.append(
            DayCount(
                date=local_date,
                day=event.days.index(local_date) + 1 if local_date in event.days else None,
                lead_count=counts.total(),
                hours=[HourCount(hour, counts[hour]) for hour in range(min(hours), max(hours) + 1)],
            )
        )
    return days


def count_by_category(leads: Sequence[Row[Any]]) -> list[GroupCount]:
    """Count a lead once in each category that the person offers or seeks."""
    counts = Counter(
        category_id
        for lead in leads
        for category_id in {*lead.offer_category_ids, *lead.seek_category_ids}
    )
    categories = (category for category in list_categories() if counts[category.id])
    return sort_groups([GroupCount(category.name, counts[category.id]) for category in categories])


def count_by_staff(leads: Sequence[Row[Any]]) -> list[GroupCount]:
    counts = Counter((lead.captured_by_id, lead.captured_by_name) for lead in leads)
    return sort_groups(
        [GroupCount(name, count) for (staff_id, name), count in counts.items() if staff_id]
    )


def sort_groups(groups: list[GroupCount]) -> list[GroupCount]:
    return sorted(groups, key=lambda group: (-group.lead_count, group.name))
