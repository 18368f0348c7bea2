from uuid import uuid4

from health_summit.core.transaction import open_transaction
from health_summit.notifications.models import NotificationKind
from health_summit.notifications.service import notify_users


def create_notification(users, kind=NotificationKind.SEAT, title="Title", **options):
    with open_transaction():
        notify_users(users, kind, title, "Body", **options)


def send_announcement(client, **overrides):
    draft = {"id": str(uuid4()), "title": "Lunch is ready", "body": "On the terrace."}
    return client.post("/organizer/announcements", json=draft | overrides)


def list_inbox(client, field_name):
    """Return the value of `field_name` for each entry in the inbox of `client`."""
    return [entry[field_name] for entry in client.get("/me/notifications").json]
