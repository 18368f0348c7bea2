"""One transaction per request, socket event or task, with side effects after the commit."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

from flask import Response, current_app

from health_summit.extensions import db

Callback = Callable[[], object]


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
    if response.status_code < 400:
        commit_transaction()
    else:
        roll_back_transaction()
    return response
