"""Counts an exhibitor's leads. The screen and both exports use these figures."""

from collections import Counter
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import Text, any_, bindparam, func, or_, select

from health_summit.event.models import Category, Event
from health_summit.event.service import get_event
from health_summit.expo.models import Exhibitor, StandView
from health_summit.extensions import db
from health_summit.leads.models import LeadRating
from health_summit.leads.queries import IS_OF_EXHIBITOR, VISIBLE_LEADS

UNRATED = "unrated"

LEADS = VISIBLE_LEADS.c
LOCAL_TIME = func.timezone(bindparam("time_zone", type_=Text), LEADS.captured_at)
BUCKET_DIMENSIONS = (
    func.date_trunc("hour", LOCAL_TIME).label("local_hour"),
    LEADS.rating,
    LEADS.captured_by_id,
    LEADS.captured_by_name,
)
HAS_NOTE = or_(LEADS.note != "", func.cardinality(LEADS.overflow_notes) > 0)
# Counts leads per local hour, rating and staff member, in one query so that totals agree.
BUCKETS_QUERY = (
    select(
        *BUCKET_DIMENSIONS,
        func.count().label("lead_count"),
        func.count(LEADS.self_shared_at).label("self_shared_count"),
        func.count().filter(HAS_NOTE).label("with_note_count"),
    )
    .where(IS_OF_EXHIBITOR)
    .group_by(*BUCKET_DIMENSIONS)
)
# Counts a lead once in each category that the person offers or seeks.
CATEGORY_COUNTS_QUERY = (
    select(Category.name, func.count())
    .join(VISIBLE_LEADS, Category.id == any_(LEADS.offer_category_ids + LEADS.seek_category_ids))
    .where(IS_OF_EXHIBITOR)
    .group_by(Category.name)
)
STAND_QUERY = select(
    Exhibitor.name,
    select(func.count()).where(StandView.exhibitor_id == Exhibitor.id).scalar_subquery(),
).where(Exhibitor.id == bindparam("exhibitor_id"))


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


def build_report(exhibitor_id: UUID) -> LeadReport:
    event = get_event()
    parameters = {"exhibitor_id": exhibitor_id, "time_zone": event.time_zone}
    exhibitor_name, stand_view_count = db.session.execute(STAND_QUERY, parameters).one()
    category_counts = db.session.execute(CATEGORY_COUNTS_QUERY, parameters).all()
    buckets = db.session.execute(BUCKETS_QUERY, parameters).all()
    rating_counts = sum_buckets(buckets, lambda bucket: bucket.rating or UNRATED)
    staff_counts = sum_buckets(buckets, attrgetter("captured_by_id", "captured_by_name"))
    unassigned_count = staff_counts.pop((None, None), 0)
    return LeadReport(
        exhibitor_name=exhibitor_name,
        lead_count=rating_counts.total(),
        stand_view_count=stand_view_count,
        self_shared_count=sum(bucket.self_shared_count for bucket in buckets),
        with_note_count=sum(bucket.with_note_count for bucket in buckets),
        days=count_by_day(buckets, event),
        ratings={str(rating): rating_counts[rating] for rating in (*LeadRating, UNRATED)},
        categories=sort_groups(GroupCount(name, count) for name, count in category_counts),
        staff=sort_groups(GroupCount(name, count) for (_id, name), count in staff_counts.items()),
        unassigned_count=unassigned_count,
    )


def sum_buckets(buckets: Sequence[Any], get_key: Callable[[Any], Any]) -> Counter[Any]:
    counts: Counter[Any] = Counter()
    for bucket in buckets:
        counts[get_key(bucket)] += bucket.lead_count
    return counts


def count_by_day(buckets: Sequence[Any], event: Event) -> list[DayCount]:
    """Cover both event days and the opening hours, and any other date or hour with a lead."""
    hour_counts_by_date: dict[date, Counter[int]] = {day: Counter() for day in event.days}
    for local_hour, count in sum_buckets(buckets, attrgetter("local_hour")).items():
        hour_counts_by_date.setdefault(local_hour.date(), Counter())[local_hour.hour] = count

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


def sort_groups(groups: Iterable[GroupCount]) -> list[GroupCount]:
    return sorted(groups, key=lambda group: (-group.lead_count, group.name))
