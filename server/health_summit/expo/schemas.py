from marshmallow import fields, validate

from health_summit.accounts.schemas import MAX_COMPANY_LENGTH, PersonSchema
from health_summit.core.idempotency import ClientId
from health_summit.core.schemas import RequestSchema, ResponseSchema, Text
from health_summit.event.schemas import CategoryIds

MAX_STAFF_COUNT = 100


class ExhibitorSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    logo_url = fields.String(allow_none=True)
    description = fields.String()
    stand = fields.String()
    category_ids = fields.List(fields.UUID())
    products = fields.List(fields.String())
    staff_ids = fields.List(fields.UUID())
    staff = fields.List(fields.Nested(PersonSchema), attribute="active_staff")


class StandUpdateSchema(RequestSchema):
    """The fields that an exhibitor's own staff may change."""

    logo_url = Text(max_length=100, allow_none=True)
    description = Text(max_length=1000)
    category_ids = CategoryIds(max_count=5)
    products = fields.List(Text(min_length=1, max_length=80), validate=validate.Length(max=20))


class ExhibitorUpdateSchema(StandUpdateSchema):
    name = Text(min_length=1, max_length=MAX_COMPANY_LENGTH)
    stand = Text(max_length=12)
    staff_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_STAFF_COUNT))


class ExhibitorCreationSchema(ExhibitorUpdateSchema):
    id = ClientId()
    name = Text(min_length=1, max_length=MAX_COMPANY_LENGTH, required=True)


class ExhibitorDeletionSchema(RequestSchema):
    # The number of leads whose deletion the organizer has confirmed.
    lead_count = fields.Integer(load_default=0, validate=validate.Range(min=0))
