"""The commands behind `npm run dev:server`, `dev:reset` and `flask`."""

import os

import click
from flask.cli import FlaskGroup

from dev.app import create_dev_app
from dev.database import clear_tables, drop_database, get_database_url, prepare_database
from dev.demo import is_database_empty, seed_demo
from dev.demo.logins import TEST_LOGINS
from dev.server import serve_forever


@click.group()
def cli() -> None:
    pass


@cli.command("serve")
@click.option("--no-demo", is_flag=True, help="Leave an empty database empty.")
@click.option("--temporary", is_flag=True, help="Drop the database on exit.")
def run_server(no_demo: bool, temporary: bool) -> None:
    """Run the API, the Celery worker and beat in one process."""
    app = create_dev_app()
    with app.app_context():
        prepare_database()
        if is_database_empty() and not no_demo:
            seed_demo()
    port = int(os.environ.get("API_PORT", "5050"))
    click.echo(f"API: http://localhost:{port}\nTest logins (the code is printed here):")
    for label, email in TEST_LOGINS.items():
        click.echo(f"  {label:<14} {email}")
    serve_forever(app, os.environ.get("API_HOST", "127.0.0.1"), port)
    if temporary:
        drop_database(get_database_url())


@cli.command("reset")
def reset_demo() -> None:
    """Replace all data with the demo event."""
    with create_dev_app().app_context():
        prepare_database()
        clear_tables()
        seed_demo()
    click.echo("The demo event has been reseeded.")


@cli.command("flask", context_settings={"ignore_unknown_options": True}, add_help_option=False)
@click.argument("arguments", nargs=-1, type=click.UNPROCESSED)
def run_flask_cli(arguments: tuple[str, ...]) -> None:
    """Run the Flask CLI with the development settings."""
    app = create_dev_app(run_tasks_inline=True)
    if arguments[:1] != ("db",):
        with app.app_context():
            prepare_database()
    FlaskGroup(create_app=lambda: app).main(arguments, prog_name="flask")
