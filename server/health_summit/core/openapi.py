"""The flask-smorest API, set up for this server's error format and authentication."""

from typing import Any

from flask import Flask
from flask_smorest import Api

from health_summit.core.schemas import ErrorSchema


class HealthSummitApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema

    def __init__(self, app: Flask) -> None:
        super().__init__(app, spec_kwargs={"security": [{"bearer": []}]})
        self.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
        app.extensions["api"] = self


def get_openapi_document(app: Flask) -> dict[str, Any]:
    return dict(app.extensions["api"].spec.to_dict())
