from typing import Any

from marshmallow import fields, post_load, validate

from health_summit.accounts.models import Role
from health_summit.core.schemas import EmailAddress, Flag, RequestSchema, ResponseSchema, Text
from health_summit.event.schemas import CategoryIds

MAX_NAME_LENGTH = 100
MAX_TITLE_LENGTH = 120
MAX_COMPANY_LENGTH = 120
MAX_BIO_LENGTH = 500
MAX_CATEGORY_COUNT = 5


class PersonSchema(ResponseSchema):
    """What any participant may see of another, wherever a person is named."""

    id = fields.UUID()
    name = fields.String()
    title = fields.String()
    company = fields.String()
    photo_url = fields.String(allow_none=True)
    role = fields.Enum(Role, by_value=True)


class AccountSchema(PersonSchema):
    """The full record, for its owner and for organizers only."""

    email = fields.String(allow_none=True)
    bio = fields.String()
    exhibitor_id = fields.UUID(allow_none=True)
    offer_category_ids = fields.List(fields.UUID())
    seek_category_ids = fields.List(fields.UUID())
    networking_opt_in = fields.Boolean()
    share_email_with_exhibitors = fields.Boolean()
    badge_code = fields.String()
    created_at = fields.DateTime()
    onboarded_at = fields.DateTime(allow_none=True)


class CodeRequestSchema(RequestSchema):
    email = EmailAddress(required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = Text(max_length=6, required=True, validate=validate.Regexp(r"^[0-9]{6}$"))


class SignInSchema(ResponseSchema):
    access_token = fields.String()
    user = fields.Nested(AccountSchema)


class ProfileUpdateSchema(RequestSchema):
    name = Text(min_length=1, max_length=MAX_NAME_LENGTH)
    title = Text(max_length=MAX_TITLE_LENGTH)
    company = Text(max_length=MAX_COMPANY_LENGTH)
    bio = Text(max_length=MAX_BIO_LENGTH)
    photo_url = Text(max_length=100, allow_none=True)
    offer_category_ids = CategoryIds(max_count=MAX_CATEGORY_COUNT)
    seek_category_ids = CategoryIds(max_count=MAX_CATEGORY_COUNT)
    networking_opt_in = Flag()
    share_email_with_exhibitors = Flag()


class OnboardingSchema(ProfileUpdateSchema):
    name = Text(min_length=1, max_length=MAX_NAME_LENGTH, required=True)
    accepts_code_of_conduct = Flag(required=True, validate=validate.Equal(True))

    @post_load
    def remove_consent(self, profile: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        """`onboarded_at` records the consent, so it is no profile attribute."""
        del profile["accepts_code_of_conduct"]
        return profile
