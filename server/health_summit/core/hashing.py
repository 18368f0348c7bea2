"""Keyed hashes, for values whose range is small enough to enumerate."""

import hmac

from flask import current_app


def compute_keyed_hash(value: str) -> str:
    """Return the HMAC-SHA256 of `value` under SECRET_KEY, in hexadecimal."""
    return hmac.new(current_app.config["SECRET_KEY"].encode(), value.encode(), "sha256").hexdigest()
