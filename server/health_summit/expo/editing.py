"""Creates, changes and deletes exhibitors."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select, update

from health_summit.accounts.models import User
from health_summit.core.idempotency import lock_client_id
from health_summit.core.shared_lists import SharedList, invalidate_list
from health_summit.errors import ConflictError, InvalidInputError, NotFoundError
from health_summit.event.service import require_categories
from health_summit.expo.models import Exhibitor
from health_summit.expo.staff import assign_exhibitor, replace_staff
from health_summit.extensions import db
from health_summit.leads.models import Lead
from health_summit.leads.permissions import require_exhibitor_id
from health_summit.media.models import Media
from health_summit.media.service import delete_media, get_uploaded_media_id


def create_exhibitor(editor: User, attributes: Mapping[str, Any]) -> Exhibitor:
    """Create the exhibitor with the `id` in `attributes`, or replace its values if it exists."""
    values = {
        "logo_url": None,
        "description": "",
        "stand": "",
        "category_ids": [],
        "products": [],
        "staff_ids": [],
        **attributes,
    }
    exhibitor_id = values.pop("id")
    if not lock_client_id(Exhibitor, exhibitor_id):
        db.session.add(Exhibitor(id=exhibitor_id, name=values["name"]))
        db.session.flush()
    return update_exhibitor(editor, exhibitor_id, values)


def update_own_stand(editor: User, changes: Mapping[str, Any]) -> Exhibitor:
    return update_exhibitor(editor, require_exhibitor_id(editor), changes)


def update_exhibitor(editor: User, exhibitor_id: UUID, changes: Mapping[str, Any]) -> Exhibitor:
    """Apply `changes`, as loaded by `ExhibitorUpdateSchema`. A new logo is `editor`'s upload."""
    exhibitor = lock_exhibitor(exhibitor_id)
    require_categories(changes.get("category_ids", []), "categoryIds")
    for name, value in changes.items():
        if name == "logo_url":
            replace_logo(exhibitor, value, editor)
        elif name == "staff_ids":
            replace_staff(exhibitor, set(value))
        else:
            setattr(exhibitor, name, value)
    invalidate_list(SharedList.EXHIBITORS)
    return exhibitor


def delete_exhibitor(exhibitor_id: UUID, confirmed_lead_count: int) -> None:
    """Delete an exhibitor with its leads, unless it has more than `confirmed_lead_count`."""
    # The lock also blocks the insertion of leads, so none arrives after the count.
    exhibitor = lock_exhibitor(exhibitor_id)
    lead_count = db.session.execute(
        select(func.count()).where(Lead.exhibitor_id == exhibitor_id)
    ).scalar_one()
    if lead_count > confirmed_lead_count:
        raise ConflictError(
            "exhibitor_has_leads",
            f"The exhibitor has {lead_count} leads; pass leadCount={lead_count} to delete them.",
            details={"count": lead_count},
        )
    for user in exhibitor.staff:
        assign_exhibitor(user, None)
    db.session.execute(delete(Exhibitor).filter_by(id=exhibitor_id))
    if exhibitor.logo_id:
        delete_media(exhibitor.logo_id)
    invalidate_list(SharedList.EXHIBITORS)


def lock_exhibitor(exhibitor_id: UUID) -> Exhibitor:
    exhibitor = db.session.get(Exhibitor, exhibitor_id, with_for_update=True)
    if exhibitor is None:
        raise NotFoundError("Exhibitor")
    return exhibitor


def replace_logo(exhibitor: Exhibitor, logo_url: str | None, editor: User) -> None:
    if logo_url == exhibitor.logo_url:
        return
    previous_logo_id = exhibitor.logo_id
    exhibitor.logo_id = take_over_upload(logo_url, editor) if logo_url else None
    if previous_logo_id:
        delete_media(previous_logo_id)


def take_over_upload(logo_url: str, uploader: User) -> UUID:
    """Clear the owner of the image at `logo_url`, so that it outlives `uploader`'s account."""
    media_id = get_uploaded_media_id(logo_url, uploader.id, "logoUrl")
    if media_id == uploader.photo_id:
        raise InvalidInputError({"logoUrl": ["Must not be the URL of your profile photo."]})
    db.session.execute(update(Media).filter_by(id=media_id).values(owner_id=None))
    return media_id
