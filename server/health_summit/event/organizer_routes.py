from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.event import organizer_categories, organizer_details
from health_summit.event.models import Category, Event
from health_summit.event.organizer_schemas import (
    CategoryCreationSchema,
    CategoryNameSchema,
    CategoryOrderSchema,
    EventUpdateSchema,
)
from health_summit.event.schemas import CategorySchema, EventSchema

blueprint = Blueprint("organizer_event", __name__)


@blueprint.put("/organizer/event")
@blueprint.arguments(EventUpdateSchema)
@blueprint.response(200, EventSchema)
def save_event(values: dict[str, Any]) -> Event:
    """Create or replace the event details; 409 `plans_would_move` asks for `movePlans`."""
    move_plans = values.pop("move_plans")
    return organizer_details.save_event(values, move_plans=move_plans)


@blueprint.post("/organizer/categories")
@blueprint.arguments(CategoryCreationSchema)
@blueprint.response(201, CategorySchema)
def create_category(body: dict[str, Any]) -> Category:
    """Append a category. Idempotent for one `id`."""
    return organizer_categories.create_category(body["id"], body["name"])


@blueprint.patch("/organizer/categories/<uuid:category_id>")
@blueprint.arguments(CategoryNameSchema)
@blueprint.response(200, CategorySchema)
def rename_category(body: dict[str, str], category_id: UUID) -> Category:
    """Rename a category."""
    return organizer_categories.rename_category(category_id, body["name"])


@blueprint.delete("/organizer/categories/<uuid:category_id>")
@blueprint.response(204)
def delete_category(category_id: UUID) -> None:
    """Delete a category, and remove it from every profile and exhibitor."""
    organizer_categories.delete_category(category_id)


@blueprint.put("/organizer/category-order")
@blueprint.arguments(CategoryOrderSchema)
@blueprint.response(200, CategorySchema(many=True))
def reorder_categories(body: dict[str, list[UUID]]) -> Sequence[Category]:
    """Order the categories as listed. Unlisted ones follow; unknown ids are ignored."""
    return organizer_categories.reorder_categories(body["category_ids"])
