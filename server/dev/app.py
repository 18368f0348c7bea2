"""The application with development settings, the demo clock and the console mailer."""

import os

from flask import Flask

from dev import routes
from dev.clock import demo_clock
from dev.database import get_database_url
from dev.mailer import install_console_mailer
from health_summit.app import create_app
from health_summit.config import build_config

DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "development-only-secret-key-never-use-in-production",
    "MAIL_SENDER": "Health Summit <summit@example.org>",
    "PASSKEY_DOMAIN": "localhost",
}
DEFAULT_PREVIEW_URL = "http://localhost:5173"


def create_dev_app(*, run_tasks_inline: bool = False) -> Flask:
    """Build the app on in-memory transports. `run_tasks_inline` suits a process without worker."""
    overrides = {"DATABASE_URL": get_database_url(), "REDIS_URL": ""}
    config = build_config(DEFAULT_ENVIRONMENT | dict(os.environ) | overrides)
    config["CORS_ORIGINS"] = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
    if config["PASSKEY_DOMAIN"] == "localhost":
        config["PASSKEY_ORIGIN"] = os.environ.get("PREVIEW_URL", DEFAULT_PREVIEW_URL).rstrip("/")
    config["MAIL_SUPPRESS_SEND"] = True
    config["CELERY"] |= {
        "broker_url": "memory://localhost",
        "broker_transport_options": {"polling_interval": 0.05},
        "task_always_eager": run_tasks_inline,
        # The in-memory transport re-checks an exhausted prefetch limit only every two seconds.
        "worker_prefetch_multiplier": 0,
    }
    app = create_app(config, clock=demo_clock.get_time)
    app.register_blueprint(routes.dev_blueprint)
    install_console_mailer()
    return app
