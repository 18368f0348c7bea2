"""Lists exhibitors and counts the views of their stands."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from health_summit.accounts.models import User
from health_summit.accounts.signals import user_deleting
from health_summit.core.clock import get_now
from health_summit.core.queries import execute_statement, get_or_raise
from health_summit.event.service import get_event
from health_summit.expo.models import Exhibitor, StandView
from health_summit.extensions import db

INSERT_STAND_VIEW = insert(StandView).on_conflict_do_nothing()


def list_exhibitors() -> Sequence[Exhibitor]:
    return db.session.scalars(
        select(Exhibitor)
        .options(selectinload(Exhibitor.staff))
        .order_by(func.lower(Exhibitor.name), Exhibitor.id)
    ).all()


def record_stand_view(viewer: User, exhibitor_id: UUID) -> None:
    """Count `viewer` once per event-local day, unless they are staff of `exhibitor_id`."""
    get_or_raise(Exhibitor, exhibitor_id)
    if viewer.exhibitor_id == exhibitor_id:
        return
    local_date = get_now().astimezone(get_event().zone).date()
    execute_statement(
        INSERT_STAND_VIEW, exhibitor_id=exhibitor_id, user_id=viewer.id, viewed_on=local_date
    )


@user_deleting.connect
def anonymize_stand_views(user: User) -> None:
    db.session.execute(update(StandView).filter_by(user_id=user.id).values(user_id=None))
