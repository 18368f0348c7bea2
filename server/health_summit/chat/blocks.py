"""Blocks between users."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, select, union
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.models import User
from health_summit.accounts.service import get_user
from health_summit.chat.models import Block
from health_summit.core.queries import execute_statement
from health_summit.errors import ConflictError
from health_summit.extensions import db
from health_summit.realtime.emit import emit_after_commit, get_user_room

EITHER_DIRECTION_QUERY = union(
    select(Block.blocked_id).where(Block.blocker_id == bindparam("user_id")),
    select(Block.blocker_id).where(Block.blocked_id == bindparam("user_id")),
)
BLOCKED_USERS_QUERY = (
    select(User)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == bindparam("user_id"))
    .order_by(User.name, User.id)
)
INSERT_BLOCK = insert(Block).on_conflict_do_nothing()


def get_blocked_user_ids(user_id: UUID) -> set[UUID]:
    """Return the users whom `user_id` has blocked, and those who have blocked `user_id`."""
    return set(execute_statement(EITHER_DIRECTION_QUERY, user_id=user_id).scalars())


def list_blocked_users(blocker: User) -> Sequence[User]:
    return db.session.scalars(BLOCKED_USERS_QUERY, {"user_id": blocker.id}).all()


def block_user(blocker: User, blocked_id: UUID) -> None:
    if get_user(blocked_id).id == blocker.id:
        raise ConflictError("own_account", "A user cannot block their own account.")
    execute_statement(INSERT_BLOCK, blocker_id=blocker.id, blocked_id=blocked_id)
    emit_after_commit("blocks:changed", {}, get_user_room(blocker.id))


def unblock_user(blocker: User, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=blocked_id))
    emit_after_commit("blocks:changed", {}, get_user_room(blocker.id))
