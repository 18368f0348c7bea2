from marshmallow import fields

from health_summit.accounts.schemas import PersonSchema
from health_summit.core.schemas import Instant, RequestSchema, ResponseSchema, Text
from health_summit.meetings.models import MeetingStatus


class MeetingRequestSchema(RequestSchema):
    invitee_id = fields.UUID(required=True)
    start = Instant(required=True)
    place = Text(min_length=1, max_length=120, required=True)
    note = Text(max_length=500, load_default="")


class MeetingSchema(ResponseSchema):
    """A meeting as one of its two participants sees it."""

    id = fields.UUID()
    requester_id = fields.UUID()
    invitee_id = fields.UUID()
    start = fields.DateTime()
    end = fields.DateTime()
    place = fields.String()
    note = fields.String()
    status = fields.Enum(MeetingStatus, by_value=True)
    updated_at = fields.DateTime()
    is_incoming = fields.Boolean()
    other_person = fields.Nested(PersonSchema)


class MeetingSlotSchema(ResponseSchema):
    day = fields.Integer()
    start = fields.DateTime()
    end = fields.DateTime()


class MeetingOptionsSchema(ResponseSchema):
    invitee = fields.Nested(PersonSchema)
    slots = fields.List(fields.Nested(MeetingSlotSchema))
    places = fields.List(fields.String())
