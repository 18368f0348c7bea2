"""The people who joined networking, cached in each process until a profile changes."""

import json
from dataclasses import dataclass
from datetime import datetime
from threading import Lock
from typing import Any
from uuid import UUID

from sqlalchemy import Text, cast, func, select, true

from health_summit.accounts.models import IS_ACTIVE_USER, User
from health_summit.core.json_lists import build_json_item
from health_summit.core.shared_lists import SharedList, get_list_version
from health_summit.extensions import db
from health_summit.media.urls import select_media_url
from health_summit.networking.matching import Matcher, Participant
from health_summit.networking.schemas import DirectoryEntrySchema

LISTED_USERS = (
    select(User, select_media_url(User.photo_id).label("photo_url"))
    .where(IS_ACTIVE_USER, User.networking_opt_in, User.onboarded_at.is_not(None))
    .subquery()
)
ENTRY = build_json_item(LISTED_USERS, DirectoryEntrySchema())
DIRECTORY_QUERY = (
    select(cast(func.to_json(ENTRY.table_valued()), Text), LISTED_USERS.c.created_at)
    .select_from(LISTED_USERS.join(ENTRY, true()))
    .order_by(LISTED_USERS.c.name, LISTED_USERS.c.id)
)

# A person in the JSON form of `DirectoryEntrySchema`.
Entry = dict[str, Any]


@dataclass(frozen=True)
class Directory:
    # By user id, in name order.
    entries: dict[str, Entry]
    matcher: Matcher


class DirectoryCache:
    """Reloads the directory after a change, and parses only the entries that differ."""

    def __init__(self) -> None:
        self.lock = Lock()
        self.version: UUID | None = None
        self.directory = Directory({}, Matcher([]))
        self.people_by_json: dict[str, tuple[Entry, Participant]] = {}

    def get_directory(self) -> Directory:
        version = get_list_version(SharedList.DIRECTORY)
        with self.lock:
            if version != self.version:
                self.directory = self.load_directory()
                self.version = version
            return self.directory

    def load_directory(self) -> Directory:
        self.people_by_json = {
            entry_json: self.people_by_json.get(entry_json) or parse_person(entry_json, created_at)
            for entry_json, created_at in db.session.execute(DIRECTORY_QUERY).all()
        }
        people = self.people_by_json.values()
        return Directory(
            {participant.id: entry for entry, participant in people},
            Matcher(participant for _entry, participant in people),
        )


directory_cache = DirectoryCache()


def parse_person(entry_json: str, created_at: datetime) -> tuple[Entry, Participant]:
    entry = json.loads(entry_json)
    return entry, Participant(
        entry["id"], entry["role"], entry["offerCategoryIds"], entry["seekCategoryIds"], created_at
    )


def is_listed(user: User) -> bool:
    """Whether `LISTED_USERS` contains `user`."""
    return user.is_active and user.networking_opt_in and user.onboarded_at is not None
