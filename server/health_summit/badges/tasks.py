from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import current_app
from gevent import get_hub
from sqlalchemy import delete, select, update

from health_summit.accounts.models import IS_ACTIVE_USER, User
from health_summit.badges.models import BadgeExport, BadgeExportStatus
from health_summit.badges.pdf import Badge, render_badges
from health_summit.core.clock import get_now
from health_summit.extensions import celery, db
from health_summit.participants.search import NAME_ORDER

EXPORT_LIFETIME = timedelta(hours=1)
CLEANUP_INTERVAL_SECONDS = 300


@celery.task
def build_badge_export(export_id: UUID, event_name: str) -> None:
    export = db.session.get(BadgeExport, export_id)
    if export is None:
        return
    badges = list_badges(export.user_id)
    result: dict[str, Any]
    try:
        # In a native thread, so that a gevent worker keeps delivering mail meanwhile.
        document = get_hub().threadpool.apply(render_badges, (event_name, badges))
    except Exception:
        current_app.logger.exception("Rendering badge export %s failed.", export_id)
        result = {"status": BadgeExportStatus.FAILED}
    else:
        result = {
            "status": BadgeExportStatus.READY,
            "badge_count": len(badges),
            "unprintable_names": document.unprintable_names,
            "content": document.content,
        }
    # Matches no row if an account deletion has removed the export meanwhile.
    db.session.execute(update(BadgeExport).filter_by(id=export_id).values(result))


def list_badges(user_id: UUID | None) -> list[Badge]:
    rows = db.session.execute(
        select(User.name, User.title, User.company, User.role, User.badge_code)
        .where(User.id == user_id if user_id else IS_ACTIVE_USER)
        .order_by(*NAME_ORDER)
    )
    return [Badge(*row) for row in rows]


@celery.task
def delete_expired_badge_exports() -> None:
    db.session.execute(
        delete(BadgeExport).where(BadgeExport.created_at < get_now() - EXPORT_LIFETIME)
    )


celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_badge_exports.s())
