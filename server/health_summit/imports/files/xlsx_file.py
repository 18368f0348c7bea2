"""Reads Excel workbooks."""

from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from typing import cast
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.worksheet import Worksheet

from health_summit.imports.files.columns import ColumnSpec
from health_summit.imports.files.merged_cells import fill_merged_cells, read_merged_ranges
from health_summit.imports.files.table import (
    MAX_COLUMN_COUNT,
    Row,
    Table,
    collect_rows,
    require_bounded_row_count,
    score_header,
    split_header,
)
from health_summit.imports.files.text import build_unreadable_error
from health_summit.imports.report import ImportRefusedError, Note, NoteCode

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_EXPANDED_BYTES = 100 * 1024 * 1024
HEADER_ROW_COUNT = 1
LAST_EXCEL_ROW = 1_048_576


def read_xlsx(content: bytes, spec: ColumnSpec) -> Table:
    """Read the visible sheet that has the most headers of `spec`."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            require_bounded_size(archive)
            require_bounded_sheets(archive)
        reader = ExcelReader(BytesIO(content), read_only=True, data_only=True)
        reader.read()
        with closing(reader.wb):
            return read_best_sheet(reader, spec)
    except ImportRefusedError:
        raise
    except Exception as error:
        # openpyxl has no error class of its own: a damaged file raises any of a dozen others.
        raise build_unreadable_error() from error


def require_bounded_size(archive: ZipFile) -> None:
    # `zipfile` never reads past a member's declared size, so the sum is a true bound.
    expanded_size = sum(member.file_size for member in archive.infolist())
    if expanded_size > MAX_EXPANDED_BYTES:
        raise ImportRefusedError(
            "import_workbook_too_large",
            f"The workbook expands to {expanded_size} bytes; the limit is {MAX_EXPANDED_BYTES}.",
        )


def require_bounded_sheets(archive: ZipFile) -> None:
    """Refuse an overlong sheet from its raw XML, which openpyxl would take seconds to parse."""
    for name in archive.namelist():
        if name.startswith("xl/worksheets/"):
            xml_rows = archive.read(name).split(b"</row>", LAST_EXCEL_ROW)
            row_count = sum(b"</v>" in row or b"</is>" in row for row in xml_rows)
            require_bounded_row_count(row_count - HEADER_ROW_COUNT)


def read_best_sheet(reader: ExcelReader, spec: ColumnSpec) -> Table:
    all_sheets = cast(list[Worksheet], reader.wb.worksheets)
    sheets = [sheet for sheet in all_sheets if sheet.sheet_state == "visible"]
    scores = {sheet: score_header(iterate_rows(sheet), spec) for sheet in sheets}
    best_sheet = max(sheets, key=lambda sheet: scores[sheet])
    headers, rows = split_header(iterate_rows(best_sheet), spec)
    rows = fill_merged_cells(rows, read_merged_ranges(reader, best_sheet.title))
    table = Table(headers, collect_rows(rows))
    ignored_titles = [
        sheet.title for sheet in sheets if sheet is not best_sheet and any(scores[sheet])
    ]
    if ignored_titles:
        table.notes.append(Note(NoteCode.SHEETS_IGNORED, value=", ".join(ignored_titles)))
    return table


def iterate_rows(sheet: Worksheet) -> Iterator[Row]:
    """Yield each row that has a value, without its trailing empty cells."""
    # Explicit bounds, because exporters declare wrong dimensions.
    rows = sheet.iter_rows(max_row=LAST_EXCEL_ROW, max_col=MAX_COLUMN_COUNT, values_only=True)
    for line, cells in enumerate(rows, start=1):
        if any(cells) and any(str(cell).strip() for cell in filter(None, cells)):
            last_index = max(index for index, cell in enumerate(cells) if cell is not None)
            yield Row(line, cells[: last_index + 1])
