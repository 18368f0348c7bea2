"""Base schemas and fields. Attributes are snake_case; JSON names are camelCase."""

import re
from datetime import UTC, datetime
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate
from marshmallow.utils import get_value
from sqlalchemy import Row

UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    """Validates input. Unknown fields are refused."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Serializes output. Every field is present; a nullable one declares `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # The default tries `obj[attr]` first, which raises for each field of each result row.
        if type(obj) is Row:
            return getattr(obj, attr, default)
        return get_value(obj, attr, default)


class Text(fields.String):
    """Trimmed text of bounded length, without the characters that PostgreSQL cannot store."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length or None, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Must not contain NUL or unpaired surrogate characters.")
        return text.strip()


class EmailAddress(Text):
    """An e-mail address, trimmed and in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, validate=validate.Email(), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).lower()


class Flag(fields.Boolean):
    """A JSON boolean. Strings and numbers are refused."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class Instant(fields.AwareDateTime):
    """An ISO 8601 time with an offset, between the years 2000 and 2999, converted to UTC."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, attr, data, **kwargs)
        if not 2000 <= instant.year <= 2999:
            raise ValidationError("Year must be between 2000 and 2999.")
        return instant.astimezone(UTC)


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_messages = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), data_key="fields"
    )
    details = fields.Dict(keys=fields.String())
