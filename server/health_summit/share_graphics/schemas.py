from marshmallow import fields, validate

from health_summit.core.schemas import RequestSchema, ResponseSchema
from health_summit.share_graphics.models import TEMPLATE_COUNT


class ShareGraphicTemplateSchema(RequestSchema):
    template_id = fields.Integer(required=True, validate=validate.Range(1, TEMPLATE_COUNT))


class ShareGraphicSchema(ResponseSchema):
    id = fields.UUID()
    template_id = fields.Integer()
    image_url = fields.String()
    created_at = fields.DateTime()
