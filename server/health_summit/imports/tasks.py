"""Parses and writes imports in the worker, so that no request waits for them."""

from typing import Any
from uuid import UUID

from flask import current_app

from health_summit.core.transaction import roll_back_transaction
from health_summit.errors import ApiError
from health_summit.extensions import celery, db
from health_summit.imports.models import ImportJob, ImportStatus
from health_summit.imports.previews import delete_pages, store_preview
from health_summit.imports.report import Note, NoteCode, count_actions
from health_summit.imports.service import plan_import, read_file

PENDING_STATUSES = (ImportStatus.READING, ImportStatus.IMPORTING)


@celery.task
def process_import_job(job_id: str) -> None:
    """Build the job's preview or, once it is confirmed, import its file."""
    job = db.session.get(ImportJob, UUID(job_id), with_for_update=True)
    if job is None or job.status not in PENDING_STATUSES:
        return
    try:
        advance_job(job)
    except ApiError as error:
        fail_job(job, error.body)
    except Exception:
        current_app.logger.exception("Import job %s failed.", job_id)
        fail_job(job, {"code": "internal_server_error", "message": "The import failed."})


def advance_job(job: ImportJob) -> None:
    file = read_file(job.kind, job.content or b"", job.column_overrides)
    if file.missing_fields:
        store_preview(job, file, None)
        return
    is_confirmed = job.status is ImportStatus.IMPORTING
    plan = plan_import(file, will_write=is_confirmed)
    if is_confirmed and plan.lost_reservation_ids <= set(job.lost_reservation_ids):
        plan.write()
        job.counts = count_actions(plan.rows)
        finish_job(job, ImportStatus.DONE)
        return
    if is_confirmed:
        plan.notes.insert(0, Note(NoteCode.SEATS_CHANGED_SINCE_PREVIEW))
    store_preview(job, file, plan)


def fail_job(job: ImportJob, error_body: dict[str, Any]) -> None:
    roll_back_transaction()
    job.error = error_body
    finish_job(job, ImportStatus.FAILED)


def finish_job(job: ImportJob, status: ImportStatus) -> None:
    """Set the final `status`, and erase the personal data in the file and its preview."""
    job.status = status
    job.content = None
    job.preview = None
    delete_pages(job)
