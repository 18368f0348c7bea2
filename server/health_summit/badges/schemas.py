from base64 import b64encode

from marshmallow import fields

from health_summit.badges.models import BadgeExportStatus
from health_summit.core.schemas import RequestSchema, ResponseSchema


class BadgeExportRequestSchema(RequestSchema):
    """Without `userId`, the export holds every active participant."""

    user_id = fields.UUID(load_default=None)


class BadgeExportSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(BadgeExportStatus, by_value=True)
    badge_count = fields.Integer()
    unprintable_names = fields.List(fields.String())


class BadgeFileSchema(ResponseSchema):
    """The PDF in Base64, the form in which the app writes files."""

    base64 = fields.Function(
        lambda export: b64encode(export.content).decode(), metadata={"type": "string"}
    )
