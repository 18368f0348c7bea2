"""Crash reporting, and the removal of personal data from errors."""

import psycopg
import sentry_sdk
from flask import Flask
from sqlalchemy import Engine, event
from sqlalchemy.engine import ExceptionContext


def init_monitoring(app: Flask) -> None:
    if app.config["SENTRY_DSN"]:
        sentry_sdk.init(
            dsn=app.config["SENTRY_DSN"],
            # The defaults send request bodies and query strings, with e-mails and sign-in codes.
            data_collection={
                "user_info": False,
                "http_bodies": [],
                "url_query_params": {"mode": "off"},
                "stack_frame_variables": False,
                "database_query_data": False,
                "queues": False,
            },
        )


@event.listens_for(Engine, "handle_error")
def remove_error_detail(context: ExceptionContext) -> None:
    """Drop PostgreSQL's DETAIL line, which quotes row values, from a database exception."""
    driver_error = context.original_exception
    if isinstance(driver_error, psycopg.Error) and driver_error.diag.message_primary:
        driver_error.args = (driver_error.diag.message_primary,)
        if context.sqlalchemy_exception:
            context.sqlalchemy_exception.args = driver_error.args
