from marshmallow import fields

from health_summit.core.schemas import ResponseSchema
from health_summit.notifications.models import NotificationKind


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(NotificationKind, by_value=True)
    title = fields.String()
    body = fields.String()
    session_id = fields.UUID(allow_none=True)
    sent_at = fields.DateTime()
