from marshmallow import fields

from health_summit.core.schemas import ResponseSchema


class OverviewSchema(ResponseSchema):
    registered_count = fields.Integer()
    attendee_count = fields.Integer()
    signed_in_count = fields.Integer()
    meeting_count = fields.Integer()
    open_report_count = fields.Integer()
    open_poll_count = fields.Integer()
    session_count = fields.Integer()
    exhibitor_count = fields.Integer()
    category_count = fields.Integer()
