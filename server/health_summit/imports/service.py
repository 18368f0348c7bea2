"""The import service, behind both the organizer's routes and the command line."""

import re
from dataclasses import dataclass

from sqlalchemy import func, select

from health_summit.extensions import db
from health_summit.imports.files.columns import ColumnIndexes
from health_summit.imports.files.csv_file import read_csv
from health_summit.imports.files.record import Record
from health_summit.imports.files.schedule_json import read_schedule_json
from health_summit.imports.files.table import Table
from health_summit.imports.files.text import decode_text
from health_summit.imports.files.xlsx_file import ZIP_SIGNATURE, read_xlsx
from health_summit.imports.models import ImportKind
from health_summit.imports.participants import rows as participant_rows
from health_summit.imports.participants.plan import plan_participants
from health_summit.imports.programme import rows as programme_rows
from health_summit.imports.programme.plan import plan_programme
from health_summit.imports.report import ImportRefusedError, Plan

COLUMN_SPECS = {
    ImportKind.PARTICIPANTS: participant_rows.COLUMN_SPEC,
    ImportKind.PROGRAMME: programme_rows.COLUMN_SPEC,
}
# The second alternative finds a schedule below a comment, so that it is refused as invalid JSON.
JSON_START = re.compile(r'\A\s*(\{|\[[{\r\n])|"schedule":\s*\{')


@dataclass
class ImportFile:
    kind: ImportKind
    table: Table
    column_indexes: ColumnIndexes
    # Required fields without a column. The file cannot be planned while there are any.
    missing_fields: list[str]


def read_file(kind: ImportKind, content: bytes, column_overrides: ColumnIndexes) -> ImportFile:
    """Parse `content` and match its columns, or raise `ImportRefusedError`."""
    spec = COLUMN_SPECS[kind]
    table = read_table(kind, content)
    indexes = {**spec.match_columns(table.headers), **column_overrides}
    return ImportFile(kind, table, indexes, spec.list_missing_fields(indexes))


def read_table(kind: ImportKind, content: bytes) -> Table:
    """Choose the reader by content, because file names from phones are unreliable."""
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content, COLUMN_SPECS[kind])
    text = decode_text(content)
    if not JSON_START.search(text):
        return read_csv(text, COLUMN_SPECS[kind])
    if kind is ImportKind.PARTICIPANTS:
        raise ImportRefusedError(
            "import_json_not_supported", "The file is JSON; participants must be CSV or XLSX."
        )
    return read_schedule_json(text)


def plan_import(file: ImportFile, *, will_write: bool) -> Plan:
    """Decide the action for each row.

    With `will_write`, the locks are taken that keep the plan valid until `plan.write()`.
    """
    if will_write:
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("imports"))))
    records = (Record(row, file.column_indexes) for row in file.table.rows)
    if file.kind is ImportKind.PARTICIPANTS:
        plan = plan_participants(records)
    else:
        plan = plan_programme(records, will_write=will_write)
    plan.notes += file.table.notes
    return plan
