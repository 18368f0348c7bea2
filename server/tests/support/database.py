from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from sqlalchemy import event, func, select

from health_summit.extensions import db


def reload_row(row):
    """Return `row` with the values that requests have committed since it was loaded."""
    db.session.refresh(row)
    return row


def count_rows(model, **filters):
    return db.session.scalar(select(func.count()).select_from(model).filter_by(**filters))


def run_concurrently(functions):
    """Call each of `functions` in its own thread, all released at once, and return the results."""
    functions = list(functions)
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


@contextmanager
def record_queries():
    """Yield a list that collects the SQL statements executed in the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
