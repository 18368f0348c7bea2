"""Reads one row's cells by field name."""

from marshmallow import ValidationError

from health_summit.core.schemas import EmailAddress
from health_summit.imports.files.columns import ColumnIndexes
from health_summit.imports.files.table import Row
from health_summit.imports.files.text import format_cell, truncate_text
from health_summit.imports.report import Note, NoteCode, RowError, RowResult

EMAIL_FIELD = EmailAddress()


class Record:
    """A row with its column matches, and the `result` that collects its remarks."""

    def __init__(self, row: Row, indexes: ColumnIndexes) -> None:
        self.row = row
        self.indexes = indexes
        self.result = RowResult(row.line)

    def get_cell(self, field_name: str) -> object:
        index = self.indexes[field_name]
        return self.row.cells[index] if index is not None and index < len(self.row.cells) else None

    def get_text(self, field_name: str) -> str:
        """Return the value on one line, or an empty string if the row has none."""
        return " ".join(format_cell(self.get_cell(field_name)).split())

    def get_bounded_text(
        self, field_name: str, max_length: int, *, is_multiline: bool = False
    ) -> str:
        """Return the value cut to `max_length`, with a remark if it was longer."""
        text = format_cell(self.get_cell(field_name)) if is_multiline else self.get_text(field_name)
        if len(text) > max_length:
            self.add_note(NoteCode.VALUE_TRUNCATED, field_name, str(max_length))
        return truncate_text(text, max_length)

    def add_note(self, code: NoteCode, field_name: str = "", value: str = "") -> None:
        self.result.notes.append(Note(code, field_name, value))

    def require_aligned_cells(self) -> None:
        if self.row.has_extra_cells:
            raise RowError(NoteCode.MORE_CELLS_THAN_COLUMNS)


def parse_email(text: str, field_name: str) -> str:
    """Return the address in `text`, which may be `mailto:address` or `Name <address>`."""
    address = text.removeprefix("mailto:").rpartition("<")[2].rstrip(">;,.")
    try:
        return EMAIL_FIELD.deserialize(address)
    except ValidationError:
        raise RowError(NoteCode.INVALID_EMAIL, field_name, text) from None
