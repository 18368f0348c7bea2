from marshmallow import fields, validate

from health_summit.accounts.schemas import PersonSchema
from health_summit.core.idempotency import ClientId
from health_summit.core.schemas import Flag, Instant, RequestSchema, ResponseSchema, Text
from health_summit.programme.models import SessionStatus, SessionType

MAX_TITLE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 5000
MAX_LABEL_LENGTH = 80
MAX_CAPACITY = 10_000
MAX_SPEAKER_COUNT = 20


class SessionUpdateSchema(RequestSchema):
    title = Text(min_length=1, max_length=MAX_TITLE_LENGTH)
    type = fields.Enum(SessionType, by_value=True)
    start = Instant()
    end = Instant()
    description = Text(max_length=MAX_DESCRIPTION_LENGTH)
    room = Text(max_length=MAX_LABEL_LENGTH)
    track = Text(max_length=MAX_LABEL_LENGTH)
    capacity = fields.Integer(
        strict=True, allow_none=True, validate=validate.Range(1, MAX_CAPACITY)
    )
    speaker_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_SPEAKER_COUNT))
    status = fields.Enum(SessionStatus, by_value=True)
    release_overlapping_seats = Flag(
        metadata={"description": "Confirms a move that was refused with `seats_would_overlap`."}
    )


class SessionCreationSchema(SessionUpdateSchema):
    class Meta:
        exclude = ("status",)

    id = ClientId()
    title = Text(min_length=1, max_length=MAX_TITLE_LENGTH, required=True)
    type = fields.Enum(SessionType, by_value=True, required=True)
    start = Instant(required=True)
    end = Instant(required=True)


class RosterSchema(ResponseSchema):
    reserved = fields.List(fields.Nested(PersonSchema))
    waiting = fields.List(fields.Nested(PersonSchema))
