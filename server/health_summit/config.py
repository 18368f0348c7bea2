"""Builds the Flask configuration from environment variables."""

import re
from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from jwt import Key
from redis import BlockingConnectionPool
from sqlalchemy import make_url

from health_summit.core.connection_pool import FifoQueuePool
from health_summit.core.rate_limit_storage import STORAGE_SCHEME

REQUIRED_VARIABLES = ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "MAIL_SERVER", "MAIL_SENDER")
MIN_SECRET_KEY_LENGTH = 32
MAX_JSON_BYTES = 256 * 1024
# A request waits this long for an unresponsive Redis, and then continues without it.
REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {"socket_timeout": 2, "socket_connect_timeout": 2}


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def load_production_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the configuration for `environment`, which must hold every required variable."""
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(f"SECRET_KEY is under {MIN_SECRET_KEY_LENGTH} characters long.")
    return build_config(environment)


def build_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the configuration for `environment`. Without REDIS_URL, transports are in memory."""
    redis_url = environment.get("REDIS_URL")
    mail_security = environment.get("MAIL_SECURITY", "starttls")
    if mail_security not in ("starttls", "tls", "none"):
        raise ConfigurationError(f"MAIL_SECURITY={mail_security!r} is not starttls, tls or none.")
    database_url = make_url(environment["DATABASE_URL"]).set(drivername="postgresql+psycopg")

    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "SENTRY_DSN": environment.get("SENTRY_DSN"),
        "REDIS_URL": redis_url,
        "CORS_ORIGINS": [],
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "API_TITLE": "Health Summit API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "poolclass": FifoQueuePool,
            # A running job holds two connections.
            "pool_size": read_integer(environment, "DATABASE_POOL_SIZE", default=10, minimum=2),
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 10},
        },
        "JWT_SECRET_KEY": Key.load(environment["SECRET_KEY"], "HS256"),
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(days=365),
        "MAIL_SERVER": environment.get("MAIL_SERVER"),
        "MAIL_PORT": read_integer(environment, "MAIL_PORT", default=587, minimum=1),
        "MAIL_USE_TLS": mail_security == "starttls",
        "MAIL_USE_SSL": mail_security == "tls",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment["MAIL_SENDER"],
        "CELERY": {
            "broker_url": redis_url or "memory://",
            # A publish fails at once, because the job is retried from the database.
            "broker_transport_options": {"max_retries": 0, **REDIS_TIMEOUT_OPTIONS},
            # By default, a worker exits after 100 failed connection attempts.
            "broker_connection_max_retries": None,
            "task_ignore_result": True,
        },
        **build_rate_limit_config(redis_url),
        **build_passkey_config(environment),
    }


def read_integer(environment: Mapping[str, str], name: str, *, default: int, minimum: int) -> int:
    text = environment.get(name) or str(default)
    if not text.isdecimal() or int(text) < minimum:
        raise ConfigurationError(f"{name}={text!r} is not an integer of at least {minimum}.")
    return int(text)


def build_rate_limit_config(redis_url: str | None) -> dict[str, Any]:
    if not redis_url:
        return {"RATELIMIT_STORAGE_URI": "memory://"}
    # The default pool raises above 100 connections instead of waiting for a free one.
    pool = BlockingConnectionPool.from_url(redis_url, timeout=5, **REDIS_TIMEOUT_OPTIONS)
    return {
        "RATELIMIT_STORAGE_URI": f"{STORAGE_SCHEME}://",
        "RATELIMIT_STORAGE_OPTIONS": {"connection_pool": pool},
    }


def build_passkey_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the passkey settings. Without PASSKEY_DOMAIN, passkeys are unavailable."""
    domain = environment.get("PASSKEY_DOMAIN", "")
    if not re.fullmatch(r"[a-z0-9.-]*", domain):
        raise ConfigurationError(f"PASSKEY_DOMAIN={domain!r} is not a lower-case host name.")
    fingerprints = environment.get("ANDROID_CERTIFICATE_FINGERPRINTS", "").replace(",", " ").split()
    return {
        "PASSKEY_DOMAIN": domain,
        "PASSKEY_ORIGIN": f"https://{domain}",
        "APPLE_TEAM_ID": environment.get("APPLE_TEAM_ID"),
        "ANDROID_CERTIFICATE_FINGERPRINTS": [parse_fingerprint(text) for text in fingerprints],
    }


def parse_fingerprint(text: str) -> bytes:
    hex_digits = text.replace(":", "")
    if not re.fullmatch(r"[0-9a-fA-F]{64}", hex_digits):
        raise ConfigurationError(
            f"ANDROID_CERTIFICATE_FINGERPRINTS holds {text!r}, which is not a SHA-256 fingerprint."
        )
    return bytes.fromhex(hex_digits)
