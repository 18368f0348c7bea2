"""A file's rows below its header, whatever the format."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import chain, islice
from typing import NamedTuple

from health_summit.imports.files.columns import ColumnSpec
from health_summit.imports.files.text import format_cell
from health_summit.imports.report import ImportRefusedError, Note

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 20
MIN_HEADER_MATCH_COUNT = 2
EMAIL_OR_TIME = re.compile(r"\w@\w|\d:\d\d")


class Row(NamedTuple):
    line: int
    cells: Sequence[object]
    # An unquoted separator has shifted this row's cells.
    has_extra_cells: bool = False


@dataclass
class Table:
    headers: list[str]
    rows: list[Row]
    notes: list[Note] = field(default_factory=list)
    # True for schedule.json, whose fields need no matching.
    has_fixed_columns: bool = False


def count_values(row: Row) -> int:
    return sum(bool(format_cell(cell)) for cell in row.cells)


def score_header(rows: Iterable[Row], spec: ColumnSpec) -> tuple[int, int]:
    """Rank one way of reading a file by the known headers, then the values, of its best row."""
    first_rows = islice(rows, HEADER_SEARCH_ROW_COUNT)
    scores = ((spec.count_matches(row.cells), count_values(row)) for row in first_rows)
    return max(scores, default=(0, 0))


def split_header(rows: Iterator[Row], spec: ColumnSpec) -> tuple[list[str], Iterator[Row]]:
    """Return the headers and the rows below them. Title rows above the header are dropped."""
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    if not first_rows:
        return [], rows
    header_row = max(first_rows, key=lambda row: spec.count_matches(row.cells))
    is_recognized = spec.count_matches(header_row.cells) >= MIN_HEADER_MATCH_COUNT
    if not is_recognized:
        header_row = max(first_rows, key=count_values)

    headers = [format_cell(cell) for cell in header_row.cells]
    if not is_recognized and any(EMAIL_OR_TIME.search(header) for header in headers):
        # The file has no header: its first row is data.
        return [""] * max(len(row.cells) for row in first_rows), chain(first_rows, rows)
    return headers, chain(first_rows[first_rows.index(header_row) + 1 :], rows)


def collect_rows(rows: Iterable[Row]) -> list[Row]:
    """Return `rows` as a list. Reading stops at the first row past `MAX_ROW_COUNT`."""
    collected_rows = list(islice(rows, MAX_ROW_COUNT + 1))
    require_bounded_row_count(len(collected_rows))
    if not collected_rows:
        raise ImportRefusedError("import_empty", "The file is empty: it has no data rows.")
    return collected_rows


def require_bounded_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportRefusedError(
            "import_too_many_rows", f"The file has more than {MAX_ROW_COUNT} rows."
        )
