import click
from flask_smorest import Blueprint
from marshmallow import ValidationError
from sqlalchemy import select

from health_summit.accounts.models import Role, User
from health_summit.accounts.schemas import MAX_NAME_LENGTH
from health_summit.core.schemas import EmailAddress
from health_summit.core.transaction import open_transaction
from health_summit.extensions import db
from health_summit.participants import service

blueprint = Blueprint("participant_commands", __name__, cli_group=None)


def parse_email(value: str) -> str:
    try:
        return EmailAddress().deserialize(value)
    except ValidationError:
        raise click.BadParameter(f"{value!r} is not an e-mail address.") from None


@blueprint.cli.command("create-organizer")
@click.argument("email", type=parse_email)
def create_organizer(email: str) -> None:
    """Register EMAIL as an organizer, or promote and reinstate the participant who has it."""
    with open_transaction():
        user = db.session.scalar(select(User).filter_by(email=email))
        if user is None:
            # The organizer enters their real name during onboarding.
            name = email.partition("@")[0][:MAX_NAME_LENGTH]
            user = service.create_participant({"name": name, "email": email})
        service.lift_suspension(user)
        service.update_participant(user, {"role": Role.ORGANIZER})
    click.echo(f"{email} is an organizer and can now sign in to the app.")
