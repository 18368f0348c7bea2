"""Assigns people to an exhibitor's team."""

from uuid import UUID

from sqlalchemy import or_, select

from health_summit.accounts.models import Role, User
from health_summit.accounts.service import invalidate_profile_lists
from health_summit.errors import ConflictError, InvalidInputError
from health_summit.expo.models import Exhibitor
from health_summit.extensions import db
from health_summit.realtime.emit import emit_after_commit, get_user_room


def replace_staff(exhibitor: Exhibitor, staff_ids: set[UUID]) -> None:
    """Make `staff_ids` the team. Suspended members, whom no list shows, stay in it."""
    users = db.session.scalars(
        select(User)
        .where(or_(User.id.in_(staff_ids), User.exhibitor_id == exhibitor.id))
        .where(User.deleted_at.is_(None))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    if unknown_ids := staff_ids - {user.id for user in users}:
        raise InvalidInputError({"staffIds": [f"Unknown user id {min(unknown_ids)}."]})

    for user in users:
        if user.exhibitor_id is None:
            assign_exhibitor(user, exhibitor.id)
        elif user.exhibitor_id != exhibitor.id:
            raise ConflictError(
                "staff_of_other_exhibitor",
                f"User {user.id} is staff of exhibitor {user.exhibitor_id}.",
                details={"name": user.name},
            )
        elif user.id not in staff_ids and user.is_active:
            assign_exhibitor(user, None)
    db.session.expire(exhibitor, ["staff"])


def assign_exhibitor(user: User, exhibitor_id: UUID | None) -> None:
    """Set the stand of `user`. Speakers and organizers keep their role."""
    user.exhibitor_id = exhibitor_id
    if user.role in (Role.ATTENDEE, Role.EXHIBITOR):
        user.role = Role.EXHIBITOR if exhibitor_id else Role.ATTENDEE
    invalidate_profile_lists(user)
    emit_after_commit("account:changed", {}, get_user_room(user.id))
