"""Registers participants and changes their registration."""

from collections.abc import Mapping
from typing import Any
from uuid import uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from health_summit.accounts.badge_codes import generate_badge_code
from health_summit.accounts.models import IS_ACTIVE_USER, DeletedEmail, RetiredBadgeCode, Role, User
from health_summit.accounts.service import get_user, invalidate_profile_lists
from health_summit.accounts.tokens import revoke_user_access
from health_summit.core.clock import get_now
from health_summit.core.hashing import compute_keyed_hash
from health_summit.core.idempotency import lock_client_id
from health_summit.errors import ConflictError
from health_summit.extensions import db
from health_summit.meetings.transitions import cancel_future_meetings
from health_summit.passkeys.service import delete_user_passkeys
from health_summit.realtime.emit import emit_after_commit, get_user_room
from health_summit.workshops import seats, waitlist


def require_other_organizer(user: User) -> None:
    """Raise the conflict `last_organizer` if `user` is the only organizer who can sign in.

    The organizers' rows stay locked, so two of them cannot remove each other concurrently.
    """
    organizer_ids = db.session.scalars(
        select(User.id)
        .where(User.role == Role.ORGANIZER, User.email.is_not(None), IS_ACTIVE_USER)
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    if organizer_ids == [user.id]:
        raise ConflictError("last_organizer", f"User {user.id} is the last organizer.")


def create_participant(values: Mapping[str, Any]) -> User:
    """Register a participant from `values`, as loaded by `ParticipantCreationSchema`.

    If a participant has the `id` in `values`, their registration is replaced instead.
    """
    changes = {"email": None, "title": "", "company": "", "role": Role.ATTENDEE, **values}
    user_id = changes.pop("id", None) or uuid4()
    if not lock_client_id(User, user_id):
        db.session.add(User(id=user_id, name=values["name"]))
        db.session.flush()
    return update_participant(get_user(user_id), changes)


def update_participant(user: User, changes: Mapping[str, Any]) -> User:
    """Apply `changes`, as loaded by `ParticipantUpdateSchema`, to `user`."""
    if changes.get("role", user.role) is not user.role:
        change_role(user, changes["role"])
    if changes.get("email", user.email) != user.email:
        change_email(user, changes["email"])
    for name in changes.keys() - {"role", "email"}:
        setattr(user, name, changes[name])
    publish_account_change(user)
    return user


def change_role(user: User, role: Role) -> None:
    require_other_organizer(user)
    if (user.role, role) == (Role.EXHIBITOR, Role.ATTENDEE):
        # Access to leads follows `exhibitor_id`, not the role.
        invalidate_profile_lists(user)
        user.exhibitor_id = None
    user.role = role


def change_email(user: User, email: str | None) -> None:
    """Give `user` the address `email`, and revoke whatever the previous address obtained."""
    if email is None:
        require_other_organizer(user)
    if user.email:
        # Otherwise the next import of the same list would register the person a second time.
        db.session.merge(DeletedEmail(email_hash=compute_keyed_hash(user.email)))
    try:
        db.session.execute(update(User).where(User.id == user.id).values(email=email))
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ConflictError(
            "email_taken",
            "Another participant has this e-mail address.",
            fields={"email": ["Already registered."]},
        ) from None
    if email:
        db.session.execute(delete(DeletedEmail).filter_by(email_hash=compute_keyed_hash(email)))
    delete_user_passkeys(user)
    revoke_user_access(user)


def suspend_participant(user: User) -> User:
    require_other_organizer(user)
    cancel_future_meetings(user)
    user.suspended_at = user.suspended_at or get_now()
    revoke_user_access(user)
    invalidate_profile_lists(user)
    return user


def lift_suspension(user: User) -> User:
    seats.lock_seats()
    user.suspended_at = None
    # A waitlist skips suspended users, so a seat may have stayed free.
    waitlist.promote_waiting_users()
    invalidate_profile_lists(user)
    return user


def reissue_badge(user: User) -> User:
    """Retire the badge code of `user` and generate a new one."""
    db.session.refresh(user, with_for_update=True)
    db.session.add(RetiredBadgeCode(code=user.badge_code, user_id=user.id))
    user.badge_code = generate_badge_code()
    publish_account_change(user)
    return user


def publish_account_change(user: User) -> None:
    invalidate_profile_lists(user)
    emit_after_commit("account:changed", {}, get_user_room(user.id))
