import time

IDLE_TIMEOUT_SECONDS = 10


def wait_until_idle(coalescer):
    """Block until `coalescer` has published every change."""
    deadline = time.monotonic() + IDLE_TIMEOUT_SECONDS
    while coalescer.is_running:
        assert time.monotonic() < deadline, "The coalescer is still running."
        time.sleep(0.005)
