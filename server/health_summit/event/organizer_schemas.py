from datetime import date
from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate, validates_schema

from health_summit.core.idempotency import ClientId
from health_summit.core.schemas import EmailAddress, Flag, RequestSchema, Text

MAX_CATEGORY_COUNT = 100
MAX_LEGAL_TEXT_LENGTH = 20_000
DATE_RANGE = validate.Range(date(2001, 1, 1), date(2998, 12, 31))
# "localtime" and "Factory" are files of the zone database, but no places.
TIME_ZONE_NAMES = available_timezones() - {"localtime", "Factory"}


def validate_time_zone(name: str) -> None:
    if name not in TIME_ZONE_NAMES:
        raise ValidationError("Must be an IANA time zone name, such as Europe/Berlin.")


class EventUpdateSchema(RequestSchema):
    name = Text(min_length=1, max_length=100, required=True)
    first_day = fields.Date(required=True, validate=DATE_RANGE)
    second_day = fields.Date(required=True, validate=DATE_RANGE)
    time_zone = Text(max_length=64, required=True, validate=validate_time_zone)
    opens_at = fields.Time("%H:%M", required=True)
    closes_at = fields.Time("%H:%M", required=True)
    venue_name = Text(min_length=1, max_length=120, required=True)
    venue_address = Text(max_length=200, load_default="")
    latitude = fields.Float(load_default=None, validate=validate.Range(-90, 90))
    longitude = fields.Float(load_default=None, validate=validate.Range(-180, 180))
    meeting_points = fields.List(
        Text(min_length=1, max_length=60), required=True, validate=validate.Length(1, 20)
    )
    support_email = EmailAddress(required=True)
    code_of_conduct = Text(max_length=MAX_LEGAL_TEXT_LENGTH, load_default="")
    privacy_text = Text(max_length=MAX_LEGAL_TEXT_LENGTH, load_default="")
    move_plans = Flag(
        load_default=False,
        metadata={"description": "Confirms that sessions and meetings follow new dates or zone."},
    )

    @validates_schema
    def validate_field_pairs(self, values: dict[str, Any], **_kwargs: Any) -> None:
        if values["second_day"] <= values["first_day"]:
            raise ValidationError("Must be after firstDay.", "secondDay")
        if values["closes_at"] <= values["opens_at"]:
            raise ValidationError("Must be after opensAt.", "closesAt")
        if (values["latitude"] is None) != (values["longitude"] is None):
            raise ValidationError("Must be given together with latitude.", "longitude")


class CategoryNameSchema(RequestSchema):
    name = Text(min_length=1, max_length=40, required=True)


class CategoryCreationSchema(CategoryNameSchema):
    id = ClientId()


class CategoryOrderSchema(RequestSchema):
    category_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_CATEGORY_COUNT)
    )
