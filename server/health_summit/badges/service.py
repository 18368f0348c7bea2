from uuid import UUID

from sqlalchemy import delete, or_

from health_summit.accounts.models import User
from health_summit.accounts.service import get_user
from health_summit.accounts.signals import user_deleting
from health_summit.badges.models import BadgeExport, BadgeExportStatus
from health_summit.badges.tasks import build_badge_export
from health_summit.core.jobs import enqueue_after_commit
from health_summit.core.queries import get_or_raise
from health_summit.errors import ConflictError
from health_summit.event.service import get_event
from health_summit.extensions import db


def request_export(user_id: UUID | None) -> BadgeExport:
    """Queue the badge of `user_id`, or every active participant's if it is None."""
    event_name = get_event().name
    export = BadgeExport(user_id=get_user(user_id).id if user_id else None)
    db.session.add(export)
    db.session.flush()
    enqueue_after_commit(build_badge_export, export.id, event_name)
    return export


def get_ready_export(export_id: UUID) -> BadgeExport:
    export = get_or_raise(BadgeExport, export_id)
    if export.status is not BadgeExportStatus.READY:
        raise ConflictError("badge_export_not_ready", f"The export has status {export.status}.")
    return export


@user_deleting.connect
def delete_exports_naming(user: User) -> None:
    db.session.execute(
        delete(BadgeExport).where(
            or_(BadgeExport.user_id == user.id, BadgeExport.user_id.is_(None))
        )
    )
