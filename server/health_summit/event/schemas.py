from typing import Any
from uuid import UUID

from marshmallow import fields, validate

from health_summit.core.schemas import ResponseSchema


class CategoryIds(fields.List[UUID]):
    """A list of at most `max_count` category ids, with duplicates removed."""

    def __init__(self, *, max_count: int, **kwargs: Any) -> None:
        super().__init__(fields.UUID(), validate=validate.Length(max=max_count), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        return list(dict.fromkeys(super()._deserialize(value, attr, data, **kwargs)))


class EventSchema(ResponseSchema):
    name = fields.String()
    first_day = fields.Date()
    second_day = fields.Date()
    time_zone = fields.String()
    opens_at = fields.Time("%H:%M")
    closes_at = fields.Time("%H:%M")
    venue_name = fields.String()
    venue_address = fields.String()
    latitude = fields.Float(allow_none=True)
    longitude = fields.Float(allow_none=True)
    meeting_points = fields.List(fields.String())
    support_email = fields.String()
    code_of_conduct = fields.String()
    privacy_text = fields.String()


class CategorySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    order = fields.Integer()
