from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from health_summit.core.connection_pool import FifoQueuePool
from tests.support.polling import wait_until


def test_returned_connection_goes_to_the_waiting_callers_before_a_new_one():
    pool = FifoQueuePool(lambda: Mock(), pool_size=1)
    served_names = []

    def use_connection(name):
        connection = pool.connect()
        served_names.append(name)
        connection.close()

    held_connection = pool.connect()
    with ThreadPoolExecutor(2) as executor:
        executor.submit(use_connection, "first")
        wait_until(lambda: len(pool.semaphore.waiters) == 1)
        executor.submit(use_connection, "second")
        wait_until(lambda: len(pool.semaphore.waiters) == 2)
        held_connection.close()
        use_connection("new")

    assert served_names == ["first", "second", "new"]


def test_caller_that_timed_out_takes_no_later_connection():
    pool = FifoQueuePool(lambda: Mock(), pool_size=1, timeout=0.01)
    held_connection = pool.connect()
    with pytest.raises(PoolTimeoutError):
        pool.connect()

    held_connection.close()

    assert pool.connect().is_valid


def test_failed_connection_attempt_leaves_the_pool_its_capacity():
    create_connection = Mock(side_effect=[ConnectionError, Mock()])
    pool = FifoQueuePool(lambda: create_connection(), pool_size=1, timeout=0.01)
    with pytest.raises(ConnectionError):
        pool.connect()

    assert pool.connect().is_valid
