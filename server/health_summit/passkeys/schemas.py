from marshmallow import fields

from health_summit.core.schemas import RequestSchema, ResponseSchema


class PasskeySchema(ResponseSchema):
    id = fields.UUID()
    provider_name = fields.String(allow_none=True)
    created_at = fields.DateTime()
    last_used_at = fields.DateTime(allow_none=True)


class PasskeyOptionsSchema(ResponseSchema):
    """`options` is in WebAuthn's JSON format, for the phone's credential manager."""

    options = fields.Dict()


class PasskeyCredentialSchema(RequestSchema):
    """`credential` is the credential manager's response, in WebAuthn's JSON format."""

    credential = fields.Dict(required=True)
