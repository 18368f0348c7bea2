from marshmallow import fields, validate

from health_summit.core.schemas import Instant, RequestSchema, ResponseSchema, Text
from health_summit.leads.models import MAX_NOTE_LENGTH, LeadRating, LeadSource

MAX_TAG_LENGTH = 30
MAX_CHANGED_TAG_COUNT = 50


def create_tag_list_field() -> fields.List[str]:
    return fields.List(
        Text(min_length=1, max_length=MAX_TAG_LENGTH),
        validate=validate.Length(max=MAX_CHANGED_TAG_COUNT),
        load_default=list,
    )


class LeadChangesSchema(RequestSchema):
    """An edit. An absent field stays unchanged."""

    operation_id = Text(
        min_length=1,
        max_length=64,
        required=True,
        metadata={"description": "Unique per sender. A repeated id has no further effect."},
    )
    note = Text(max_length=MAX_NOTE_LENGTH)
    base_note = Text(
        max_length=MAX_NOTE_LENGTH,
        load_default="",
        metadata={"description": "The text that `note` replaces. Any other text is kept."},
    )
    rating = fields.Enum(LeadRating, by_value=True, allow_none=True)
    added_tags = create_tag_list_field()
    removed_tags = create_tag_list_field()


class LeadScanSchema(LeadChangesSchema):
    exhibitor_id = fields.UUID(required=True)
    code = Text(min_length=1, max_length=40, required=True)
    source = fields.String(
        required=True,
        validate=validate.OneOf(
            [source.value for source in LeadSource if source is not LeadSource.SELF_SHARE]
        ),
    )
    captured_at = Instant(required=True)


class LeadSchema(ResponseSchema):
    """After a withdrawal or an account deletion, the person is only a name and a company."""

    id = fields.UUID()
    user_id = fields.UUID(allow_none=True)
    name = fields.String()
    company = fields.String()
    title = fields.String()
    photo_url = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    offer_category_ids = fields.List(fields.UUID())
    seek_category_ids = fields.List(fields.UUID())
    captured_by_id = fields.UUID(allow_none=True)
    captured_by_name = fields.String(allow_none=True)
    source = fields.Enum(LeadSource, by_value=True)
    note = fields.String()
    overflow_notes = fields.List(fields.String())
    rating = fields.Enum(LeadRating, by_value=True, allow_none=True)
    tags = fields.List(fields.String())
    captured_at = fields.DateTime()
    updated_at = fields.DateTime()


class LeadOperationResultSchema(ResponseSchema):
    """`lead` is null when a replayed operation's lead has since been deleted."""

    lead = fields.Nested(LeadSchema, allow_none=True)
    is_new = fields.Boolean()


class ContactHolderExhibitorSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    logo_url = fields.String(allow_none=True)
    category_ids = fields.List(fields.UUID())


class ContactHolderSchema(ResponseSchema):
    """An exhibitor that holds the current user as a lead."""

    exhibitor = fields.Nested(ContactHolderExhibitorSchema)
    captured_at = fields.DateTime()
    self_shared_at = fields.DateTime(allow_none=True)
    is_withdrawn = fields.Boolean()
