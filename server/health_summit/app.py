"""The application factory."""

from collections.abc import Mapping
from importlib import import_module
from pathlib import Path
from pkgutil import walk_packages
from typing import Any

from flask import Flask, Request, Response
from flask.sessions import SecureCookieSessionInterface
from flask_cors import CORS

import health_summit
from health_summit.accounts.access import authorize_request
from health_summit.core.clock import Clock, get_now, get_system_time
from health_summit.core.jobs import init_celery
from health_summit.core.monitoring import init_monitoring
from health_summit.core.openapi import HealthSummitApi
from health_summit.core.transaction import finish_request_transaction
from health_summit.errors import register_error_handlers
from health_summit.extensions import db, jwt, limiter, mail, migrate
from health_summit.realtime.server import init_socketio

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class NoCookieSessionInterface(SecureCookieSessionInterface):
    """The API sets no cookies, so no request has to prepare a cookie's verification."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None


def create_app(config: Mapping[str, Any], clock: Clock = get_system_time) -> Flask:
    """Build the application from `config`. `clock` supplies the time for every deadline."""
    app = Flask(__name__, static_folder=None)
    app.config.update(config)
    app.session_interface = NoCookieSessionInterface()
    app.extensions["clock"] = clock

    # Registered before the limiter's hook, whose default key is the authenticated user.
    app.before_request(authorize_request)
    app.after_request(add_response_headers)
    app.after_request(finish_request_transaction)

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    mail.init_app(app)
    limiter.init_app(app)
    init_monitoring(app)
    init_celery(app)
    register_features(HealthSummitApi(app))
    register_error_handlers(app)
    init_socketio(app)
    if app.config["CORS_ORIGINS"]:
        CORS(app, expose_headers=["X-Server-Time", "Retry-After"], max_age=3600)
    return app


def register_features(api: HealthSummitApi) -> None:
    """Import every module of the package and register each module-level `blueprint`.

    The import also registers the module's models, tasks, socket handlers and signal receivers.
    """
    for module_info in walk_packages(health_summit.__path__, "health_summit."):
        module = import_module(module_info.name)
        if hasattr(module, "blueprint"):
            api.register_blueprint(module.blueprint)


def add_response_headers(response: Response) -> Response:
    # The app derives its clock offset from X-Server-Time, and treats a response without the
    # header as a captive portal's.
    response.headers["X-Server-Time"] = get_now().isoformat(timespec="milliseconds")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
