from marshmallow import fields

from health_summit.core.schemas import RequestSchema, ResponseSchema
from health_summit.reports.models import ExportFormat


class ReportHourSchema(ResponseSchema):
    hour = fields.Integer()
    lead_count = fields.Integer()


class ReportDaySchema(ResponseSchema):
    """A date in the event's time zone. `day` is 1 or 2, or null outside the event."""

    date = fields.Date()
    day = fields.Integer(allow_none=True)
    lead_count = fields.Integer()
    hours = fields.List(fields.Nested(ReportHourSchema))


class ReportGroupSchema(ResponseSchema):
    name = fields.String()
    lead_count = fields.Integer()


class ReportRatingsSchema(ResponseSchema):
    hot = fields.Integer()
    warm = fields.Integer()
    cold = fields.Integer()
    unrated = fields.Integer()


class LeadReportSchema(ResponseSchema):
    exhibitor_name = fields.String()
    lead_count = fields.Integer()
    stand_view_count = fields.Integer()
    self_shared_count = fields.Integer()
    with_note_count = fields.Integer()
    days = fields.List(fields.Nested(ReportDaySchema))
    ratings = fields.Nested(ReportRatingsSchema)
    categories = fields.List(fields.Nested(ReportGroupSchema))
    staff = fields.List(fields.Nested(ReportGroupSchema))
    # Leads that no staff member captured first. With `staff`, it adds up to `lead_count`.
    unassigned_count = fields.Integer()


class LeadExportSchema(ResponseSchema):
    id = fields.UUID()


class LeadExportQuerySchema(RequestSchema):
    format = fields.Enum(ExportFormat, by_value=True, required=True)


class LeadExportContentSchema(ResponseSchema):
    """`content` is null until the export has been built."""

    content = fields.String(allow_none=True)
