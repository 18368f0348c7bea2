import gzip

import pytest

from health_summit.core.compression import MAX_INLINE_BYTES, compress_bytes


@pytest.mark.parametrize("byte_count", [0, MAX_INLINE_BYTES, MAX_INLINE_BYTES + 1])
def test_compressed_content_round_trips(byte_count):
    content = b"x" * byte_count

    assert gzip.decompress(compress_bytes(content, level=1)) == content
