from tests.support.polling import wait_until


def wait_until_idle(batcher):
    """Block until `batcher` has flushed every item."""
    wait_until(lambda: not batcher.is_running)
