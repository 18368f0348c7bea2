"""Caches the lists that are equal for every user, as gzip bytes keyed by a version."""

import gzip
import json
import random
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import partial
from threading import Lock
from uuid import UUID, uuid4

from flask import Response, request
from sqlalchemy import ColumnElement, Text, Uuid, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert
from sqlalchemy.orm import Mapped, mapped_column

from health_summit.core.compression import compress_bytes
from health_summit.core.models import Base
from health_summit.core.queries import execute_statement
from health_summit.core.transaction import commit_transaction, run_before_commit
from health_summit.extensions import db
from health_summit.realtime.emit import GENERAL_ROOM, emit_after_commit

VERSION_SHARD_COUNT = 16


class SharedList(StrEnum):
    """Each value is also the app's query key for the list."""

    EVENT = "event"
    CATEGORIES = "categories"
    SESSIONS = "sessions"
    EXHIBITORS = "exhibitors"
    DIRECTORY = "directory"


class ListVersion(Base):
    """One shard of a list's version. Concurrent changes of a list rarely lock the same shard."""

    __tablename__ = "list_versions"

    name: Mapped[SharedList] = mapped_column(primary_key=True)
    shard: Mapped[int] = mapped_column(primary_key=True)
    version: Mapped[UUID]


@dataclass(frozen=True)
class CachedBody:
    version: UUID
    gzip_bytes: bytes


SHARD_VERSIONS = func.array_agg(aggregate_order_by(ListVersion.version, ListVersion.shard))
VERSION = cast(func.md5(cast(SHARD_VERSIONS, Text)), Uuid)
VERSION_QUERY = select(VERSION).where(ListVersion.name == bindparam("name"))
UPSERT_VERSION = insert(ListVersion).on_conflict_do_update(
    index_elements=[ListVersion.name, ListVersion.shard],
    set_={"version": insert(ListVersion).excluded.version},
)

cached_bodies: dict[SharedList, CachedBody] = {}
rebuild_locks: defaultdict[SharedList, Lock] = defaultdict(Lock)


def select_list_version(name: SharedList) -> ColumnElement[UUID]:
    """Return the version of list `name` as a subquery. It is null before the list's first use."""
    return select(VERSION).where(ListVersion.name == name).scalar_subquery()


def get_list_version(name: SharedList) -> UUID:
    """Return the current version of list `name`, which changes with every invalidation."""
    version: UUID | None = db.session.scalar(VERSION_QUERY, {"name": name})
    if version is None:
        replace_list_version(name)
        return get_list_version(name)
    return version


def replace_list_version(name: SharedList) -> None:
    shard = random.randrange(VERSION_SHARD_COUNT)
    execute_statement(UPSERT_VERSION, name=name, shard=shard, version=uuid4())


def invalidate_list(name: SharedList) -> None:
    """Mark list `name` as changed by the current transaction."""
    # Deferred, so that version rows are locked briefly and in one order.
    run_before_commit(f"list:{name}", partial(publish_list_change, name))


def publish_list_change(name: SharedList) -> None:
    replace_list_version(name)
    # The directory changes with every profile, too often to announce to every client.
    if name is not SharedList.DIRECTORY:
        emit_after_commit("list:changed", {"name": name}, GENERAL_ROOM)


def get_cached_body(name: SharedList, version: UUID, serialize: Callable[[], object]) -> CachedBody:
    """Return list `name` at `version` or later. `serialize` runs only after a change."""
    body = cached_bodies.get(name)
    if body and body.version == version:
        return body
    # The holder of the lock needs a connection, so no request may hold one while it waits.
    commit_transaction()
    with rebuild_locks[name]:
        version = get_list_version(name)
        body = cached_bodies.get(name)
        if body is None or body.version != version:
            json_bytes = json.dumps(serialize(), separators=(",", ":")).encode()
            body = cached_bodies[name] = CachedBody(version, compress_bytes(json_bytes, level=5))
    return body


def build_list_response(
    name: SharedList, serialize: Callable[[], object], prefetched_version: UUID | None = None
) -> Response:
    """Return list `name`, or 304 if the request's ETag is current."""
    version = prefetched_version or get_list_version(name)
    response = Response(mimetype="application/json")
    if request.if_none_match.contains_weak(version.hex):
        response.status_code = 304
    else:
        body = get_cached_body(name, version, serialize)
        version = body.version
        if request.accept_encodings["gzip"]:
            response.content_encoding = "gzip"
            response.set_data(body.gzip_bytes)
        else:
            response.set_data(gzip.decompress(body.gzip_bytes))
    response.set_etag(version.hex, weak=True)
    response.headers["Cache-Control"] = "private, no-cache"
    response.headers["Vary"] = "Accept-Encoding"
    return response
