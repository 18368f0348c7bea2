"""Query helpers."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, CursorResult, Executable, Uuid, any_, bindparam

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


def bind_any_id(name: str) -> ColumnElement[Any]:
    """Return `ANY(:name)` for a list of ids. Unlike with `IN`, the SQL is rendered only once."""
    return any_(bindparam(name, type_=ARRAY(Uuid)))


def execute_statement(
    statement: Executable, **parameters: object
) -> CursorResult[*tuple[Any, ...]]:
    """Flush, and run a `statement` that was built once, at import, and returns no models.

    It bypasses the ORM, which costs more than the statement itself, so loaded rows are not updated.
    """
    db.session.flush()
    return db.session.connection().execute(statement, parameters)
