from functools import partial

import pytest
from sqlalchemy import select

from health_summit.accounts.models import DeletedEmail, RetiredBadgeCode, Role, User
from health_summit.core.hashing import compute_keyed_hash
from health_summit.core.jobs import Job, job_publisher
from health_summit.core.mail import send_mail_after_commit
from health_summit.core.transaction import open_transaction
from health_summit.extensions import db
from health_summit.media.models import Media
from health_summit.notifications.models import Notification, NotificationSettings
from health_summit.programme.models import ScheduleItem
from health_summit.share_graphics.models import ShareGraphic
from tests.notifications.factories import create_notification, list_inbox
from tests.share_graphics.factories import upload_graphic
from tests.support.clients import ApiClient, get_error
from tests.support.database import count_rows, reload_row, run_concurrently
from tests.support.factories import ExhibitorFactory, SessionFactory, UserFactory

pytestmark = pytest.mark.usefixtures("event")


def test_tokens_of_all_phones_are_revoked(client, user):
    second_client = ApiClient(user)

    assert client.delete("/me").status_code == 204

    assert get_error(client.get("/me")) == (401, "invalid_token")
    assert get_error(second_client.get("/me")) == (401, "invalid_token")


def test_open_socket_is_disconnected(client):
    socket = client.connect_socket()

    client.delete("/me")

    assert not socket.is_connected()


def test_address_can_no_longer_sign_in(client, user, anonymous_client):
    client.delete("/me")

    response = anonymous_client.post("/auth/request", json={"email": user.email})

    assert get_error(response) == (403, "not_registered")


def test_address_is_recorded_as_a_hash(client, user):
    client.delete("/me")

    assert count_rows(DeletedEmail, email_hash=compute_keyed_hash(user.email)) == 1


def test_user_leaves_the_cached_directory(client):
    leaving_client = ApiClient(UserFactory(networking_opt_in=True))
    assert len(client.get("/directory").json) == 1

    leaving_client.delete("/me")

    assert client.get("/directory").json == []


def test_speaker_leaves_the_cached_programme(client):
    speaker = UserFactory(role="speaker")
    SessionFactory(speakers=[speaker])
    assert client.get("/sessions").json[0]["speakerIds"] == [str(speaker.id)]

    ApiClient(speaker).delete("/me")

    assert client.get("/sessions").json[0]["speakerIds"] == []


def test_staff_member_leaves_the_cached_stand(client):
    staff = UserFactory(role="exhibitor", exhibitor_id=ExhibitorFactory().id)
    assert str(staff.id) in client.get("/exhibitors").text

    ApiClient(staff).delete("/me")

    assert str(staff.id) not in client.get("/exhibitors").text
    assert reload_row(staff).exhibitor_id is None


def test_owned_rows_are_deleted(client, user):
    upload_graphic(client)
    client.put(f"/me/schedule/{SessionFactory().id}")
    client.patch("/me/notification-settings", json={"messages": False})
    db.session.add(RetiredBadgeCode(code="ABCDEFGHJK", user_id=user.id))
    create_notification([user])
    models = [
        Media,
        ShareGraphic,
        ScheduleItem,
        NotificationSettings,
        RetiredBadgeCode,
        Notification,
    ]
    assert all(map(count_rows, models))

    client.delete("/me")

    assert [model for model in models if count_rows(model)] == []


def test_only_notifications_that_name_the_user_leave_other_inboxes(client, user):
    other_client = ApiClient(UserFactory())
    create_notification([other_client.user], title=user.name, actor_id=user.id)
    create_notification([other_client.user], title="Unrelated")

    client.delete("/me")

    assert list_inbox(other_client, "title") == ["Unrelated"]


def test_last_organizer_is_refused(organizer_client):
    response = organizer_client.delete("/me")

    assert get_error(response) == (409, "last_organizer")
    assert organizer_client.get("/me").status_code == 200


def test_one_of_two_concurrently_deleted_organizers_remains(organizer_client):
    clients = [organizer_client, ApiClient(UserFactory(role="organizer"))]

    responses = run_concurrently(partial(client.delete, "/me") for client in clients)

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert count_rows(User, role=Role.ORGANIZER) == 1


def test_only_the_users_queued_mail_is_discarded(client, user, monkeypatch):
    monkeypatch.setattr(job_publisher, "publish_job", lambda _job_id: None)
    with open_transaction():
        for recipient in (user.email, "other@example.org"):
            send_mail_after_commit(recipient, "Subject", "Body")

    client.delete("/me")

    assert db.session.scalars(select(Job.arguments_json)).all() == [
        '["other@example.org", "Subject", "Body"]'
    ]
