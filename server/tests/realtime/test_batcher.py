from health_summit.realtime.batching import Batcher
from tests.support.coalescing import wait_until_idle


def test_items_added_during_a_flush_form_the_next_batch():
    batches = []

    def flush(items):
        batches.append(items)
        if len(batches) == 1:
            batcher.add_items(2)
            batcher.add_items(3, 4)

    batcher = Batcher(flush)
    batcher.add_items(1)
    wait_until_idle(batcher)

    assert batches == [[1], [2, 3, 4]]


def test_failed_flush_does_not_stop_the_next():
    batches = []

    def flush(items):
        batches.append(items)
        if len(batches) == 1:
            batcher.add_items(2)
            raise ValueError("Invalid item.")

    batcher = Batcher(flush)
    batcher.add_items(1)
    wait_until_idle(batcher)

    assert batches == [[1], [2]]
