"""A connection pool that serves waiting requests in order of arrival.

In `QueuePool`, a new request can take a returned connection before the request that was woken for
it, which then queues again. Under load, some requests would wait until their timeout.
"""

from collections import deque
from threading import Event, Lock
from typing import Any

from sqlalchemy import QueuePool
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.pool import ConnectionPoolEntry


class FifoSemaphore:
    """A semaphore whose `release` hands the permit to the longest-waiting caller."""

    def __init__(self, permit_count: int) -> None:
        self.permit_count = permit_count
        self.waiters: deque[Event] = deque()
        self.lock = Lock()

    def acquire(self, timeout_seconds: float) -> bool:
        with self.lock:
            if self.permit_count:
                self.permit_count -= 1
                return True
            waiter = Event()
            self.waiters.append(waiter)
        try:
            waiter.wait(timeout_seconds)
        finally:
            with self.lock:
                if not waiter.is_set():
                    self.waiters.remove(waiter)
        return waiter.is_set()

    def release(self) -> None:
        with self.lock:
            if self.waiters:
                self.waiters.popleft().set()
            else:
                self.permit_count += 1


class FifoQueuePool(QueuePool):
    """Holds at most `pool_size` connections, whatever `max_overflow` is."""

    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self.semaphore = FifoSemaphore(self.size())

    def _do_get(self) -> ConnectionPoolEntry:
        if not self.semaphore.acquire(self.timeout()):
            raise PoolTimeoutError(f"No connection became free within {self.timeout()} s.")
        try:
            return super()._do_get()
        except BaseException:
            self.semaphore.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        super()._do_return_conn(record)
        self.semaphore.release()
