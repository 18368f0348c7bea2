"""Reads and writes users in bulk, for both importers."""

import json
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, case, column, func, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.selectable import TableValuedAlias

from health_summit.accounts.badge_codes import generate_badge_code
from health_summit.accounts.models import DeletedEmail, Role, User
from health_summit.core.hashing import compute_keyed_hash
from health_summit.extensions import db

PROFILE_FIELDS = ("name", "title", "company", "bio")


class UserValues(NamedTuple):
    id: UUID
    email: str | None
    name: str
    title: str = ""
    company: str = ""
    bio: str = ""
    role: Role = Role.ATTENDEE
    is_onboarded: bool = False


class DeletedEmails:
    """The addresses that no import brings back."""

    def __init__(self) -> None:
        self.hashes = set(db.session.scalars(select(DeletedEmail.email_hash)))

    def __contains__(self, email: str) -> bool:
        return bool(self.hashes) and compute_keyed_hash(email) in self.hashes


def list_users() -> list[UserValues]:
    query = select(
        *(User.id, User.email, User.name, User.title, User.company, User.bio, User.role),
        User.onboarded_at.is_not(None),
    ).where(User.deleted_at.is_(None))
    return [UserValues(*row) for row in db.session.execute(query)]


def insert_users(users: Sequence[UserValues]) -> None:
    """Insert `users` in one statement. An address that was registered meanwhile is left alone."""
    source = build_source(
        [user._asdict() | {"badge_code": generate_badge_code()} for user in users]
    )
    names = ["id", "email", *PROFILE_FIELDS, "role", "badge_code"]
    db.session.execute(
        insert(User)
        .from_select(names, select(*(source.c[name] for name in names)))
        .on_conflict_do_nothing(index_elements=[User.email])
    )


def update_users(users: Sequence[UserValues]) -> None:
    """Update `users` in one statement, whose conditions also hold against concurrent edits."""
    source = build_source([user._asdict() for user in users])

    def replace_if(condition: ColumnElement[bool], name: str) -> ColumnElement[object]:
        return case((condition, source.c[name]), else_=getattr(User, name))

    db.session.execute(
        update(User)
        .where(User.id == source.c.id, User.deleted_at.is_(None))
        .values(
            email=replace_if(User.email.is_(None), "email"),
            role=replace_if(User.role == Role.ATTENDEE, "role"),
            **{name: replace_if(User.onboarded_at.is_(None), name) for name in PROFILE_FIELDS},
        )
        .execution_options(synchronize_session=False)
    )


def build_source(records: Sequence[dict[str, object]]) -> TableValuedAlias:
    """Return `records` of user columns as a table that is sent as one parameter."""
    parameter = text("CAST(:records AS json)").bindparams(records=json.dumps(records, default=str))
    text_columns = (column(name, Text) for name in ("email", *PROFILE_FIELDS, "role", "badge_code"))
    return (
        func.json_to_recordset(parameter)
        .table_valued(column("id", Uuid), *text_columns)
        .render_derived(with_types=True)
    )
