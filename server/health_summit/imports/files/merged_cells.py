"""Repeats a vertically merged cell, such as a date or a room, in each row that it spans."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from health_summit.imports.files.table import Row

MERGED_RANGE = re.compile(rb'<(?:\w+:)?mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"')

# The last line of each merged range, by its first line and then by its first column's index.
MergedRanges = dict[int, dict[int, int]]


def read_merged_ranges(reader: ExcelReader, sheet_title: str) -> MergedRanges:
    """Read the ranges from the sheet's XML, because openpyxl's read-only mode omits them."""
    paths_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
    sheet_xml = reader.archive.read(paths_by_title[sheet_title])
    ranges: MergedRanges = defaultdict(dict)
    for column, first_line, last_line in MERGED_RANGE.findall(sheet_xml):
        ranges[int(first_line)][column_index_from_string(column.decode()) - 1] = int(last_line)
    return ranges


def fill_merged_cells(rows: Iterable[Row], ranges: MergedRanges) -> Iterator[Row]:
    # The value and the last line of the latest range, by column index.
    spans: dict[int, tuple[object, int]] = {}
    for row in rows:
        cells = dict(enumerate(row.cells))
        cells |= {index: value for index, (value, end) in spans.items() if row.line <= end}
        for index, last_line in ranges.get(row.line, {}).items():
            if index in cells:
                spans[index] = cells[index], last_line
        yield Row(row.line, [cells.get(index) for index in range(max(cells) + 1)])
