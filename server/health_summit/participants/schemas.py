from marshmallow import fields

from health_summit.accounts.models import Role
from health_summit.accounts.schemas import (
    MAX_COMPANY_LENGTH,
    MAX_NAME_LENGTH,
    MAX_TITLE_LENGTH,
    PersonSchema,
)
from health_summit.core.idempotency import ClientId
from health_summit.core.schemas import EmailAddress, RequestSchema, ResponseSchema, Text

MAX_SEARCH_LENGTH = 100


class ParticipantSchema(PersonSchema):
    """A registration, for organizers only."""

    email = fields.String(allow_none=True)
    badge_code = fields.String()
    exhibitor_id = fields.UUID(allow_none=True)
    onboarded_at = fields.DateTime(allow_none=True)
    suspended_at = fields.DateTime(allow_none=True)


class ParticipantPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(ParticipantSchema))
    next_cursor = fields.UUID(allow_none=True)


class ParticipantQuerySchema(RequestSchema):
    search = Text(max_length=MAX_SEARCH_LENGTH, load_default="")
    role = fields.Enum(Role, by_value=True, load_default=None)
    cursor = fields.UUID(load_default=None)


class ParticipantUpdateSchema(RequestSchema):
    name = Text(min_length=1, max_length=MAX_NAME_LENGTH)
    email = EmailAddress()
    title = Text(max_length=MAX_TITLE_LENGTH)
    company = Text(max_length=MAX_COMPANY_LENGTH)
    role = fields.Enum(Role, by_value=True)


class ParticipantCreationSchema(ParticipantUpdateSchema):
    """A participant without `email` has a badge, but cannot sign in."""

    id = ClientId()
    name = Text(min_length=1, max_length=MAX_NAME_LENGTH, required=True)
