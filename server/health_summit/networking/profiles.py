"""One person's business card, reduced to what the viewer may see."""

from typing import Any
from uuid import UUID

from health_summit.accounts.models import User
from health_summit.accounts.service import get_user, is_session_speaker
from health_summit.chat.permissions import find_direct_message_refusal
from health_summit.errors import NotFoundError
from health_summit.meetings.requests import find_meeting_refusal
from health_summit.meetings.service import has_shared_meeting
from health_summit.networking.directory import is_listed


def get_profile(viewer: User, user_id: UUID) -> dict[str, Any]:
    """Return the attributes of `PublicProfileSchema`, or raise `NotFoundError`.

    A person outside the directory shows only what `viewer` can already see elsewhere: on a
    session, on a stand, in a conversation or in a meeting request.
    """
    person = get_user(user_id)
    if not person.is_active:
        raise NotFoundError("User")
    message_refusal = find_direct_message_refusal(viewer, person)
    shows_categories = is_listed(person) or person.id == viewer.id
    shows_bio = shows_categories or is_session_speaker(person)
    is_visible = (
        shows_bio
        or person.exhibitor_id is not None
        or message_refusal is None
        or has_shared_meeting(viewer.id, person.id)
    )
    if not is_visible:
        raise NotFoundError("Profile", code="profile_private")
    return {
        "id": person.id,
        "name": person.name,
        "title": person.title,
        "company": person.company,
        "photo_url": person.photo_url,
        "role": person.role,
        "exhibitor_id": person.exhibitor_id,
        "bio": person.bio if shows_bio else "",
        "offer_category_ids": person.offer_category_ids if shows_categories else [],
        "seek_category_ids": person.seek_category_ids if shows_categories else [],
        "message_refusal": message_refusal,
        "meeting_refusal": find_meeting_refusal(viewer, person),
    }
