from marshmallow import ValidationError, fields, validate

from health_summit.core.idempotency import ClientId
from health_summit.core.schemas import RequestSchema, ResponseSchema, Text
from health_summit.polls.models import PollStatus

MAX_QUESTION_LENGTH = 200
MAX_LABEL_LENGTH = 100
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 8


class PollOptionSchema(ResponseSchema):
    id = fields.UUID()
    label = fields.String()


class PollOptionResultSchema(ResponseSchema):
    option_id = fields.UUID()
    vote_count = fields.Integer()
    percentage = fields.Integer()


class PollResultsSchema(ResponseSchema):
    """`voteCount` never decreases, so it orders results that arrive from different workers."""

    poll_id = fields.UUID()
    vote_count = fields.Integer()
    options = fields.List(fields.Nested(PollOptionResultSchema))


class PollSchema(ResponseSchema):
    """`results` is null for a user who may not see them yet."""

    id = fields.UUID(attribute="poll.id")
    session_id = fields.UUID(attribute="poll.session_id", allow_none=True)
    question = fields.String(attribute="poll.question")
    status = fields.Enum(PollStatus, attribute="poll.status", by_value=True)
    opened_at = fields.DateTime(attribute="poll.opened_at", allow_none=True)
    options = fields.List(fields.Nested(PollOptionSchema), attribute="poll.options")
    my_option_id = fields.UUID(allow_none=True)
    results = fields.Nested(PollResultsSchema, allow_none=True)


class PollOptionInputSchema(RequestSchema):
    label = Text(min_length=1, max_length=MAX_LABEL_LENGTH, required=True)


def require_distinct_labels(options: list[dict[str, str]]) -> None:
    if len({option["label"].casefold() for option in options}) < len(options):
        raise ValidationError("Labels must be distinct.")


class PollInputSchema(RequestSchema):
    session_id = fields.UUID(allow_none=True, load_default=None)
    question = Text(min_length=1, max_length=MAX_QUESTION_LENGTH, required=True)
    options = fields.List(
        fields.Nested(PollOptionInputSchema),
        required=True,
        validate=[validate.Length(MIN_OPTION_COUNT, MAX_OPTION_COUNT), require_distinct_labels],
    )


class PollCreationSchema(PollInputSchema):
    id = ClientId()


class PollStatusInputSchema(RequestSchema):
    status = fields.Enum(PollStatus, by_value=True, required=True)


class VoteInputSchema(RequestSchema):
    option_id = fields.UUID(required=True)


class PollSubscriptionSchema(RequestSchema):
    poll_id = fields.UUID(required=True)
