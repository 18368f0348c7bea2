from collections.abc import Sequence
from typing import Any

from flask_smorest import Blueprint

from health_summit.accounts.access import get_current_user
from health_summit.notifications import announcements, inbox, push, settings
from health_summit.notifications.models import Notification, NotificationSettings
from health_summit.notifications.schemas import (
    AnnouncementAudienceSchema,
    AnnouncementDraftSchema,
    AnnouncementSchema,
    NotificationIdsSchema,
    NotificationSchema,
    NotificationSettingsSchema,
    NotificationSettingsUpdateSchema,
    PushRegistrationSchema,
)

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/me/notifications")
@blueprint.response(200, NotificationSchema(many=True))
def list_notifications() -> Sequence[object]:
    """List the 200 newest inbox entries, newest first."""
    return inbox.list_notifications(get_current_user())


@blueprint.post("/me/notifications/read")
@blueprint.arguments(NotificationIdsSchema)
@blueprint.response(204)
def mark_notifications_read(body: dict[str, list[str]]) -> None:
    """Mark inbox entries as read. Idempotent."""
    inbox.mark_notifications_read(get_current_user(), body["ids"])


@blueprint.get("/me/notification-settings")
@blueprint.response(200, NotificationSettingsSchema)
def get_notification_settings() -> NotificationSettings:
    """Return the current user's notification settings."""
    return settings.get_settings(get_current_user())


@blueprint.patch("/me/notification-settings")
@blueprint.arguments(NotificationSettingsUpdateSchema)
@blueprint.response(200, NotificationSettingsSchema)
def update_notification_settings(changes: dict[str, bool]) -> NotificationSettings:
    """Change the given settings."""
    return settings.update_settings(get_current_user(), changes)


@blueprint.put("/me/push-token")
@blueprint.arguments(PushRegistrationSchema)
@blueprint.response(204)
def register_push_token(body: dict[str, str]) -> None:
    """Store the token that a push vendor issued to this phone."""
    push.register_push_token(get_current_user(), body["push_token"])


@blueprint.get("/organizer/announcements")
@blueprint.response(200, AnnouncementSchema(many=True))
def list_announcements() -> Sequence[Notification]:
    """List the 200 newest announcements, newest first."""
    return announcements.list_announcements()


@blueprint.get("/organizer/announcements/audiences")
@blueprint.response(200, AnnouncementAudienceSchema(many=True))
def list_announcement_audiences() -> list[dict[str, object]]:
    """Count the recipients of an announcement to everyone, and to each role."""
    counts = announcements.count_recipients()
    return [{"role": role, "recipient_count": count} for role, count in counts.items()]


@blueprint.post("/organizer/announcements")
@blueprint.arguments(AnnouncementDraftSchema)
@blueprint.response(201, AnnouncementSchema)
def send_announcement(draft: dict[str, Any]) -> Notification:
    """Send an announcement to one role, or to everyone if `role` is null. Idempotent by `id`."""
    return announcements.send_announcement(draft)
