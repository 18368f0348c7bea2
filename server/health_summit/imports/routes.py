from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from health_summit.core.transaction import commit_transaction
from health_summit.core.uploads import UPLOAD_REQUEST_BODY, read_uploaded_file
from health_summit.imports import jobs, previews, schemas
from health_summit.imports.models import ImportJob, ImportKind
from health_summit.imports.report import Action

blueprint = Blueprint("imports", __name__)


@blueprint.post("/organizer/imports")
@blueprint.doc(requestBody=UPLOAD_REQUEST_BODY)
@blueprint.arguments(schemas.ImportUploadQuerySchema, location="query", as_kwargs=True)
@blueprint.response(202, schemas.ImportJobSchema)
def upload_import(kind: ImportKind) -> ImportJob:
    """Store a file of at most 10 MB and start building its preview."""
    # Releases the connection that authentication used, so a slow upload holds none.
    commit_transaction()
    return jobs.create_job(kind, read_uploaded_file())


@blueprint.get("/organizer/imports/<uuid:job_id>")
@blueprint.response(200, schemas.ImportJobSchema)
def get_import(job_id: UUID) -> ImportJob:
    return jobs.get_job(job_id)


@blueprint.get("/organizer/imports/<uuid:job_id>/rows")
@blueprint.arguments(schemas.ImportRowQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ImportRowSchema(many=True))
def list_import_rows(job_id: UUID, action: Action, page_index: int) -> list[dict[str, Any]]:
    """Return up to 100 preview rows with `action`, those with remarks first."""
    return previews.list_rows(jobs.get_job(job_id).id, action, page_index)


@blueprint.patch("/organizer/imports/<uuid:job_id>/columns")
@blueprint.arguments(schemas.ImportColumnMatchSchema)
@blueprint.response(202, schemas.ImportJobSchema)
def match_import_column(match: dict[str, Any], job_id: UUID) -> ImportJob:
    return jobs.match_column(job_id, match["field"], match["column_index"])


@blueprint.post("/organizer/imports/<uuid:job_id>/confirmation")
@blueprint.response(202, schemas.ImportJobSchema)
def confirm_import(job_id: UUID) -> ImportJob:
    """Start the import. It returns to the preview if it would cost seats not shown there."""
    return jobs.confirm_job(job_id)


@blueprint.delete("/organizer/imports/<uuid:job_id>")
@blueprint.response(204)
def discard_import(job_id: UUID) -> None:
    jobs.discard_job(job_id)
