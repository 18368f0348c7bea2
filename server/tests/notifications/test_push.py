import pytest

from health_summit.notifications.models import NotificationKind
from health_summit.notifications.push import PUSH_GATEWAY_EXTENSION
from tests.notifications.factories import create_notification, send_announcement
from tests.support.clients import ApiClient
from tests.support.factories import UserFactory


class RecordingGateway:
    def __init__(self):
        self.deliveries = []

    def send_notification(self, push_tokens, payload):
        self.deliveries.append((push_tokens, payload["title"]))


@pytest.fixture
def gateway(app, client, monkeypatch):
    """Install a gateway, and register the token "phone" for `client`."""
    gateway = RecordingGateway()
    monkeypatch.setitem(app.extensions, PUSH_GATEWAY_EXTENSION, gateway)
    client.put("/me/push-token", json={"pushToken": "phone"})
    return gateway


def test_gateway_receives_the_tokens_of_the_recipients(gateway, user):
    create_notification([user, UserFactory()], title="You have a seat")

    assert gateway.deliveries == [(["phone"], "You have a seat")]


def test_gateway_receives_announcements(gateway, organizer_client):
    send_announcement(organizer_client, title="Welcome")

    assert gateway.deliveries == [(["phone"], "Welcome")]


def test_meeting_update_is_not_pushed_when_turned_off(gateway, client, user):
    client.patch("/me/notification-settings", json={"meetingUpdates": False})

    create_notification([user], NotificationKind.MEETING)

    assert gateway.deliveries == []


def test_nothing_is_pushed_after_sign_out(gateway, client, user):
    client.post("/auth/sign-out")

    create_notification([user])

    assert gateway.deliveries == []


def test_token_moves_to_the_next_user_of_the_phone(gateway, user):
    ApiClient(UserFactory()).put("/me/push-token", json={"pushToken": "phone"})

    create_notification([user])

    assert gateway.deliveries == []
