"""The error format, `{code, message, fields?}`, and the mapping of exceptions to it."""

import math
import time
from collections.abc import Mapping
from typing import Any

from flask import Flask, Response, current_app, jsonify
from flask_limiter import RateLimitExceeded
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from health_summit.extensions import limiter


class ApiError(Exception):
    """A refused request. `code` is stable: the app translates it for the user."""

    status = 400

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: Mapping[str, list[str]] | None = None,
        details: Mapping[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.body: dict[str, Any] = {"code": code, "message": message}
        if fields:
            self.body["fields"] = fields
        if details:
            self.body["details"] = details


class UnauthorizedError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404

    def __init__(self, resource_name: str, code: str = "not_found") -> None:
        super().__init__(code, f"{resource_name} not found.")


class ConflictError(ApiError):
    status = 409


class InvalidInputError(ApiError):
    """Input failed validation. `fields` maps each JSON field name to its messages."""

    status = 422

    def __init__(self, fields: Mapping[str, list[str]], code: str = "invalid_input") -> None:
        super().__init__(code, f"Invalid value for: {', '.join(fields)}.", fields=fields)


def flatten_messages(messages: Any, path: str = "") -> dict[str, list[str]]:
    """Convert marshmallow's nested `messages` to a map keyed by dotted field path."""
    if not isinstance(messages, dict):
        return {path: list(messages)}
    flattened: dict[str, list[str]] = {}
    for name, nested_messages in messages.items():
        flattened |= flatten_messages(nested_messages, f"{path}.{name}" if path else str(name))
    return flattened


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)


def handle_api_error(error: ApiError) -> tuple[Response, int]:
    return jsonify(error.body), error.status


def handle_http_error(error: HTTPException) -> tuple[Response, int]:
    # webargs attaches validation messages, keyed by request location.
    messages_by_location = getattr(error, "data", {}).get("messages")
    if messages_by_location:
        (messages,) = messages_by_location.values()
        return handle_api_error(InvalidInputError(flatten_messages(messages)))
    response = jsonify(code=error.name.lower().replace(" ", "_"), message=error.description)
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response, error.code or 500


def handle_rate_limit(error: RateLimitExceeded) -> tuple[Response, int]:
    reset_time = limiter.current_limit.reset_at if limiter.current_limit else 0
    response = jsonify(code="rate_limited", message=f"Rate limit exceeded: {error.description}.")
    response.headers["Retry-After"] = str(max(1, math.ceil(reset_time - time.time())))
    return response, 429


def handle_database_outage(error: Exception) -> tuple[Response, int]:
    current_app.logger.error("Database unavailable.", exc_info=error)
    return jsonify(code="service_unavailable", message="The database is unavailable."), 503
