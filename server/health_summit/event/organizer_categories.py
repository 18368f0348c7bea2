"""Edits the categories."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, text, update

from health_summit.accounts.models import User
from health_summit.core.queries import get_or_raise
from health_summit.core.shared_lists import SharedList, invalidate_list
from health_summit.errors import ConflictError
from health_summit.event.models import Category
from health_summit.event.organizer_schemas import MAX_CATEGORY_COUNT
from health_summit.event.service import list_categories
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.realtime.emit import emit_after_commit, get_user_room


def lock_categories() -> Sequence[Category]:
    """Block other writers until the transaction ends, and return the categories in order."""
    db.session.execute(text("LOCK TABLE categories IN SHARE ROW EXCLUSIVE MODE"))
    invalidate_list(SharedList.CATEGORIES)
    return list_categories()


def create_category(category_id: UUID, name: str) -> Category:
    """Append the category `category_id`, or rename it if an earlier request created it."""
    categories = lock_categories()
    if any(category.id == category_id for category in categories):
        return rename_category(category_id, name)
    if len(categories) >= MAX_CATEGORY_COUNT:
        raise ConflictError(
            "too_many_categories",
            f"At most {MAX_CATEGORY_COUNT} categories can exist.",
            details={"maxCount": MAX_CATEGORY_COUNT},
        )
    require_unused_name(name, categories)
    order = categories[-1].order + 1 if categories else 0
    category = Category(id=category_id, name=name, order=order)
    db.session.add(category)
    db.session.flush()
    return category


def rename_category(category_id: UUID, name: str) -> Category:
    require_unused_name(name, [other for other in lock_categories() if other.id != category_id])
    category = get_or_raise(Category, category_id)
    category.name = name
    return category


def require_unused_name(name: str, categories: Sequence[Category]) -> None:
    if any(category.name.casefold() == name.casefold() for category in categories):
        raise ConflictError(
            "category_exists",
            "A category with this name exists.",
            fields={"name": ["Already in use."]},
        )


def reorder_categories(category_ids: Sequence[UUID]) -> Sequence[Category]:
    indexes = {category_id: index for index, category_id in enumerate(category_ids)}
    categories = sorted(
        lock_categories(), key=lambda category: indexes.get(category.id, len(category_ids))
    )
    for index, category in enumerate(categories):
        category.order = index
    return categories


def delete_category(category_id: UUID) -> None:
    lock_categories()
    db.session.delete(get_or_raise(Category, category_id))
    changed_ids: set[UUID] = set()
    for column in (User.offer_category_ids, User.seek_category_ids):
        changed_ids.update(
            db.session.scalars(
                update(User)
                .where(func.array_position(column, category_id).is_not(None))
                .values({column: func.array_remove(column, category_id)})
                .returning(User.id)
            )
        )
    db.session.execute(
        update(Exhibitor).values(
            category_ids=func.array_remove(Exhibitor.category_ids, category_id)
        )
    )
    emit_after_commit("account:changed", {}, *map(get_user_room, changed_ids))
    invalidate_list(SharedList.DIRECTORY)
    invalidate_list(SharedList.EXHIBITORS)
