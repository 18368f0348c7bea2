from functools import partial
from uuid import uuid4

import pytest

from health_summit.notifications import announcements
from health_summit.notifications.models import Notification
from tests.notifications.factories import list_inbox, send_announcement
from tests.support.clients import ApiClient, get_error
from tests.support.database import count_rows, run_concurrently
from tests.support.factories import UserFactory


def test_announcement_to_everyone_is_emitted_as_its_inbox_entry(organizer_client, client):
    socket = client.connect_socket()

    send_announcement(organizer_client, title="Welcome")

    assert list_inbox(client, "title") == ["Welcome"]
    assert socket.get_payloads("notification:new") == client.get("/me/notifications").json


def test_announcement_to_a_role_reaches_only_that_role(organizer_client, client, outbox):
    speaker_client = ApiClient(UserFactory(role="speaker"))
    sockets = [speaker_client.connect_socket(), client.connect_socket()]

    send_announcement(organizer_client, title="Sound check", role="speaker", sendEmail=True)

    assert list_inbox(speaker_client, "title") == ["Sound check"]
    assert list_inbox(client, "title") == []
    assert [len(socket.get_payloads("notification:new")) for socket in sockets] == [1, 0]
    assert [message.recipients for message in outbox] == [[speaker_client.user.email]]


def test_later_registration_sees_earlier_announcements(organizer_client):
    send_announcement(organizer_client, title="Wi-Fi password")

    assert list_inbox(ApiClient(UserFactory()), "title") == ["Wi-Fi password"]


def test_read_state_is_per_user(organizer_client, client):
    announcement_id = send_announcement(organizer_client).json["id"]

    client.post("/me/notifications/read", json={"ids": [announcement_id]})

    assert list_inbox(client, "isRead") == [True]
    assert list_inbox(organizer_client, "isRead") == [False]


def test_audiences_count_only_reachable_users(organizer_client, clock):
    UserFactory.create_batch(2)
    UserFactory(suspended_at=clock.now)
    UserFactory(role="speaker", email=None)

    audiences = organizer_client.get("/organizer/announcements/audiences").json

    counts = {audience["role"]: audience["recipientCount"] for audience in audiences}
    assert counts == {None: 3, "attendee": 2, "speaker": 0, "exhibitor": 0, "organizer": 1}


def test_history_lists_newest_first_with_recipient_counts(organizer_client):
    UserFactory.create_batch(2)
    send_announcement(organizer_client)
    send_announcement(organizer_client, role="attendee", sendEmail=True)

    history = organizer_client.get("/organizer/announcements").json

    assert [(entry["role"], entry["recipientCount"], entry["sendEmail"]) for entry in history] == [
        ("attendee", 2, True),
        (None, 3, False),
    ]


def test_no_mail_is_sent_by_default(organizer_client, outbox):
    send_announcement(organizer_client)

    assert outbox == []


def test_mail_reaches_each_recipient_once_across_batches(organizer_client, outbox, monkeypatch):
    monkeypatch.setattr(announcements, "MAIL_BATCH_SIZE", 2)
    users = [organizer_client.user, *UserFactory.create_batch(4)]

    send_announcement(organizer_client, sendEmail=True)

    expected_recipients = sorted([user.email] for user in users)
    assert sorted(message.recipients for message in outbox) == expected_recipients


def test_concurrent_retries_are_sent_once(organizer_client, outbox):
    send_draft = partial(send_announcement, organizer_client, id=str(uuid4()), sendEmail=True)

    responses = run_concurrently([send_draft] * 4)

    assert {response.status_code for response in responses} == {201}
    assert (count_rows(Notification), len(outbox)) == (1, 1)


def test_reused_id_with_other_content_is_refused(organizer_client):
    announcement_id = send_announcement(organizer_client).json["id"]

    response = send_announcement(organizer_client, id=announcement_id, title="Edited")

    assert get_error(response) == (409, "announcement_already_sent")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("title", " "), ("body", "x" * 1001), ("role", "guest"), ("id", "reminder:1:2")],
)
def test_invalid_draft_is_refused(organizer_client, field_name, value):
    response = send_announcement(organizer_client, **{field_name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field_name])
