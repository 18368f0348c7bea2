from tests.support.polling import wait_until


def wait_until_idle(coalescer):
    """Block until `coalescer` has published every change."""
    wait_until(lambda: not coalescer.is_running)
