from io import BytesIO

import pytest
from sqlalchemy import select

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.core.uploads import MAX_UPLOAD_BYTES
from health_summit.extensions import db
from health_summit.imports.models import ImportJob, ImportPage
from health_summit.imports.retention import delete_expired_import_jobs
from health_summit.programme.models import Session
from tests.imports.support import get_user_by_email
from tests.support.clients import get_error
from tests.support.clock import get_event_time
from tests.support.database import count_rows, reload_row, run_concurrently
from tests.support.factories import WorkshopFactory

PARTICIPANTS = "Name,Email,Contact\nAda,ada@example.org,obi@example.org\nBo,bo at example,"
PROGRAMME = "Title,Day,Time,Speakers\nYoga,1,14:00-15:00,Ada"


def upload_file(client, content, kind="participants"):
    data = {"file": (BytesIO(content.encode()), "file.csv")}
    return client.post(f"/organizer/imports?kind={kind}", data=data)


def start_import(client, content, kind="participants"):
    """Upload `content` and return the job's path."""
    return f"/organizer/imports/{upload_file(client, content, kind).json['id']}"


def confirm_import(client, path):
    client.post(f"{path}/confirmation")
    return client.get(path).json


def test_the_preview_counts_rows_and_writes_nothing(organizer_client):
    job = organizer_client.get(start_import(organizer_client, PARTICIPANTS)).json

    assert job["status"] == "ready"
    assert job["counts"] == {"add": 1, "update": 0, "skip": 1, "unchanged": 0}
    assert count_rows(User, name="Ada") == 0


def test_a_skipped_row_has_its_line_and_reason(organizer_client):
    path = start_import(organizer_client, PARTICIPANTS)

    assert organizer_client.get(f"{path}/rows?action=skip").json == [
        {
            "line": 3,
            "cells": {"name": "Bo"},
            "previousCells": {},
            "notes": [{"code": "invalid_email", "field": "email", "value": "bo at example"}],
        }
    ]


def test_rows_come_in_pages(organizer_client):
    lines = (f"Ada,{index}@example.org\n" for index in range(101))
    path = start_import(organizer_client, "Name,Email\n" + "".join(lines))

    rows = organizer_client.get(f"{path}/rows?action=add&pageIndex=1").json

    assert [row["line"] for row in rows] == [102]


def test_the_import_uses_a_changed_column_match(organizer_client):
    path = start_import(organizer_client, PARTICIPANTS)

    organizer_client.patch(f"{path}/columns", json={"field": "email", "columnIndex": 2})
    confirm_import(organizer_client, path)

    assert get_user_by_email("obi@example.org").name == "Ada"


@pytest.mark.parametrize(
    ("match", "expected_field"),
    [
        ({"field": "room", "columnIndex": 0}, "field"),
        ({"field": "name", "columnIndex": 3}, "columnIndex"),
    ],
)
def test_an_unknown_field_or_column_is_refused(organizer_client, match, expected_field):
    path = start_import(organizer_client, PARTICIPANTS)

    response = organizer_client.patch(f"{path}/columns", json=match)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_a_file_without_a_required_column_cannot_be_confirmed(organizer_client):
    path = start_import(organizer_client, "Name,Contact\nAda,ada@example.org")

    response = organizer_client.post(f"{path}/confirmation")

    assert organizer_client.get(path).json["preview"]["missingFields"] == ["email"]
    assert get_error(response) == (409, "import_not_ready")


def test_confirming_twice_imports_once(organizer_client):
    path = start_import(organizer_client, PARTICIPANTS)
    first_job = confirm_import(organizer_client, path)

    assert confirm_import(organizer_client, path) == first_job


def test_concurrent_imports_of_one_programme_add_it_once(event, organizer_client):
    paths = [start_import(organizer_client, PROGRAMME, "programme") for _ in range(6)]

    run_concurrently(lambda path=path: confirm_import(organizer_client, path) for path in paths)

    assert (count_rows(Session), count_rows(User, name="Ada")) == (1, 1)


def test_the_file_and_its_preview_are_erased_by_the_import(organizer_client):
    confirm_import(organizer_client, start_import(organizer_client, PARTICIPANTS))

    stored = db.session.execute(select(ImportJob.status, ImportJob.content, ImportJob.preview))
    assert stored.one() == ("done", None, None)
    assert count_rows(ImportPage) == 0


def test_a_discarded_import_is_deleted(organizer_client):
    organizer_client.delete(start_import(organizer_client, PARTICIPANTS))

    assert count_rows(ImportJob) == count_rows(ImportPage) == 0


def test_an_account_deletion_deletes_unfinished_imports(organizer_client, user):
    start_import(organizer_client, f"Name,Email\n{user.name},{user.email}")

    user_deleting.send(user)

    assert count_rows(ImportJob) == count_rows(ImportPage) == 0


def test_an_abandoned_import_expires_after_an_hour(organizer_client, clock):
    old_path = start_import(organizer_client, PARTICIPANTS)
    clock.advance(minutes=60)
    new_path = start_import(organizer_client, PARTICIPANTS)

    delete_expired_import_jobs()

    assert get_error(organizer_client.get(old_path)) == (404, "import_expired")
    assert organizer_client.get(new_path).status_code == 200


def test_a_refused_file_fails_the_job_with_its_cause(organizer_client):
    job = organizer_client.get(start_import(organizer_client, "Name,Email\n")).json

    assert (job["status"], job["error"]["code"]) == ("failed", "import_empty")


def test_a_file_over_the_size_limit_is_refused_at_upload(organizer_client):
    response = upload_file(organizer_client, "x" * (MAX_UPLOAD_BYTES + 1))

    assert get_error(response) == (413, "file_too_large")


def test_a_failure_while_writing_leaves_nothing_behind(event, organizer_client, monkeypatch):
    path = start_import(organizer_client, PROGRAMME, "programme")
    monkeypatch.setattr("health_summit.imports.programme.plan.create_session", None)

    job = confirm_import(organizer_client, path)

    assert (job["status"], count_rows(User, name="Ada")) == ("failed", 0)


def test_a_seat_loss_that_the_preview_lacked_needs_a_new_confirmation(
    event, organizer_client, client
):
    yoga = WorkshopFactory(title="Yoga")
    cooking = WorkshopFactory(start=get_event_time("14:00"))
    path = start_import(organizer_client, PROGRAMME, "programme")
    for workshop in (yoga, cooking):
        client.post(f"/sessions/{workshop.id}/reservation")

    job = confirm_import(organizer_client, path)

    assert (job["status"], job["preview"]["lostSeatCount"]) == ("ready", 1)
    assert reload_row(yoga).reserved_count == 1
    assert confirm_import(organizer_client, path)["status"] == "done"
