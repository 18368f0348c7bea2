"""Lists and removes a user's passkeys."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.extensions import db
from health_summit.passkeys.models import Passkey


def list_passkeys(user: User) -> Sequence[Passkey]:
    return db.session.scalars(
        select(Passkey).filter_by(user_id=user.id).order_by(Passkey.created_at, Passkey.id)
    ).all()


def delete_passkey(user: User, passkey_id: UUID) -> None:
    """Delete `user`'s passkey `passkey_id`. Any other id changes nothing."""
    db.session.execute(delete(Passkey).filter_by(id=passkey_id, user_id=user.id))


@user_deleting.connect
def delete_user_passkeys(user: User) -> None:
    db.session.execute(delete(Passkey).filter_by(user_id=user.id))
