"""Uploaded imports. An organisation's jobs run one at a time, in the order of upload."""

import logging
from dataclasses import asdict
from datetime import UTC, datetime
from functools import partial
from typing import IO, Any
from uuid import UUID

from celery import shared_task
from sqlalchemy import Select, select, update

from verandah.audit import add_record, set_audit_actor
from verandah.database import organisation_transaction
from verandah.errors import NotFoundError, PayloadTooLargeError
from verandah.extensions import db
from verandah.locks import try_acquire_lock
from verandah.models.imports import ImportJob, ImportKind, ImportStatus
from verandah.models.organisations import Organisation
from verandah.notifications.background import publish_after_commit
from verandah.provider.authentication import ProviderCaller
from verandah.provider.imports.errors import InvalidFileError, build_file_error
from verandah.provider.imports.schemas import load_import_options
from verandah.provider.imports.service import Stage, import_file
from verandah.provider.imports.table import MAX_FILE_BYTES

MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


def create_import_job(
    caller: ProviderCaller, kind: ImportKind, file: IO[bytes], options: dict[str, Any]
) -> ImportJob:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"file exceeds the limit of {MAX_FILE_BYTES} bytes")
    job = ImportJob(
        org_id=caller.organisation.id,
        api_key_id=caller.api_key.id,
        kind=kind,
        options=options,
        content=content,
        status=ImportStatus.PENDING,
        created_at=caller.now,
    )
    add_record(job)
    _enqueue_after_commit(job.org_id)
    return job


def get_import_job(org_id: UUID, import_id: UUID) -> ImportJob:
    job = db.session.get(ImportJob, (org_id, import_id))
    if job is None:
        raise NotFoundError(f"import_id={import_id} not found")
    return job


def resume_pending_imports(organisation: Organisation, now: datetime) -> None:
    """Enqueue the jobs that were uploaded while Redis was down, or whose worker stopped."""
    if db.session.scalar(_select_next_job(organisation.id)) is not None:
        _enqueue_after_commit(organisation.id)


@shared_task
def run_pending_imports(org_id: UUID) -> None:
    while _run_next_job(org_id):
        pass


def _enqueue_after_commit(org_id: UUID) -> None:
    publish_after_commit(partial(run_pending_imports.delay, org_id))


def _select_next_job(org_id: UUID) -> Select[ImportJob]:
    return (
        select(ImportJob)
        .where(ImportJob.org_id == org_id, ImportJob.status == ImportStatus.PENDING)
        .order_by(ImportJob.created_at)
        .limit(1)
    )


def _run_next_job(org_id: UUID) -> bool:
    """Return whether a job was attempted. Its result commits together with its records."""
    with organisation_transaction(org_id):
        if not try_acquire_lock(org_id, ImportJob.__tablename__):
            return False
        job = db.session.scalar(_select_next_job(org_id))
        if job is None:
            return False
        if job.attempt_count >= MAX_ATTEMPT_COUNT:
            message = "The server could not complete the import; nothing changed. Send it again."
            _fail_job(job, build_file_error(message))
            return True
        _update_job_now(job, attempt_count=job.attempt_count + 1)
        try:
            _finish_job(job, ImportStatus.SUCCEEDED, _import_job_file(job))
        except InvalidFileError as error:
            _fail_job(job, error)
        except Exception:
            # The job stays pending for another attempt, which a deadlock or a restart needs.
            logger.exception("import attempt failed: import_id=%s", job.id)
            db.session.rollback()
    return True


def _import_job_file(job: ImportJob) -> dict[str, Any]:
    def store_progress(stage: Stage, completed_row_count: int, total_row_count: int) -> None:
        counts = {"completed_row_count": completed_row_count, "total_row_count": total_row_count}
        _update_job_now(job, progress={"stage": stage, **counts})

    set_audit_actor(api_key_id=job.api_key_id)
    organisation = db.session.get_one(Organisation, job.org_id)
    options = load_import_options(job.kind, job.options)
    content = job.content or b""
    return import_file(organisation, job.kind, content, options, datetime.now(UTC), store_progress)


def _update_job_now(job: ImportJob, **values: Any) -> None:
    """Commit `values` in a separate transaction, which outlives a failure of the import's."""
    statement = update(ImportJob).where(ImportJob.org_id == job.org_id, ImportJob.id == job.id)
    with organisation_transaction(job.org_id):
        db.session.execute(statement.values(**values))


def _fail_job(job: ImportJob, error: InvalidFileError) -> None:
    errors = [asdict(row_error) for row_error in error.errors]
    _finish_job(job, ImportStatus.FAILED, {"errors": errors, "error_count": error.error_count})


def _finish_job(job: ImportJob, status: ImportStatus, result: dict[str, Any]) -> None:
    job.status = status
    job.result = result
    job.content = None
    job.finished_at = datetime.now(UTC)
