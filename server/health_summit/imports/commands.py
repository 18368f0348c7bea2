"""`flask import-participants` and `flask import-programme`."""

import json
from typing import BinaryIO

import click
from flask_smorest import Blueprint

from health_summit.core.transaction import open_transaction
from health_summit.core.uploads import MAX_UPLOAD_BYTES, FileTooLargeError
from health_summit.errors import ApiError
from health_summit.imports.models import ImportKind
from health_summit.imports.report import Action, Note, Plan, RowResult, count_actions
from health_summit.imports.service import ImportFile, plan_import, read_file

blueprint = Blueprint("import_commands", __name__, cli_group=None)

file_argument = click.argument("file", type=click.File("rb"))
dry_run_option = click.option("--dry-run", is_flag=True, help="Print the rows; write nothing.")


@blueprint.cli.command("import-participants")
@file_argument
@dry_run_option
def import_participants(file: BinaryIO, dry_run: bool) -> None:
    """Add and update participants from FILE (CSV or XLSX)."""
    run_import(ImportKind.PARTICIPANTS, file, dry_run=dry_run)


@blueprint.cli.command("import-programme")
@file_argument
@dry_run_option
@click.option("--release-seats", is_flag=True, help="Accept the lost seats that a dry run lists.")
def import_programme(file: BinaryIO, dry_run: bool, release_seats: bool) -> None:
    """Add and update sessions from FILE (CSV, XLSX or a pretalx or frab schedule.json)."""
    run_import(ImportKind.PROGRAMME, file, dry_run=dry_run, release_seats=release_seats)


def run_import(
    kind: ImportKind, stream: BinaryIO, *, dry_run: bool, release_seats: bool = False
) -> None:
    try:
        with open_transaction():
            file = read_stream(kind, stream)
            plan = plan_import(file, will_write=not dry_run)
            refusal = find_refusal(plan, accepts_lost_seats=dry_run or release_seats)
            if not dry_run and not refusal:
                plan.write()
    except ApiError as error:
        raise click.ClickException(str(error)) from None

    click.echo("\n".join(map(format_row, plan.rows)))
    for note in plan.notes:
        click.echo(format_note(note), err=True)
    if unread_headers := list_unread_headers(file):
        click.echo(f"Columns not read: {', '.join(map(quote_text, unread_headers))}.", err=True)
    if refusal:
        raise click.ClickException(f"{refusal} Nothing was written.")
    totals = ", ".join(f"{action} {count}" for action, count in count_actions(plan.rows).items())
    click.echo(f"{'Dry run' if dry_run else 'Imported'}: {totals}.", err=True)


def read_stream(kind: ImportKind, stream: BinaryIO) -> ImportFile:
    content = stream.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise FileTooLargeError
    file = read_file(kind, content, {})
    if file.missing_fields:
        raise click.ClickException(
            f"Missing column: {', '.join(file.missing_fields)}. The headers are "
            f"{file.table.headers}; rename them, or match the columns in the app."
        )
    return file


def list_unread_headers(file: ImportFile) -> list[str]:
    read_indexes = set(file.column_indexes.values())
    return [
        header
        for index, header in enumerate(file.table.headers)
        if header and index not in read_indexes
    ]


def find_refusal(plan: Plan, *, accepts_lost_seats: bool) -> str | None:
    if all(row.action is Action.SKIP for row in plan.rows):
        return "Every row was skipped."
    if plan.lost_reservation_ids and not accepts_lost_seats:
        return "The moves cost the seats listed above; pass --release-seats to accept that."
    return None


def format_row(row: RowResult) -> str:
    values = (f"{name}={quote_text(value)}" for name, value in row.values.items() if value)
    return " ".join([f"line {row.line}: {row.action}", *values, *map(format_note, row.notes)])


def format_note(note: Note) -> str:
    """Return, for example, `(invalid time: start "25:00")`."""
    parts = [] if note.field in note.code else [note.field]
    if note.value:
        parts.append(quote_text(note.value))
    label = note.code.replace("_", " ")
    return f"({label}: {' '.join(parts)})" if parts else f"({label})"


def quote_text(text: str) -> str:
    """Quote `text` and escape its line breaks, so that a row stays on one line."""
    return json.dumps(text, ensure_ascii=False)
