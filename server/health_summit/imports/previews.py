"""Stores and reads a job's preview."""

from collections.abc import Sequence
from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert

from health_summit.extensions import db
from health_summit.imports.files.text import format_cell, truncate_text
from health_summit.imports.models import ImportJob, ImportPage, ImportStatus
from health_summit.imports.report import Action, Plan, RowResult, count_actions
from health_summit.imports.service import ImportFile

PAGE_SIZE = 100
EXAMPLE_ROW_COUNT = 20
MAX_LABEL_LENGTH = 60


def store_preview(job: ImportJob, file: ImportFile, plan: Plan | None) -> None:
    """Make `job` ready. `plan` is None while `file` has missing fields."""
    rows = plan.rows if plan else []
    job.status = ImportStatus.READY
    job.counts = count_actions(rows)
    job.lost_reservation_ids = list(plan.lost_reservation_ids) if plan else []
    job.preview = {
        "columns": [] if file.table.has_fixed_columns else list_columns(file),
        "matches": [
            {"field": name, "column_index": index} for name, index in file.column_indexes.items()
        ],
        "missing_fields": file.missing_fields,
        "notes": [asdict(note) for note in plan.notes] if plan else [],
        "lost_seat_count": len(job.lost_reservation_ids),
    }
    delete_pages(job)
    for action in Action:
        store_pages(job, action, [row for row in rows if row.action is action])


def list_columns(file: ImportFile) -> list[dict[str, Any]]:
    """Return each column that has a header or a value, with its first value as an example."""
    examples: dict[int, str] = {}
    for row in file.table.rows[:EXAMPLE_ROW_COUNT]:
        for index, cell in enumerate(row.cells):
            if text := format_cell(cell):
                examples.setdefault(index, text)
    return [
        {
            "index": index,
            "header": truncate_text(header, MAX_LABEL_LENGTH),
            "example": truncate_text(examples.get(index, ""), MAX_LABEL_LENGTH),
        }
        for index, header in enumerate(file.table.headers)
        if header or index in examples
    ]


def store_pages(job: ImportJob, action: Action, rows: Sequence[RowResult]) -> None:
    # Rows with a remark come first, so that they are not lost among thousands.
    rows = sorted(rows, key=lambda row: not row.notes)
    for index, offset in enumerate(range(0, len(rows), PAGE_SIZE)):
        page_rows = [
            {
                "line": row.line,
                "cells": row.values,
                "previous_cells": row.previous_values,
                "notes": [asdict(note) for note in row.notes],
            }
            for row in rows[offset : offset + PAGE_SIZE]
        ]
        db.session.execute(
            insert(ImportPage).values(job_id=job.id, action=action, index=index, rows=page_rows)
        )


def list_rows(job_id: UUID, action: Action, page_index: int) -> list[dict[str, Any]]:
    page = db.session.get(ImportPage, (job_id, action, page_index))
    return page.rows if page else []


def delete_pages(job: ImportJob) -> None:
    db.session.execute(delete(ImportPage).filter_by(job_id=job.id))
