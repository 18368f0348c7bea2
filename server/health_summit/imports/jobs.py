"""The steps that an organizer takes with an import job. Each returns without waiting."""

from uuid import UUID

from sqlalchemy import select

from health_summit.core.clock import get_now
from health_summit.core.jobs import enqueue_after_commit
from health_summit.errors import ConflictError, InvalidInputError, NotFoundError
from health_summit.extensions import db
from health_summit.imports.models import ImportJob, ImportKind, ImportStatus
from health_summit.imports.retention import delete_jobs
from health_summit.imports.service import COLUMN_SPECS
from health_summit.imports.tasks import process_import_job


def create_job(kind: ImportKind, content: bytes) -> ImportJob:
    job = ImportJob(kind=kind, content=content)
    db.session.add(job)
    db.session.flush()
    return enqueue_job(job, ImportStatus.READING)


def get_job(job_id: UUID) -> ImportJob:
    job = db.session.get(ImportJob, job_id)
    if job is None:
        raise NotFoundError("Import", code="import_expired")
    return job


def match_column(job_id: UUID, field_name: str, column_index: int | None) -> ImportJob:
    """Read `field_name` from the column at `column_index`, or from none, and preview again."""
    job = lock_ready_job(job_id)
    if field_name not in COLUMN_SPECS[job.kind].headers_by_field:
        raise InvalidInputError({"field": [f"Not a field of a {job.kind} import."]})
    columns = job.preview["columns"] if job.preview else []
    if column_index not in (None, *(column["index"] for column in columns)):
        raise InvalidInputError({"columnIndex": ["Not a column of the file."]})
    job.column_overrides = job.column_overrides | {field_name: column_index}
    return enqueue_job(job, ImportStatus.READING)


def confirm_job(job_id: UUID) -> ImportJob:
    """Start the import. Repeating the request changes nothing more."""
    job = get_job(job_id)
    if job.status in (ImportStatus.IMPORTING, ImportStatus.DONE):
        return job
    job = lock_ready_job(job_id)
    if job.preview and job.preview["missing_fields"]:
        raise ConflictError("import_not_ready", "A required field has no column.")
    return enqueue_job(job, ImportStatus.IMPORTING)


def discard_job(job_id: UUID) -> None:
    """Delete the job with its file, unless it is confirmed and still has to run."""
    delete_jobs((ImportJob.id == job_id) & (ImportJob.status != ImportStatus.IMPORTING))


def lock_ready_job(job_id: UUID) -> ImportJob:
    # With the status in the condition, the query never waits for the worker's lock.
    job = db.session.scalar(
        select(ImportJob).filter_by(id=job_id, status=ImportStatus.READY).with_for_update()
    )
    if job is None:
        raise ConflictError("import_not_ready", f"The import is {get_job(job_id).status}.")
    return job


def enqueue_job(job: ImportJob, status: ImportStatus) -> ImportJob:
    job.status = status
    job.updated_at = get_now()
    enqueue_after_commit(process_import_job, str(job.id))
    return job
