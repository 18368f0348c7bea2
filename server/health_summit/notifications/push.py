"""The interface for a push vendor, which can reach a closed app. None is installed by default."""

from collections.abc import Mapping, Sequence
from typing import Any, Protocol
from uuid import UUID

from flask import current_app
from sqlalchemy import exists, select, update

from health_summit.accounts.models import AccessToken, User
from health_summit.core.jobs import enqueue_after_commit
from health_summit.extensions import celery, db
from health_summit.notifications.models import NotificationKind, NotificationSettings
from health_summit.notifications.settings import build_enabled_condition

PUSH_GATEWAY_EXTENSION = "push_gateway"


class PushGateway(Protocol):
    """Installed as `app.extensions[PUSH_GATEWAY_EXTENSION]`, in the web and worker processes."""

    def send_notification(self, push_tokens: Sequence[str], payload: Mapping[str, Any]) -> None:
        """Deliver `payload`, a serialized `NotificationSchema`, with its `id` as collapse key."""


def register_push_token(user: User, push_token: str) -> None:
    """Assign `push_token` to `user`, and remove it from the phone's previous user."""
    if user.push_token != push_token:
        db.session.execute(update(User).filter_by(push_token=push_token).values(push_token=None))
        user.push_token = push_token


def push_after_commit(payload: Mapping[str, Any], user_ids: Sequence[UUID]) -> None:
    if user_ids and PUSH_GATEWAY_EXTENSION in current_app.extensions:
        enqueue_after_commit(deliver_push, payload, user_ids)


@celery.task
def deliver_push(payload: Mapping[str, Any], user_ids: Sequence[UUID]) -> None:
    is_signed_in = exists().where(AccessToken.user_id == User.id)
    query = select(User.push_token).where(User.id.in_(user_ids), is_signed_in)
    if payload["kind"] == NotificationKind.MEETING:
        query = query.where(build_enabled_condition(NotificationSettings.meeting_updates))
    if push_tokens := [token for token in db.session.scalars(query) if token]:
        gateway: PushGateway = current_app.extensions[PUSH_GATEWAY_EXTENSION]
        gateway.send_notification(push_tokens, payload)
