from uuid import uuid4

import pytest
from hypothesis import HealthCheck, settings

from dev.database import clear_tables, drop_database, get_database_url, prepare_database
from health_summit.app import create_app
from health_summit.config import build_config
from health_summit.extensions import db, limiter, mail
from tests.support.clients import ApiClient, SocketClient
from tests.support.clock import DEFAULT_TIME, FrozenClock
from tests.support.factories import EventFactory, UserFactory

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")

frozen_clock = FrozenClock()


@pytest.fixture(scope="session")
def app():
    database_url = get_database_url(f"health_summit_test_{uuid4().hex}")
    config = build_config(
        {"DATABASE_URL": database_url, "SECRET_KEY": "x" * 32, "MAIL_SENDER": "summit@example.org"}
    )
    config |= {"TESTING": True, "SOCKETIO_ASYNC_MODE": "threading"}
    config["CELERY"] |= {"task_always_eager": True}
    flask_app = create_app(config, clock=frozen_clock.get_time)
    with flask_app.app_context():
        prepare_database()
    yield flask_app
    drop_database(database_url)


@pytest.fixture(autouse=True)
def _isolate_test(app):
    """Give each test an application context, empty tables and the default time."""
    frozen_clock.now = DEFAULT_TIME
    limiter.reset()
    with app.app_context():
        yield
        SocketClient.disconnect_all()
        db.session.rollback()
        clear_tables()


@pytest.fixture
def clock():
    return frozen_clock


@pytest.fixture
def event():
    return EventFactory()


@pytest.fixture
def outbox():
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def anonymous_client():
    return ApiClient()


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def client(user):
    return ApiClient(user)


@pytest.fixture
def organizer_client():
    return ApiClient(UserFactory(role="organizer"))
