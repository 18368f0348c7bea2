"""Event details and categories."""

from datetime import date, time

from dev.demo.context import Demo
from health_summit.event.models import Category, Event
from health_summit.extensions import db

CATEGORY_NAMES = (
    "Diagnostics",
    "Wearables",
    "Nutrition",
    "Investment",
    "Clinical research",
    "Digital health",
    "Therapeutics",
    "Sleep",
    "Fitness",
    "Mental health",
    "Genomics",
    "Health policy",
)
CODE_OF_CONDUCT = """\
Treat everyone at the summit with respect, in the rooms and in the app. Harassment, \
discrimination and unwanted sales messages are not welcome.

Ask before you scan a badge or take a photo. Keep patient details out of questions and chat.

If something is wrong, report the message in the app or come to the registration desk. We may \
remove anyone who breaks these rules."""
PRIVACY_TEXT = """\
We use your name and e-mail address to let you into the event and to tell you about changes to \
your schedule.

Other participants can find your profile only if you turn networking on. An exhibitor gets your \
name, job title, company, photo and categories when you let them scan your badge, and your e-mail \
address only if you choose to share it.

Your location never leaves your phone. You can delete your account at any time under Me."""


def seed_event() -> Demo:
    event = Event(
        name="Health Summit",
        first_day=date(2027, 5, 14),
        second_day=date(2027, 5, 15),
        time_zone="Europe/Berlin",
        opens_at=time(9),
        closes_at=time(18),
        venue_name="Congress Centre",
        venue_address="Uferallee 12, 10557 Berlin",
        latitude=52.5219,
        longitude=13.3655,
        meeting_points=["Lounge", "Main entrance", "Terrace café"],
        support_email="help@example.org",
        code_of_conduct=CODE_OF_CONDUCT,
        privacy_text=PRIVACY_TEXT,
    )
    categories = {
        name: Category(name=name, order=index) for index, name in enumerate(CATEGORY_NAMES)
    }
    db.session.add_all([event, *categories.values()])
    db.session.flush()
    return Demo(event, categories)
