"""Matches column headers to an importer's fields."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from health_summit.imports.files.text import format_cell, normalize_words

# The column index of each field, or None for a field that the file lacks.
ColumnIndexes = Mapping[str, int | None]


@dataclass(frozen=True)
class ColumnSpec:
    # The comma-separated headers of each field, best first. Earlier fields choose first.
    headers_by_field: Mapping[str, str]
    # At least one field of each group needs a column.
    required_groups: Sequence[Sequence[str]]

    def match_columns(self, headers: Sequence[object]) -> ColumnIndexes:
        """Give each field its best header. Of two equal headers, the first is used."""
        unused_indexes: dict[str, int] = {}
        for index, header in enumerate(headers):
            unused_indexes.setdefault(normalize_header(format_cell(header)), index)

        indexes: dict[str, int | None] = {}
        for field_name, known_headers in self.headers_by_field.items():
            keys = map(normalize_header, known_headers.split(","))
            key = next((key for key in keys if key in unused_indexes), None)
            indexes[field_name] = unused_indexes.pop(key) if key else None
        return indexes

    def count_matches(self, headers: Sequence[object]) -> int:
        return sum(index is not None for index in self.match_columns(headers).values())

    def list_missing_fields(self, indexes: ColumnIndexes) -> list[str]:
        return [
            group[0]
            for group in self.required_groups
            if all(indexes[field_name] is None for field_name in group)
        ]


def normalize_header(header: str) -> str:
    # Eventbrite's "Attendee #" is not "Attendee".
    return normalize_words(header.replace("#", "number")).replace(" ", "")
