"""gzip compression that keeps a worker's sockets served."""

import gzip

from gevent import get_hub

MAX_INLINE_BYTES = 200_000


def compress_bytes(content: bytes, level: int) -> bytes:
    """Compress `content`. A large one goes to a native thread, as zlib releases the GIL."""
    if len(content) <= MAX_INLINE_BYTES:
        return gzip.compress(content, level)
    return bytes(get_hub().threadpool.apply(gzip.compress, (content, level)))
