import pytest

from health_summit.accounts.models import User
from health_summit.core.transaction import open_transaction, run_after_commit
from health_summit.extensions import db
from tests.support.database import count_rows


def test_callback_runs_after_the_commit():
    transaction_states = []

    with open_transaction():
        db.session.add(User(name="Maya"))
        run_after_commit(lambda: transaction_states.append(db.session().in_transaction()))

    assert transaction_states == [False]


def test_rollback_discards_callbacks():
    calls = []

    def fail_transaction():
        with open_transaction():
            run_after_commit(lambda: calls.append("called"))
            raise LookupError

    with pytest.raises(LookupError):
        fail_transaction()
    with open_transaction():
        pass

    assert calls == []


def test_failing_callback_keeps_the_write():
    with open_transaction():
        db.session.add(User(name="Maya"))
        run_after_commit(lambda: 1 / 0)

    assert count_rows(User) == 1
