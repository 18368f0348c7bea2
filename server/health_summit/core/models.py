"""The declarative base and column helpers."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, DateTime, Enum, MetaData, Text, Uuid
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from health_summit.core.clock import get_now

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, insert_default=uuid4)]
# Set from the application clock, never from the database's.
Timestamp = Annotated[datetime, mapped_column(insert_default=get_now)]


NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
}


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=NAMING_CONVENTION)
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text),
            list[UUID]: ARRAY(Uuid),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )
