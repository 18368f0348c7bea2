"""Factories for the rows that every feature uses. Each call commits."""

from datetime import date, time, timedelta

import factory
from factory.alchemy import SQLAlchemyModelFactory

from health_summit.accounts.models import Role, User
from health_summit.event.models import Category, Event
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.programme.models import Session, SessionSpeaker, SessionType
from tests.support.clock import DEFAULT_TIME, get_event_time


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class EventFactory(BaseFactory):
    class Meta:
        model = Event

    name = "Health Summit"
    first_day = date(2027, 5, 14)
    second_day = date(2027, 5, 15)
    time_zone = "Europe/Berlin"
    opens_at = time(9)
    closes_at = time(18)
    venue_name = "Congress Centre"
    meeting_points = factory.List(["Lounge", "Main entrance"])
    support_email = "help@example.org"


class CategoryFactory(BaseFactory):
    class Meta:
        model = Category

    name = factory.Sequence(lambda index: f"Category {index}")
    order = factory.Sequence(int)


class ExhibitorFactory(BaseFactory):
    class Meta:
        model = Exhibitor

    name = factory.Sequence(lambda index: f"Exhibitor {index}")


class UserFactory(BaseFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.org")
    name = factory.Sequence(lambda index: f"User {index}")
    role = factory.Transformer("attendee", transform=Role)
    onboarded_at = DEFAULT_TIME - timedelta(days=1)


class SessionFactory(BaseFactory):
    class Meta:
        model = Session

    class Params:
        speakers = ()

    day = 1
    start = get_event_time("11:00")
    end = factory.LazyAttribute(lambda session: session.start + timedelta(hours=1))
    title = factory.Sequence(lambda index: f"Session {index}")
    room = "Main Stage"
    type = SessionType.TALK
    speaker_links = factory.LazyAttribute(
        lambda session: [
            SessionSpeaker(user=user, order=index) for index, user in enumerate(session.speakers)
        ]
    )


class WorkshopFactory(SessionFactory):
    type = SessionType.WORKSHOP
    capacity = 10
