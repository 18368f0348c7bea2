from marshmallow import fields

from health_summit.accounts.schemas import PersonSchema
from health_summit.core.schemas import ResponseSchema
from health_summit.programme.models import SessionStatus, SessionType


class SpeakerSchema(PersonSchema):
    bio = fields.String()


class SessionSchema(ResponseSchema):
    """A session without its seat count, which changes too often for the cached list."""

    id = fields.UUID()
    day = fields.Integer()
    start = fields.DateTime()
    end = fields.DateTime()
    title = fields.String()
    description = fields.String()
    room = fields.String()
    track = fields.String()
    type = fields.Enum(SessionType, by_value=True)
    status = fields.Enum(SessionStatus, by_value=True)
    capacity = fields.Integer(allow_none=True)
    previous_start = fields.DateTime(allow_none=True)
    previous_room = fields.String(allow_none=True)
    speaker_ids = fields.List(fields.UUID())
    speakers = fields.List(fields.Nested(SpeakerSchema))


class SessionDetailSchema(SessionSchema):
    reserved_count = fields.Integer()


class ScheduleItemSchema(ResponseSchema):
    session_id = fields.UUID()
    added_at = fields.DateTime()


class WaitlistPositionSchema(ResponseSchema):
    session_id = fields.UUID()
    position = fields.Integer()


class ScheduleSchema(ResponseSchema):
    items = fields.List(fields.Nested(ScheduleItemSchema))
    reserved_session_ids = fields.List(fields.UUID())
    waitlist = fields.List(fields.Nested(WaitlistPositionSchema))
