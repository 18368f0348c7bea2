from marshmallow import fields

from health_summit.core.schemas import Flag, RequestSchema, ResponseSchema, Text
from health_summit.questions.models import QuestionStatus

MAX_TEXT_LENGTH = 300


class UpvoteTotalSchema(ResponseSchema):
    """Of two totals for one question, the one with the greater `upvoteVersion` is newer."""

    id = fields.UUID()
    upvote_count = fields.Integer()
    upvote_version = fields.Integer()


class PublicQuestionSchema(UpvoteTotalSchema):
    """`authorName` is null for an anonymous question, except in a response to an organizer."""

    session_id = fields.UUID()
    text = fields.String()
    anonymous = fields.Boolean()
    author_name = fields.String(allow_none=True)
    status = fields.Enum(QuestionStatus, by_value=True)
    created_at = fields.DateTime()


class QuestionSchema(PublicQuestionSchema):
    is_mine = fields.Boolean()
    has_upvoted = fields.Boolean()


class QuestionCountSchema(ResponseSchema):
    question_count = fields.Integer()


class QuestionInputSchema(RequestSchema):
    text = Text(min_length=1, max_length=MAX_TEXT_LENGTH, required=True)
    anonymous = Flag(load_default=False)


class QuestionStatusInputSchema(RequestSchema):
    status = fields.Enum(QuestionStatus, by_value=True, required=True)


class QuestionReviewFilterSchema(RequestSchema):
    hidden = fields.Boolean(required=True)


class SessionSubscriptionSchema(RequestSchema):
    session_id = fields.UUID(required=True)
