"""Reads delimited text."""

import csv
from collections.abc import Iterator
from io import StringIO

from health_summit.imports.files.columns import ColumnSpec
from health_summit.imports.files.table import (
    MAX_COLUMN_COUNT,
    Row,
    Table,
    collect_rows,
    score_header,
    split_header,
)
from health_summit.imports.report import ImportRefusedError

DELIMITERS = ",;\t|"
SAMPLE_LENGTH = 64 * 1024


def read_csv(text: str, spec: ColumnSpec) -> Table:
    """Read `text` with the delimiter that reveals the most headers of `spec`."""
    sample = text[:SAMPLE_LENGTH]
    delimiter = max(
        DELIMITERS,
        key=lambda candidate: score_header(iterate_rows(sample, candidate, strict=False), spec),
    )
    # Without `strict`, an unclosed quote would silently swallow the rows below it.
    headers, rows = split_header(iterate_rows(text, delimiter, strict=True), spec)
    return Table(
        headers,
        collect_rows(Row(line, cells, any(cells[len(headers) :])) for line, cells, _ in rows),
    )


def iterate_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[Row]:
    """Yield each row that has a value, with the line on which it starts."""
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    line = 1
    try:
        for cells in reader:
            if "".join(cells).strip():
                yield Row(line, cells[:MAX_COLUMN_COUNT])
            line = reader.line_num + 1
    except csv.Error as error:
        raise ImportRefusedError(
            "import_malformed_csv",
            f"Line {line} has a misplaced quotation mark or an oversized cell: {error}.",
            line=line,
        ) from None
