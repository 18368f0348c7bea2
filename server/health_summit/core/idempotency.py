"""Lets a client repeat a create request, by generating the id of the new row itself."""

from uuid import UUID, uuid4

from marshmallow import fields
from sqlalchemy import func, select

from health_summit.core.models import Base
from health_summit.extensions import db


class ClientId(fields.UUID):
    """The optional id of a new row. Without it, the server generates one."""

    def __init__(self) -> None:
        super().__init__(
            load_default=uuid4,
            metadata={"description": "A request that repeats this id replaces the row's values."},
        )


def lock_client_id(model: type[Base], row_id: UUID) -> bool:
    """Lock `row_id` until the transaction ends, and return whether a `model` row has it.

    A concurrent request with the same id waits for the commit, and then finds the row.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(row_id), 0))))
    return db.session.get(model, row_id) is not None
