import pytest
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import select, update

from health_summit.core import jobs
from health_summit.core.jobs import Job, TransientJobError, enqueue_after_commit, retry_jobs
from health_summit.core.transaction import open_transaction, roll_back_transaction
from health_summit.extensions import celery, db
from tests.support.database import count_rows, run_concurrently

pending_errors = []
completed_values = []


@celery.task
def record_value(value):
    if pending_errors:
        raise pending_errors.pop()
    completed_values.append(value)


@pytest.fixture(autouse=True)
def _reset_state(monkeypatch):
    pending_errors.clear()
    completed_values.clear()
    monkeypatch.setattr(jobs, "job_publisher", jobs.JobPublisher())


def enqueue_value(value, error=None):
    if error:
        pending_errors.append(error)
    with open_transaction():
        enqueue_after_commit(record_value, value)


def test_finished_job_is_deleted():
    enqueue_value("a")

    assert (completed_values, count_rows(Job)) == (["a"], 0)


def test_rollback_discards_the_job():
    enqueue_after_commit(record_value, "a")
    roll_back_transaction()

    assert (completed_values, count_rows(Job)) == ([], 0)


@pytest.mark.parametrize("error", [TransientJobError("SMTP status 451"), LookupError()])
def test_failed_job_is_retried_after_the_delay(clock, error):
    enqueue_value("a", error)
    retry_jobs()
    assert completed_values == []

    clock.now += jobs.RETRY_DELAY
    retry_jobs()

    assert completed_values == ["a"]


def test_job_published_many_times_runs_once():
    enqueue_value("a", LookupError())
    job_id = db.session.scalar(select(Job.id))

    run_concurrently([lambda: jobs.run_job(job_id)] * 6)

    assert completed_values == ["a"]


def test_job_is_dropped_with_an_error_after_its_last_retry(caplog):
    enqueue_value("a", TransientJobError())
    db.session.execute(update(Job).values(retry_count=jobs.MAX_RETRY_COUNT))
    db.session.commit()

    retry_jobs()

    assert count_rows(Job) == 0
    assert "record_value dropped" in caplog.text


def test_failed_broker_is_tried_once_and_the_jobs_are_kept(monkeypatch):
    attempts = []

    def refuse_publish(*arguments, **_options):
        attempts.append(arguments)
        raise BrokerError

    monkeypatch.setattr(jobs.run_job, "apply_async", refuse_publish)
    enqueue_value("a")
    enqueue_value("b")

    assert (len(attempts), count_rows(Job)) == (1, 2)
