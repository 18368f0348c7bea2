"""Leads and stand views for Helix Labs, and two exhibitors that hold the attendee's contact."""

from typing import Any

from dev.demo.context import Demo
from health_summit.accounts.models import User
from health_summit.expo.models import StandView
from health_summit.extensions import db
from health_summit.leads.models import Lead, LeadRating, LeadSource

STAND_VIEW_COUNT = 41
JONAS, ELENA = "Jonas Weber", "Elena Rossi"
NAMED_LEADS = ("Dr Priya Nair", "Henrik Berg", "Amira Khan", "Dr Tomas Okafor")
# Capture time, staff member (None for "Leave my contact"), rating, tags and note.
HELIX_LEADS: tuple[tuple[str, str | None, str | None, list[str], str], ...] = (
    ("10:31", ELENA, "warm", ["Pricing"], "Wants the panel for cardiac rehab. Send a price list."),
    ("10:24", None, "cold", [], ""),
    ("10:15", ELENA, "hot", ["Pilot"], "Has funding for a city screening pilot this autumn."),
    ("10:06", JONAS, "hot", ["Demo", "Pilot"], "Book a demo for the clinic team next week."),
    ("09:58", JONAS, "warm", ["Demo"], "Comparing three home tests. Decides in July."),
    ("09:47", ELENA, "warm", [], "Asked how long results take outside Germany."),
    ("09:40", None, None, [], ""),
    ("09:33", JONAS, "hot", ["Pricing"], "Needs a quote for 500 kits."),
    ("09:21", JONAS, "cold", [], "Curious about the age test. No budget this year."),
    ("09:12", ELENA, "warm", ["Demo"], "Would like a sample kit."),
    ("09:04", JONAS, None, [], ""),
    ("08:52", JONAS, "warm", ["Pricing"], "Met at registration. Introduce to Elena."),
)


def seed_activity(demo: Demo) -> None:
    people = [demo.users[name] for name in NAMED_LEADS]
    people += demo.random.sample(demo.list_other_attendees(), len(HELIX_LEADS) - len(people))
    for person, (time, staff_name, rating, tags, note) in zip(people, HELIX_LEADS, strict=True):
        staff = demo.users[staff_name] if staff_name else None
        details = {"rating": rating and LeadRating(rating), "tags": tags, "note": note}
        add_lead(demo, "Helix Labs", person, time, staff, **details)

    helix_id = demo.exhibitors["Helix Labs"].id
    db.session.add_all(
        StandView(exhibitor_id=helix_id, user_id=viewer.id, viewed_on=demo.event.first_day)
        for viewer in demo.random.sample(demo.list_other_attendees(), STAND_VIEW_COUNT)
    )

    attendee = demo.users["Dr Maya Lind"]
    add_lead(demo, "Glucora", attendee, "09:48", demo.exhibitors["Glucora"].staff[0])
    add_lead(demo, "Pulsewear", attendee, "10:05", staff=None)


def add_lead(
    demo: Demo, exhibitor_name: str, person: User, time: str, staff: User | None, **details: Any
) -> None:
    captured_at = demo.get_time(1, time)
    db.session.add(
        Lead(
            exhibitor_id=demo.exhibitors[exhibitor_name].id,
            user_id=person.id,
            name_snapshot=person.name,
            company_snapshot=person.company,
            captured_by_id=staff.id if staff else None,
            source=LeadSource.BADGE if staff else LeadSource.SELF_SHARE,
            self_shared_at=None if staff else captured_at,
            captured_at=captured_at,
            updated_at=captured_at,
            **details,
        )
    )
