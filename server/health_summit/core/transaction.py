"""One transaction per request, socket event or task, with side effects after the commit."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import Any

from flask import Response, current_app
from sqlalchemy import Executable, Row

from health_summit.extensions import db

Callback = Callable[[], object]

AUTOCOMMIT: dict[str, Any] = {"isolation_level": "AUTOCOMMIT"}


def use_autocommit() -> None:
    """Send no BEGIN and COMMIT until the session's next commit. Call it before the first query.

    It suits code that only reads: under READ COMMITTED, each query has its own snapshot anyway.
    """
    db.session.connection(execution_options=AUTOCOMMIT)


def fetch_without_session(
    query: Executable, parameters: Mapping[str, Any]
) -> Row[*tuple[Any, ...]] | None:
    """Return the first row of `query`, at half the cost of a session that runs only this query.

    Call it only while the session holds no connection: waiting for a second one can deadlock.
    """
    with db.engine.connect() as connection:
        return connection.execution_options(**AUTOCOMMIT).execute(query, parameters).first()


def run_before_commit(key: str, callback: Callback) -> None:
    """Run `callback` last in the transaction: once per `key`, in key order."""
    db.session.info.setdefault("before_commit", {})[key] = callback


def run_after_commit(callback: Callback) -> None:
    """Run `callback` once the transaction has committed. A rollback discards it."""
    db.session.info.setdefault("after_commit", []).append(callback)


def commit_transaction() -> None:
    """Commit, which releases the connection, and then run the after-commit callbacks."""
    for _key, callback in sorted(db.session.info.pop("before_commit", {}).items()):
        callback()
    db.session.commit()
    for callback in db.session.info.pop("after_commit", []):
        try:
            callback()
        except Exception:
            # The write is durable, so the caller still gets its acknowledgement.
            current_app.logger.exception("After-commit callback failed.")


def roll_back_transaction() -> None:
    db.session.info.pop("before_commit", None)
    db.session.info.pop("after_commit", None)
    db.session.rollback()


@contextmanager
def open_transaction() -> Iterator[None]:
    """Commit when the block ends, or roll back if it raises. For code outside a request."""
    try:
        yield
        commit_transaction()
    except BaseException:
        roll_back_transaction()
        raise


def finish_request_transaction(response: Response) -> Response:
    if not db.session.registry.has():
        return response
    if response.status_code < 400:
        commit_transaction()
    else:
        roll_back_transaction()
    return response
