"""Searches and pages the participant list, ignoring case and accents."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    all_,
    case,
    func,
    literal,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from health_summit.accounts.models import Role, User
from health_summit.extensions import db

PAGE_SIZE = 50
COMBINING_MARKS = "[\u0300-\u036f]"
# Characters that Unicode does not decompose, and the ones that people type for them.
UNDECOMPOSED_CHARACTERS = "łøđðħıςʼ’"
TYPED_CHARACTERS = "loddhiσ''"
LIGATURES = {"ß": "ss", "æ": "ae", "œ": "oe"}


@dataclass(frozen=True)
class ParticipantPage:
    items: Sequence[User]
    next_cursor: UUID | None


def fold_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return an SQL expression for `text` in lower case and without accents."""
    folded = func.lower(func.normalize(text, literal_column("NFKD")))
    folded = func.regexp_replace(folded, COMBINING_MARKS, "", "g")
    folded = func.translate(folded, UNDECOMPOSED_CHARACTERS, TYPED_CHARACTERS)
    for ligature, letters in LIGATURES.items():
        folded = func.replace(folded, ligature, letters)
    # Most rows are ASCII, and skip the normalization.
    is_ascii = func.octet_length(text) == func.length(text)
    return case((is_ascii, func.lower(text, type_=Text)), else_=folded)


NAME_ORDER = (fold_text(User.name), User.id)
SEARCHED_TEXT = fold_text(func.concat_ws(" ", User.name, User.company, User.email, User.badge_code))


def build_substring_pattern(word: str) -> ColumnElement[str]:
    escaped_word = re.sub(r"[\\%_]", r"\\\g<0>", word)
    return fold_text(literal(f"%{escaped_word}%", Text))


def search_participants(search: str, role: Role | None, cursor: UUID | None) -> ParticipantPage:
    """Return the users after `cursor`, by name, who have `role` and every word of `search`."""
    query = select(User).where(User.deleted_at.is_(None)).order_by(*NAME_ORDER)
    if patterns := [build_substring_pattern(word) for word in search.split()]:
        # LIKE ALL folds each row once, however many words there are.
        query = query.where(SEARCHED_TEXT.like(all_(array(patterns))))
    if role:
        query = query.where(User.role == role)
    if cursor:
        last_user = aliased(User)
        last_key = select(fold_text(last_user.name)).where(last_user.id == cursor)
        query = query.where(
            tuple_(*NAME_ORDER) > tuple_(last_key.scalar_subquery(), literal(cursor))
        )

    users = db.session.scalars(query.limit(PAGE_SIZE + 1)).all()
    items = users[:PAGE_SIZE]
    return ParticipantPage(items, items[-1].id if len(users) > PAGE_SIZE else None)
