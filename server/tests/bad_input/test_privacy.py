"""Calls every GET route as an attendee, with the id of each row that its parameter can name."""

from itertools import product

from sqlalchemy import select, update

from dev.demo.logins import ATTENDEE_EMAIL
from health_summit.accounts.models import User
from health_summit.extensions import db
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
    rows = db.session.execute(select(User.email, User.badge_code).where(condition))
    return [value for row in rows for value in row if value]


def test_attendee_gets_no_other_users_email_or_badge_code():
    client = create_client(ATTENDEE_EMAIL)
    db.session.execute(update(User).values(share_email_with_exhibitors=True))
    db.session.commit()

    assert find_leaking_paths(client, list_private_values(User.id != client.user.id)) == []


def test_attendee_gets_their_own_email_and_badge_code_only_from_their_account():
    client = create_client(ATTENDEE_EMAIL)

    assert find_leaking_paths(client, list_private_values(User.id == client.user.id)) == ["/me"]
