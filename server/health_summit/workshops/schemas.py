from marshmallow import fields

from health_summit.core.schemas import ResponseSchema
from health_summit.workshops.models import ReservationStatus


class ReservationSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID()
    session_id = fields.UUID()
    status = fields.Enum(ReservationStatus, by_value=True)
    created_at = fields.DateTime()


class SeatCountSchema(ResponseSchema):
    session_id = fields.UUID()
    reserved_count = fields.Integer()
