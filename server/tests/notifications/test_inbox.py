import pytest

from health_summit.core.transaction import open_transaction
from health_summit.notifications.models import NotificationKind
from health_summit.notifications.schemas import MAX_INBOX_SIZE
from health_summit.notifications.service import notify_users
from tests.notifications.factories import create_notification, list_inbox
from tests.support.clients import ApiClient
from tests.support.database import record_queries
from tests.support.factories import SessionFactory, UserFactory


def test_inbox_lists_only_own_notifications_newest_first(client, user):
    create_notification([user], title="First")
    create_notification([UserFactory()], title="Someone else's")
    create_notification([user], title="Second")

    assert list_inbox(client, "title") == ["Second", "First"]


def test_socket_event_equals_the_inbox_entry(client, user):
    socket = client.connect_socket()

    create_notification([user], session_id=SessionFactory().id)

    assert socket.get_payloads("notification:new") == client.get("/me/notifications").json


def test_socket_event_reaches_no_other_user(client):
    socket = client.connect_socket()

    create_notification([UserFactory()])

    assert socket.get_payloads("notification:new") == []


def test_mail_goes_only_to_active_users_with_an_address(user, clock, outbox):
    users = [user, UserFactory(suspended_at=clock.now), UserFactory(email=None)]

    create_notification(users, send_email=True)

    assert [message.recipients for message in outbox] == [[user.email]]


def test_notifying_many_users_takes_one_statement():
    users = UserFactory.create_batch(5)

    with record_queries() as statements, open_transaction():
        notify_users(users, NotificationKind.SEAT, "Title", "Body")

    assert len(statements) == 1


def test_marking_read_changes_only_the_given_entries(client, user):
    create_notification([user])
    create_notification([user])

    client.post("/me/notifications/read", json={"ids": list_inbox(client, "id")[:1]})

    assert list_inbox(client, "isRead") == [True, False]


def test_marking_read_leaves_other_recipients_unread(client, user):
    other_client = ApiClient(UserFactory())
    create_notification([user, other_client.user])

    client.post("/me/notifications/read", json={"ids": list_inbox(client, "id")})

    assert list_inbox(other_client, "isRead") == [False]


def test_marking_read_is_idempotent(client, user):
    create_notification([user])
    body = {"ids": [*list_inbox(client, "id"), "unknown"]}

    statuses = [client.post("/me/notifications/read", json=body).status_code for _ in range(2)]

    assert statuses == [204, 204]


@pytest.mark.parametrize("ids", [["id"] * (MAX_INBOX_SIZE + 1), "id", None])
def test_invalid_id_list_is_refused(client, ids):
    response = client.post("/me/notifications/read", json={"ids": ids})

    assert (response.status_code, list(response.json["fields"])) == (422, ["ids"])
