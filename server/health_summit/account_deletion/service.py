"""Erases a user. The row stays, without personal data, for the records that reference it."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from health_summit.accounts.badge_codes import generate_badge_code
from health_summit.accounts.models import DeletedEmail, RetiredBadgeCode, Role, User
from health_summit.accounts.service import invalidate_profile_lists
from health_summit.accounts.signals import user_deleting
from health_summit.accounts.tokens import revoke_user_access
from health_summit.core.clock import get_now
from health_summit.core.hashing import compute_keyed_hash
from health_summit.core.mail import discard_queued_mail
from health_summit.extensions import db
from health_summit.media.models import Media
from health_summit.notifications.inbox import erase_notifications
from health_summit.participants.service import require_other_organizer
from health_summit.programme.models import ScheduleItem, SessionSpeaker

DELETED_USER_NAME = "Deleted participant"


def delete_account(user: User) -> None:
    """Delete the account of `user`. Raises the conflict `last_organizer` for the last organizer."""
    if user.is_organizer:
        require_other_organizer(user)
    db.session.refresh(user, with_for_update={"key_share": True})
    if user.deleted_at:
        return

    # Reads the stand and speaker links, so it precedes their removal.
    invalidate_profile_lists(user)
    user_deleting.send(user)
    revoke_user_access(user)
    # Follows the signal, whose receivers can send notifications.
    erase_notifications(user)
    for model in (ScheduleItem, SessionSpeaker, RetiredBadgeCode):
        db.session.execute(delete(model).filter_by(user_id=user.id))
    if user.email:
        record_deleted_email(user.email)
        discard_queued_mail(user.email)
    erase_profile(user)
    # Cascades to the share graphics.
    db.session.execute(delete(Media).filter_by(owner_id=user.id))


def record_deleted_email(email: str) -> None:
    db.session.execute(
        insert(DeletedEmail).values(email_hash=compute_keyed_hash(email)).on_conflict_do_nothing()
    )


def erase_profile(user: User) -> None:
    user.deleted_at = get_now()
    user.name = DELETED_USER_NAME
    user.email = None
    user.title = ""
    user.company = ""
    user.bio = ""
    user.photo_id = None
    user.role = Role.ATTENDEE
    user.exhibitor_id = None
    user.offer_category_ids = []
    user.seek_category_ids = []
    user.networking_opt_in = False
    user.share_email_with_exhibitors = False
    user.push_token = None
    # The column is not nullable. A new code invalidates the printed badge.
    user.badge_code = generate_badge_code()
