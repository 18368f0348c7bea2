"""The people who joined networking, cached in each process until a profile changes."""

from dataclasses import dataclass
from functools import lru_cache
from threading import Lock
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, cast, select

from health_summit.accounts.models import IS_ACTIVE_USER, User
from health_summit.core.shared_lists import SharedList, get_list_version
from health_summit.extensions import db
from health_summit.media.urls import build_media_url
from health_summit.networking.matching import Matcher, Participant

# Ids are read as text: building and formatting UUID objects would dominate the load time.
DIRECTORY_QUERY = (
    select(
        cast(User.id, Text).label("id"),
        User.name,
        User.title,
        User.company,
        User.photo_id,
        cast(User.role, Text).label("role"),
        cast(User.offer_category_ids, ARRAY(Text)).label("offer_ids"),
        cast(User.seek_category_ids, ARRAY(Text)).label("seek_ids"),
        User.created_at,
    )
    .where(IS_ACTIVE_USER, User.networking_opt_in, User.onboarded_at.is_not(None))
    .order_by(User.name, User.id)
)

load_lock = Lock()


@dataclass(frozen=True)
class Directory:
    # By user id, in name order, and already in the JSON form of `DirectoryEntrySchema`.
    entries: dict[str, dict[str, Any]]
    matcher: Matcher


def is_listed(user: User) -> bool:
    """Whether `DIRECTORY_QUERY` selects `user`."""
    return user.is_active and user.networking_opt_in and user.onboarded_at is not None


def get_directory() -> Directory:
    version = get_list_version(SharedList.DIRECTORY)
    with load_lock:
        return load_directory(version)


@lru_cache(maxsize=1)
def load_directory(_version: UUID) -> Directory:
    """Read the directory. `_version` is only the cache key."""
    entries = {}
    candidates = []
    for row in db.session.execute(DIRECTORY_QUERY):
        user_id, name, title, company, photo_id, role, offer_ids, seek_ids, created_at = row
        entries[user_id] = {
            "id": user_id,
            "name": name,
            "title": title,
            "company": company,
            "photoUrl": build_media_url(photo_id),
            "role": role,
            "offerCategoryIds": offer_ids,
            "seekCategoryIds": seek_ids,
        }
        candidates.append(Participant(user_id, role, offer_ids, seek_ids, created_at))
    return Directory(entries, Matcher(candidates))
