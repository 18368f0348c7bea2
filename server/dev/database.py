"""Creates, migrates and clears development and test databases."""

import os

import click
import psycopg
from flask_migrate import upgrade
from psycopg import sql
from sqlalchemy import make_url, text

from health_summit.extensions import db

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/health_summit_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL or its default, optionally for another database on that server."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)
    except psycopg.OperationalError:
        raise click.ClickException(
            f"Cannot connect to PostgreSQL at {url}. Start it, or set DATABASE_URL."
        ) from None


def create_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def prepare_database() -> None:
    """Create the current app's database if it is missing, and apply the migrations."""
    create_database(db.engine.url.render_as_string(hide_password=False))
    upgrade()


def clear_tables() -> None:
    """Delete every row, in one statement, so that foreign keys are checked only at its end."""
    deletions = ", ".join(
        f'deleted_{name} AS (DELETE FROM "{name}")' for name in db.metadata.tables
    )
    db.session.execute(text(f"WITH {deletions} SELECT 1"))
    db.session.commit()
