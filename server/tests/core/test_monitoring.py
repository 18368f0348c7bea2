import json
import traceback
from uuid import uuid4

import pytest
import sentry_sdk
from flask import Flask, request
from sqlalchemy.exc import IntegrityError

from health_summit.core.monitoring import init_monitoring
from tests.support.factories import UserFactory


def test_database_error_quotes_no_value(user):
    email = user.email

    with pytest.raises(IntegrityError) as raised:
        UserFactory(email=email)

    logged_text = "".join(traceback.format_exception(raised.value))
    assert "uq_users_email" in logged_text
    assert email not in logged_text


@pytest.fixture
def sentry_events():
    """Collect the events that the configured client would send, and send none."""
    app = Flask(__name__)
    app.config["SENTRY_DSN"] = "http://key@127.0.0.1/1"
    init_monitoring(app)
    events = []
    sentry_sdk.get_client().options["before_send"] = lambda event, _hint: events.append(event)
    yield events
    sentry_sdk.get_global_scope().set_client(None)


def test_sentry_event_holds_no_request_data(sentry_events):
    secret = uuid4().hex
    app = Flask(__name__)

    @app.post("/")
    def raise_error():
        body = request.get_json()
        raise RuntimeError(len(body))

    app.test_client().post(
        "/",
        json={"note": secret},
        query_string={"search": secret},
        headers={"Authorization": f"Bearer {secret}"},
    )

    assert len(sentry_events) == 1
    assert secret not in json.dumps(sentry_events, default=str)
