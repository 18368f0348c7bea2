"""The demo event. All people, companies and sessions in it are fictional."""

from importlib import import_module
from pkgutil import iter_modules

from sqlalchemy import exists, select

from dev.demo import activity
from dev.demo.event import seed_event
from dev.demo.exhibitors import seed_exhibitors
from dev.demo.people import seed_people
from dev.demo.programme import seed_programme
from health_summit.accounts.models import User
from health_summit.extensions import db


def is_database_empty() -> bool:
    return not db.session.scalar(select(exists(User)))


def seed_demo() -> None:
    """Insert the event, and then run `seed_activity` of each module in `activity`."""
    demo = seed_event()
    steps = [seed_exhibitors, seed_people, seed_programme] + [
        import_module(module.name).seed_activity
        for module in iter_modules(activity.__path__, f"{activity.__name__}.")
    ]
    for step in steps:
        # Reseeded, so that a change to one step leaves the others' data unchanged.
        demo.random.seed(2027)
        step(demo)
        db.session.flush()
    db.session.commit()
