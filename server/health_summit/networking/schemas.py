from enum import StrEnum

from marshmallow import fields

from health_summit.accounts.schemas import PersonSchema
from health_summit.core.schemas import ResponseSchema


class MatchReasonKind(StrEnum):
    """What the candidate does: seeks the viewer's offers, offers what they seek, or neither."""

    SEEKS = "seeks"
    OFFERS = "offers"
    ROLE = "role"


class DirectoryEntrySchema(PersonSchema):
    offer_category_ids = fields.List(fields.UUID())
    seek_category_ids = fields.List(fields.UUID())


class MatchReasonSchema(ResponseSchema):
    kind = fields.Enum(MatchReasonKind, by_value=True)
    category_ids = fields.List(fields.UUID())


class MatchSchema(DirectoryEntrySchema):
    score = fields.Integer()
    reasons = fields.List(fields.Nested(MatchReasonSchema))


class PublicProfileSchema(DirectoryEntrySchema):
    """A business card. Each refusal is the error code that the action would get, or null."""

    bio = fields.String()
    exhibitor_id = fields.UUID(allow_none=True)
    message_refusal = fields.String(allow_none=True)
    meeting_refusal = fields.String(allow_none=True)
