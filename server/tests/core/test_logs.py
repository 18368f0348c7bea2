"""Logs hold no e-mail address, token, code, note or message text, also on a failure."""

import logging

import pytest
from sqlalchemy import text

from health_summit.extensions import db
from tests.chat.factories import ChatClient
from tests.leads.factories import StaffClient

# Defined here, because a logged traceback quotes the calling line.
PRIVATE_TEXT = "Type 2 diabetes"


@pytest.fixture(autouse=True)
def _capture_logs(app, caplog, monkeypatch):
    caplog.set_level(logging.INFO)
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)


@pytest.fixture
def refuse_inserts():
    """Make PostgreSQL refuse new leads' notes and messages. Its error quotes the whole row."""
    conditions = {"leads": "note = ''", "messages": "false"}
    for table_name, condition in conditions.items():
        db.session.execute(
            text(f"ALTER TABLE {table_name} ADD CONSTRAINT failing CHECK ({condition})")
        )
    db.session.commit()
    yield
    db.session.rollback()
    for table_name in conditions:
        db.session.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT failing"))
    db.session.commit()


def test_sign_in_logs_no_address_code_or_token(anonymous_client, user, outbox, caplog):
    # The sixth request exceeds the rate limit, which is logged.
    for _ in range(6):
        anonymous_client.post("/auth/request", json={"email": user.email})
    code = outbox[0].subject[:6]
    response = anonymous_client.post("/auth/verify", json={"email": user.email, "code": code})

    assert "ratelimit" in caplog.text
    assert user.email not in caplog.text
    assert code not in caplog.text
    assert response.json["accessToken"] not in caplog.text


@pytest.mark.usefixtures("refuse_inserts")
def test_failed_scan_logs_no_note_or_badge_code(user, caplog):
    StaffClient().scan_badge(user, note=PRIVATE_TEXT)

    assert "failing" in caplog.text
    assert PRIVATE_TEXT not in caplog.text
    assert user.badge_code not in caplog.text


@pytest.mark.usefixtures("refuse_inserts")
def test_failed_message_logs_no_text(caplog):
    ChatClient().send(PRIVATE_TEXT)

    assert "failing" in caplog.text
    assert PRIVATE_TEXT not in caplog.text
