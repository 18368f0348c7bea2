"""Searches and pages the participant list, ignoring case and accents."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Text, literal, select, tuple_
from sqlalchemy.orm import aliased

from health_summit.accounts.models import Role, User
from health_summit.core.text_folding import fold_text
from health_summit.extensions import db

PAGE_SIZE = 50
NAME_ORDER = (User.folded_name, User.id)


@dataclass(frozen=True)
class ParticipantPage:
    items: Sequence[User]
    next_cursor: UUID | None


def build_substring_pattern(word: str) -> ColumnElement[str]:
    escaped_word = re.sub(r"[\\%_]", r"\\\g<0>", word)
    return fold_text(literal(f"%{escaped_word}%", Text))


def search_participants(search: str, role: Role | None, cursor: UUID | None) -> ParticipantPage:
    """Return the users after `cursor`, by name, who have `role` and every word of `search`."""
    query = select(User).where(User.deleted_at.is_(None)).order_by(*NAME_ORDER)
    for word in search.split():
        query = query.where(User.search_text.like(build_substring_pattern(word)))
    if role:
        query = query.where(User.role == role)
    if cursor:
        last_user = aliased(User)
        last_key = select(last_user.folded_name).where(last_user.id == cursor)
        query = query.where(
            tuple_(*NAME_ORDER) > tuple_(last_key.scalar_subquery(), literal(cursor))
        )

    users = db.session.scalars(query.limit(PAGE_SIZE + 1)).all()
    items = users[:PAGE_SIZE]
    return ParticipantPage(items, items[-1].id if len(users) > PAGE_SIZE else None)
