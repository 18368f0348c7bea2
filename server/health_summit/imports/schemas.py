from marshmallow import fields, validate

from health_summit.core.schemas import ErrorSchema, RequestSchema, ResponseSchema, Text
from health_summit.imports.files.table import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from health_summit.imports.models import ImportKind, ImportStatus
from health_summit.imports.report import Action, NoteCode


class ImportUploadQuerySchema(RequestSchema):
    kind = fields.Enum(ImportKind, by_value=True, required=True)


class ImportRowQuerySchema(RequestSchema):
    action = fields.Enum(Action, by_value=True, required=True)
    page_index = fields.Integer(load_default=0, validate=validate.Range(0, MAX_ROW_COUNT))


class ImportColumnMatchSchema(RequestSchema):
    field = Text(max_length=40, required=True)
    column_index = fields.Integer(
        required=True, strict=True, allow_none=True, validate=validate.Range(0, MAX_COLUMN_COUNT)
    )


class ImportNoteSchema(ResponseSchema):
    code = fields.String(metadata={"enum": [code.value for code in NoteCode]})
    field = fields.String()
    value = fields.String()


class ImportRowSchema(ResponseSchema):
    line = fields.Integer()
    cells = fields.Dict(keys=fields.String(), values=fields.String())
    previous_cells = fields.Dict(keys=fields.String(), values=fields.String())
    notes = fields.List(fields.Nested(ImportNoteSchema))


class ImportColumnSchema(ResponseSchema):
    index = fields.Integer()
    header = fields.String()
    example = fields.String()


class ImportPreviewSchema(ResponseSchema):
    """`columns` is empty for a schedule.json, whose fields need no matching."""

    columns = fields.List(fields.Nested(ImportColumnSchema))
    matches = fields.List(fields.Nested(ImportColumnMatchSchema))
    missing_fields = fields.List(fields.String())
    notes = fields.List(fields.Nested(ImportNoteSchema))
    lost_seat_count = fields.Integer()


class ImportCountsSchema(ResponseSchema):
    add = fields.Integer()
    update = fields.Integer()
    skip = fields.Integer()
    unchanged = fields.Integer()


class ImportJobSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(ImportKind, by_value=True)
    status = fields.Enum(ImportStatus, by_value=True)
    updated_at = fields.DateTime()
    preview = fields.Nested(ImportPreviewSchema, allow_none=True)
    counts = fields.Nested(ImportCountsSchema, allow_none=True)
    error = fields.Nested(ErrorSchema, allow_none=True)
