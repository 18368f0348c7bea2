from base64 import b64decode
from io import BytesIO

import pytest
from pypdf import PdfReader

from health_summit.accounts.signals import user_deleting
from health_summit.badges import tasks
from health_summit.badges.models import BadgeExport
from tests.support.clients import get_error
from tests.support.clock import DEFAULT_TIME
from tests.support.database import count_rows
from tests.support.factories import UserFactory

pytestmark = pytest.mark.usefixtures("event")


def request_export(client, **body):
    """Return the path of a new export."""
    export = client.post("/organizer/badge-exports", json=body).json
    return f"/organizer/badge-exports/{export['id']}"


def read_text(client, export_path):
    content = b64decode(client.get(f"{export_path}/file").json["base64"])
    return PdfReader(BytesIO(content)).pages[0].extract_text()


def test_export_of_one_participant(organizer_client):
    export_path = request_export(organizer_client, userId=UserFactory(name="Łucja").id)

    export = organizer_client.get(export_path).json
    assert (export["status"], export["badgeCount"]) == ("ready", 1)
    assert "Łucja" in read_text(organizer_client, export_path)


def test_export_of_all_lists_active_participants_by_name(organizer_client):
    names = {"Zoe": None, "Émile": None, "Mallory": DEFAULT_TIME, "Ada": None}
    for name, suspended_at in names.items():
        UserFactory(name=name, suspended_at=suspended_at)

    words = read_text(organizer_client, request_export(organizer_client)).split()

    assert [word for word in words if word in names] == ["Ada", "Émile", "Zoe"]


def test_failed_rendering_is_reported(organizer_client, monkeypatch):
    def raise_memory_error(*_arguments):
        raise MemoryError

    monkeypatch.setattr(tasks, "render_badges", raise_memory_error)

    export_path = request_export(organizer_client)

    assert organizer_client.get(export_path).json["status"] == "failed"
    assert get_error(organizer_client.get(f"{export_path}/file")) == (409, "badge_export_not_ready")


def test_export_expires_after_an_hour(organizer_client, clock):
    request_export(organizer_client)
    clock.advance(minutes=59)
    request_export(organizer_client)
    clock.advance(minutes=2)

    tasks.delete_expired_badge_exports()

    assert count_rows(BadgeExport) == 1


def test_account_deletion_removes_the_exports_that_name_the_user(organizer_client, user):
    for user_id in (user.id, None, organizer_client.user.id):
        request_export(organizer_client, userId=user_id)

    user_deleting.send(user)

    assert count_rows(BadgeExport) == count_rows(BadgeExport, user_id=organizer_client.user.id) == 1
