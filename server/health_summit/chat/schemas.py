from marshmallow import fields, validate

from health_summit.accounts.models import Role
from health_summit.accounts.schemas import PersonSchema
from health_summit.chat.models import ConversationType, MessageStatus, ReportReason
from health_summit.core.schemas import RequestSchema, ResponseSchema, Text

MAX_MESSAGE_LENGTH = 2000
COUNTER_RANGE = validate.Range(min=0, max=2**31 - 1)


class MessageAuthorSchema(ResponseSchema):
    """Narrower than `PersonSchema`, because each General message goes to every socket."""

    id = fields.UUID()
    name = fields.String()
    photo_url = fields.String(allow_none=True)
    role = fields.Enum(Role, by_value=True)


class MessageSchema(ResponseSchema):
    id = fields.UUID()
    conversation_id = fields.UUID()
    sequence = fields.Integer()
    revision = fields.Integer()
    author = fields.Nested(MessageAuthorSchema, allow_none=True)
    text = fields.String(metadata={"description": "Empty unless `status` is visible."})
    status = fields.Enum(MessageStatus, by_value=True)
    created_at = fields.DateTime()


class MessagePageSchema(ResponseSchema):
    messages = fields.List(fields.Nested(MessageSchema))
    revision = fields.Integer(metadata={"description": "The `afterRevision` of the next catch-up."})


class MessageChangesSchema(MessagePageSchema):
    replaces_history = fields.Boolean(
        metadata={"description": "Whether `messages` is the latest page, instead of the changes."}
    )


class ConversationSummarySchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(ConversationType, by_value=True)
    other_person = fields.Nested(PersonSchema, allow_none=True)
    last_message = fields.Nested(MessageSchema, allow_none=True)
    last_read_sequence = fields.Integer()


class ConversationSchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(ConversationType, by_value=True)
    participant_ids = fields.List(fields.UUID())
    other_person = fields.Nested(PersonSchema, allow_none=True)
    closed_reason = fields.String(
        allow_none=True, metadata={"description": "The error code that a send would get."}
    )


class ReportedMessageSchema(ResponseSchema):
    id = fields.UUID()
    conversation_type = fields.Enum(ConversationType, by_value=True)
    author = fields.Nested(PersonSchema, allow_none=True)
    is_author_suspended = fields.Boolean()
    text = fields.String()
    status = fields.Enum(MessageStatus, by_value=True)
    created_at = fields.DateTime()
    report_count = fields.Integer()
    reasons = fields.List(fields.Enum(ReportReason, by_value=True))


class MessageSendSchema(RequestSchema):
    """The payload of the `message:send` socket event."""

    id = fields.UUID(required=True)
    conversation_id = fields.UUID(required=True)
    text = Text(min_length=1, max_length=MAX_MESSAGE_LENGTH, required=True)


class DirectConversationRequestSchema(RequestSchema):
    user_id = fields.UUID(required=True)


class MessagePageQuerySchema(RequestSchema):
    before_sequence = fields.Integer(load_default=None, validate=COUNTER_RANGE)


class MessageChangesQuerySchema(RequestSchema):
    after_revision = fields.Integer(required=True, validate=COUNTER_RANGE)


class ReadMarkSchema(RequestSchema):
    sequence = fields.Integer(required=True, strict=True, validate=COUNTER_RANGE)


class MessageReportSchema(RequestSchema):
    reason = fields.Enum(ReportReason, by_value=True, required=True)
