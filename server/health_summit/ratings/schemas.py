from marshmallow import fields, validate

from health_summit.core.schemas import RequestSchema, ResponseSchema, Text
from health_summit.ratings.models import MAX_STARS, MIN_STARS

MAX_COMMENT_LENGTH = 500


class RatingInputSchema(RequestSchema):
    stars = fields.Integer(
        strict=True, required=True, validate=validate.Range(MIN_STARS, MAX_STARS)
    )
    comment = Text(max_length=MAX_COMMENT_LENGTH, load_default="")


class RatingCommentSchema(ResponseSchema):
    stars = fields.Integer()
    comment = fields.String()


class RatingSchema(RatingCommentSchema):
    session_id = fields.UUID()
    editable_until = fields.DateTime()


class RatingAverageSchema(ResponseSchema):
    rating_count = fields.Integer()
    average_stars = fields.Float(allow_none=True)


class RatingSummarySchema(RatingAverageSchema):
    """`starCounts` holds the number of ratings with one star first, and with five last."""

    star_counts = fields.List(fields.Integer())
    comments = fields.List(fields.Nested(RatingCommentSchema))


class SessionFeedbackSchema(RatingAverageSchema):
    session_id = fields.UUID()
    open_question_count = fields.Integer()
