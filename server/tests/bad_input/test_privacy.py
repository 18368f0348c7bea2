"""Calls every GET route as a participant, with the id of each row that its parameter can name."""

import json
from itertools import product
from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update

from dev.demo.logins import ATTENDEE_EMAIL, EXHIBITOR_EMAIL, SECOND_ATTENDEE_EMAIL, SPEAKER_EMAIL
from health_summit.accounts.models import User
from health_summit.extensions import db
from health_summit.leads.models import Lead
from health_summit.reports.models import LeadExport
from tests.account_deletion.activity import create_client
from tests.bad_input.demo_values import list_get_rules, list_row_ids

MAX_IDS_PER_PARAMETER = 60
REQUIRED_QUERIES = {"/conversations/<uuid:conversation_id>/changes": "?afterRevision=0"}


def list_paths(rule):
    """Return the paths of `rule` for the demo's ids."""
    names = sorted(rule.arguments)
    id_lists = [list_row_ids(name)[:MAX_IDS_PER_PARAMETER] for name in names]
    return [
        rule.build(dict(zip(names, row_ids, strict=True)))[1] + REQUIRED_QUERIES.get(rule.rule, "")
        for row_ids in product(*id_lists)
    ]


def find_leaking_paths(client, private_values):
    responses = {path: client.get(path) for rule in list_get_rules() for path in list_paths(rule)}
    return [
        path
        for path, response in responses.items()
        if any(value.encode() in response.data for value in private_values)
    ]


def list_private_values(condition):
    rows = db.session.execute(select(User.email, User.badge_code, User.push_token).where(condition))
    return [value for row in rows for value in row if value]


def test_attendee_gets_no_other_users_email_badge_code_or_push_token():
    client = create_client(ATTENDEE_EMAIL)
    db.session.execute(update(User).values(share_email_with_exhibitors=True))
    db.session.commit()

    assert find_leaking_paths(client, list_private_values(User.id != client.user.id)) == []


def test_attendee_gets_their_own_email_and_badge_code_only_from_their_account():
    client = create_client(ATTENDEE_EMAIL)

    assert find_leaking_paths(client, list_private_values(User.id == client.user.id)) == ["/me"]


@pytest.mark.parametrize("email", [SPEAKER_EMAIL, EXHIBITOR_EMAIL])
def test_speaker_and_exhibitor_get_no_badge_code_push_token_or_unshared_email(email):
    client = create_client(email)
    db.session.execute(update(User).values(share_email_with_exhibitors=False))
    db.session.execute(update(Lead).values(self_shared_at=None))
    db.session.execute(delete(LeadExport))
    db.session.commit()

    assert find_leaking_paths(client, list_private_values(User.id != client.user.id)) == []


def test_socket_events_hold_no_other_users_email_badge_code_or_push_token():
    observer = create_client(SECOND_ATTENDEE_EMAIL)
    socket = observer.connect_socket()
    other_client = create_client(ATTENDEE_EMAIL)
    private_values = list_private_values(User.id != observer.user.id)
    conversation = other_client.post("/conversations", json={"userId": str(observer.user.id)}).json
    message = {"id": str(uuid4()), "conversationId": conversation["id"], "text": "Hello"}

    other_client.connect_socket().emit("message:send", message)
    other_client.patch("/me", json={"title": "Cardiologist"})
    other_client.delete("/me")

    events = json.dumps(socket.connection.queue)
    assert "message:new" in events
    assert [value for value in private_values if value in events] == []
