"""Profiles."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from health_summit.accounts.models import User
from health_summit.accounts.signals import email_sharing_changed
from health_summit.core.clock import get_now
from health_summit.core.shared_lists import SharedList, invalidate_list
from health_summit.errors import NotFoundError
from health_summit.event.service import require_categories
from health_summit.extensions import db
from health_summit.media.service import delete_media, get_uploaded_media_id
from health_summit.programme.models import SessionSpeaker

IS_SPEAKER_QUERY = select(exists().where(SessionSpeaker.user_id == bindparam("user_id")))


def get_user(user_id: UUID) -> User:
    """Return the user with `user_id`. A deleted user raises `NotFoundError`."""
    user = db.session.get(User, user_id)
    if user is None or user.deleted_at:
        raise NotFoundError("User")
    return user


def update_profile(user: User, changes: Mapping[str, Any]) -> User:
    """Apply `changes`, as loaded by `ProfileUpdateSchema`, to the profile of `user`."""
    require_categories(changes.get("offer_category_ids", []), "offerCategoryIds")
    require_categories(changes.get("seek_category_ids", []), "seekCategoryIds")
    was_email_shared = user.share_email_with_exhibitors
    for name, value in changes.items():
        if name == "photo_url":
            replace_photo(user, value)
        else:
            setattr(user, name, value)
    if user.share_email_with_exhibitors != was_email_shared:
        email_sharing_changed.send(user)
    invalidate_profile_lists(user)
    return user


def complete_onboarding(user: User, profile: Mapping[str, Any]) -> User:
    user.onboarded_at = user.onboarded_at or get_now()
    return update_profile(user, profile)


def replace_photo(user: User, photo_url: str | None) -> None:
    if photo_url == user.photo_url:
        return
    previous_photo_id = user.photo_id
    user.photo_id = get_uploaded_media_id(photo_url, user.id, "photoUrl") if photo_url else None
    if previous_photo_id:
        delete_media(previous_photo_id)


def invalidate_profile_lists(user: User) -> None:
    """Invalidate each shared list that shows `user`. Call it after any change to the row."""
    invalidate_list(SharedList.DIRECTORY)
    if user.exhibitor_id:
        invalidate_list(SharedList.EXHIBITORS)
    if is_session_speaker(user):
        invalidate_list(SharedList.SESSIONS)


def is_session_speaker(user: User) -> bool:
    return bool(db.session.scalar(IS_SPEAKER_QUERY, {"user_id": user.id}))
