"""Searches the whole database, with the demo event in it, for a deleted person."""

import pytest
from sqlalchemy import inspect, select, table, text

from dev.clock import DEMO_START_TIME
from dev.demo import seed_demo
from dev.demo.logins import ATTENDEE_EMAIL, EXHIBITOR_EMAIL, SPEAKER_EMAIL
from health_summit.extensions import db
from health_summit.media.models import Media
from tests.account_deletion.activity import create_client, use_every_feature
from tests.support.database import reload_row


@pytest.fixture(autouse=True)
def _seed_demo(clock):
    clock.now = DEMO_START_TIME
    seed_demo()


def list_personal_values(user):
    photo = db.session.get(Media, user.photo_id) if user.photo_id else None
    texts = [user.email, user.name, user.bio, user.badge_code, user.push_token, user.photo_id]
    values = [str(value).encode() for value in texts if value]
    return [*values, photo.content] if photo else values


def find_columns_containing(values):
    """Return "table.column" for each column in which any of the byte strings `values` occurs."""
    column_names = set()
    for table_name in inspect(db.engine).get_table_names():
        for row in db.session.execute(select(text("*")).select_from(table(table_name))).mappings():
            for column_name, cell in row.items():
                content = cell if isinstance(cell, bytes) else str(cell).encode()
                if any(value.lower() in content.lower() for value in values):
                    column_names.add(f"{table_name}.{column_name}")
    return column_names


def test_only_lead_snapshots_name_a_deleted_attendee():
    client = create_client(ATTENDEE_EMAIL)
    use_every_feature(client)
    values = list_personal_values(reload_row(client.user))
    assert find_columns_containing(values) >= {
        "users.email",
        "media.content",
        "notifications.title",
        "lead_exports.csv",
        "import_jobs.content",
    }

    client.delete("/me")

    assert find_columns_containing(values) == {"leads.name_snapshot"}


@pytest.mark.parametrize("email", [SPEAKER_EMAIL, EXHIBITOR_EMAIL])
def test_at_most_lead_snapshots_name_a_deleted_speaker_or_exhibitor(email):
    client = create_client(email)
    values = list_personal_values(client.user)

    client.delete("/me")

    assert find_columns_containing(values) <= {"leads.name_snapshot"}
