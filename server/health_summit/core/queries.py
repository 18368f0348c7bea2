"""Query helpers."""

from typing import TypeVar
from uuid import UUID

from health_summit.core.models import Base
from health_summit.errors import NotFoundError
from health_summit.extensions import db

ModelT = TypeVar("ModelT", bound=Base)


def get_or_raise(model: type[ModelT], row_id: UUID) -> ModelT:
    """Return the `model` row with primary key `row_id`, or raise `NotFoundError`."""
    row = db.session.get(model, row_id)
    if row is None:
        raise NotFoundError(model.__name__)
    return row
